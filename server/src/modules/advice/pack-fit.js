import { buildCustomPack, PACK_BUILDER } from '../packs/custom-packs.service.js';

const roundUpToStep = (amount, step) => Math.ceil(amount / step) * step;

/** Returns the `{dataMB, voiceMin}` that the subscriber of `profile` uses in `dayCount` days. */
export function projectUsage(profile, dayCount) {
  return {
    dataMB: Math.round((profile.dataMB * dayCount) / profile.dayCount),
    voiceMin: Math.round((profile.voiceMin * dayCount) / profile.dayCount),
  };
}

function coversUsage(pack, profile) {
  const { dataMB, voiceMin } = projectUsage(profile, pack.validityDays);
  return pack.dataMB >= dataMB && pack.voiceMin >= voiceMin;
}

/** Returns the smallest pack of each validity that the builder can make for `profile`. */
function buildFittingCustomPacks(profile) {
  return PACK_BUILDER.pricing.validityRates.flatMap(({ validityDays }) => {
    const usage = projectUsage(profile, validityDays);
    const voiceMin = roundUpToStep(usage.voiceMin, PACK_BUILDER.voiceMin.step);
    // The builder refuses an empty pack, and one step of data is its cheapest content.
    const minDataMB = voiceMin === 0 ? 1 : 0;
    const dataMB = roundUpToStep(Math.max(usage.dataMB, minDataMB), PACK_BUILDER.dataMB.step);
    if (dataMB > PACK_BUILDER.dataMB.max || voiceMin > PACK_BUILDER.voiceMin.max) return [];
    return [buildCustomPack({ dataMB, voiceMin, validityDays })];
  });
}

function comparePricePerDay(left, right) {
  return left.priceMMK * right.validityDays - right.priceMMK * left.validityDays;
}

/**
 * Returns the pack with the lowest price per day among those that last their whole validity at the
 * usage of `profile`, or undefined. On equal prices the earlier element of `packs` wins.
 */
export function findCheapestCoveringPack(packs, profile) {
  return packs.filter((pack) => coversUsage(pack, profile)).sort(comparePricePerDay)[0];
}

/** Returns the cheapest catalog or custom pack that covers the usage of `profile`, or undefined. */
export function findBestFit(catalog, profile) {
  return findCheapestCoveringPack([...catalog, ...buildFittingCustomPacks(profile)], profile);
}
