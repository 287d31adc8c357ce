import { calculateCustomPackPrice } from '../../contract/custom-pack-price.js';
import { ON_NET_OPERATOR } from '../operators/operators.service.js';
import { getPackType } from './catalog.service.js';
import { packErrors } from './packs.errors.js';

export const PACK_BUILDER = {
  dataMB: { max: 30_000, step: 100 },
  voiceMin: { max: 1000, step: 10 },
  pricing: {
    perMbMMK: 0.5,
    perMinuteMMK: 20,
    stepMMK: 100,
    validityRates: [
      { validityDays: 7, percent: 100 },
      { validityDays: 15, percent: 180 },
      { validityDays: 30, percent: 300 },
    ],
  },
};

export function quoteCustomPack(customPack) {
  if (customPack.dataMB === 0 && customPack.voiceMin === 0) throw packErrors.CUSTOM_PACK_EMPTY();
  return { ...customPack, priceMMK: calculateCustomPackPrice(customPack, PACK_BUILDER.pricing) };
}

/** Returns a custom pack in the shape of a catalog pack. */
export function buildCustomPack({ dataMB, voiceMin, validityDays }) {
  return {
    ...quoteCustomPack({ dataMB, voiceMin, validityDays }),
    id: null,
    operator: ON_NET_OPERATOR,
    name: 'Custom pack',
    nameMy: 'စိတ်ကြိုက် ပက်ကေ့ချ်',
    type: getPackType({ dataMB, voiceMin }),
    sms: 0,
  };
}
