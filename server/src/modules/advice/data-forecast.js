import { addDays } from '../../contract/myanmar-time.js';

/**
 * Drains `buckets` (earliest expiry first) at `dailyDataMB` from `now`, and returns when the last
 * data goes and whether usage or expiry takes it. Returns null if no data is left.
 * @returns {{endsAt: Date, cause: 'usage' | 'expiry'} | null}
 */
export function forecastDataEnd(buckets, dailyDataMB, now) {
  let forecast = null;
  for (const { dataMB, expiresAt } of buckets.filter((bucket) => bucket.dataMB > 0)) {
    const usedUpAt = dailyDataMB > 0 && addDays(forecast?.endsAt ?? now, dataMB / dailyDataMB);
    forecast =
      usedUpAt && usedUpAt < expiresAt
        ? { endsAt: usedUpAt, cause: 'usage' }
        : { endsAt: expiresAt, cause: 'expiry' };
  }
  return forecast;
}
