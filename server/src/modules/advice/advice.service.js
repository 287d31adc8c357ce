import { listActiveBuckets } from '../balances/buckets.service.js';
import { ON_NET_OPERATOR } from '../operators/operators.service.js';
import { listPacks } from '../packs/catalog.service.js';
import { forecastDataEnd } from './data-forecast.js';
import { findBestFit, projectUsage } from './pack-fit.js';
import { findUsageProfile } from './usage-profile.service.js';

/** Resolves to null if the subscription has too little usage history. */
export async function getPackAdvice(context, subscriptionId) {
  const [profile, buckets, catalog] = await Promise.all([
    findUsageProfile(context, subscriptionId),
    listActiveBuckets(context, subscriptionId),
    listPacks(context, ON_NET_OPERATOR),
  ]);
  if (!profile) return null;

  const pack = findBestFit(catalog, profile);
  return {
    historyDayCount: profile.dayCount,
    dailyUsage: projectUsage(profile, 1),
    dataEnd: forecastDataEnd(buckets, profile.dataMB / profile.dayCount, context.clock.now()),
    recommendation: pack ? { pack, expectedUsage: projectUsage(profile, pack.validityDays) } : null,
  };
}
