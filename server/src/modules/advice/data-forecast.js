import { addDays } from '../../contract/myanmar-time.js';

/**
 * Drains `buckets` (earliest expiry first) at `dailyDataMB` from `now`. Returns the time at which no
 * data remains and its cause, or null if `buckets` have no data.
 * @returns {{endsAt: Date, cause: 'usage' | 'expiry'} | null}
 */
export function forecastDataEnd(buckets, dailyDataMB, now) {
  let forecast = null;
  for (const { dataMB, expiresAt } of buckets.filter((bucket) => bucket.dataMB > 0)) {
    const depletedAt = dailyDataMB > 0 && addDays(forecast?.endsAt ?? now, dataMB / dailyDataMB);
    forecast =
      depletedAt && depletedAt < expiresAt
        ? { endsAt: depletedAt, cause: 'usage' }
        : { endsAt: expiresAt, cause: 'expiry' };
  }
  return forecast;
}
