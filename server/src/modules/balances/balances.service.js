import { listActiveBuckets } from './buckets.service.js';
import { getMainBalance } from './main-balance.service.js';

const sumField = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** The expiry is that of the bucket with the most left, so that a small prize does not set it. */
function summarizeAllowance(buckets, field, initialField) {
  const usableBuckets = buckets.filter((bucket) => bucket[field] > 0);
  const [largestBucket] = usableBuckets.toSorted((left, right) => right[field] - left[field]);
  return {
    initialAmount: sumField(usableBuckets, initialField),
    expiresAt: largestBucket?.expiresAt ?? null,
  };
}

/** Derives all totals of `subscription` (`{id, msisdn}`) from the ledger and its buckets. */
export async function getBalance(context, subscription) {
  const [mainBalance, buckets] = await Promise.all([
    getMainBalance(context, subscription.id),
    listActiveBuckets(context, subscription.id),
  ]);
  return {
    msisdn: subscription.msisdn,
    ...mainBalance,
    dataMB: sumField(buckets, 'dataMB'),
    voiceMin: sumField(buckets, 'voiceMin'),
    sms: sumField(buckets, 'sms'),
    allowances: {
      dataMB: summarizeAllowance(buckets, 'dataMB', 'initialDataMB'),
      voiceMin: summarizeAllowance(buckets, 'voiceMin', 'initialVoiceMin'),
      sms: summarizeAllowance(buckets, 'sms', 'initialSms'),
    },
    fetchedAt: context.clock.now(),
  };
}
