import { listActiveBuckets } from '../balances/buckets.service.js';
import { ON_NET_OPERATOR } from '../operators/operators.service.js';
import { listPacks } from '../packs/catalog.service.js';
import { listOffers } from '../packs/offers.service.js';
import { forecastDataEnd } from './data-forecast.js';
import { findBestFit, projectUsage } from './pack-fit.js';
import { findUsageProfile } from './usage-profile.service.js';

/** Compares packs at the subscriber's offer prices. The returned `pack` has its regular price. */
function recommendPack(catalog, offers, profile) {
  const offerPrices = new Map(offers.map((offer) => [offer.pack.id, offer.priceMMK]));
  const discountedCatalog = catalog.map((pack) => ({
    ...pack,
    priceMMK: offerPrices.get(pack.id) ?? pack.priceMMK,
  }));
  const bestFit = findBestFit(discountedCatalog, profile);
  if (!bestFit) return null;
  return {
    pack: catalog.find(({ id }) => id === bestFit.id) ?? bestFit,
    priceMMK: bestFit.priceMMK,
  };
}

/** Resolves to null if `subscription` (`{id, isOwn}`) has too little usage history. */
export async function getPackAdvice(context, subscription) {
  const [profile, buckets, catalog, offers] = await Promise.all([
    findUsageProfile(context, subscription.id),
    listActiveBuckets(context, subscription.id),
    listPacks(context, ON_NET_OPERATOR),
    subscription.isOwn ? listOffers(context, subscription.id) : [],
  ]);
  if (!profile) return null;

  return {
    historyDayCount: profile.dayCount,
    dailyUsage: projectUsage(profile, 1),
    dataEnd: forecastDataEnd(buckets, profile.dataMB / profile.dayCount, context.clock.now()),
    recommendation: recommendPack(catalog, offers, profile),
  };
}
