import { addDays } from '../../contract/myanmar-time.js';
import * as repository from './balances.repository.js';

/** An expired bucket still pays for usage that the network reports late. */
export const EXPIRED_BUCKET_RETENTION_DAYS = 90;

/**
 * Adds a pack or prize with its own expiry, and resolves to `{expiresAt}`.
 * @param {{name: string, nameMy: string, validityDays: number, dataMB?: number, voiceMin?: number, sms?: number}} contents
 */
export async function grantBucket(context, { subscriptionId, transactionId = null }, contents) {
  const { name, nameMy, validityDays, dataMB = 0, voiceMin = 0, sms = 0 } = contents;
  const startsAt = context.clock.now();
  const expiresAt = addDays(startsAt, validityDays);
  await repository.insertBucket(context.db, {
    subscriptionId,
    transactionId,
    name,
    nameMy,
    dataMB,
    voiceMin,
    sms,
    startsAt,
    expiresAt,
  });
  return { expiresAt };
}

/** Lists the unexpired buckets, earliest expiry first. */
export function listActiveBuckets(context, subscriptionId) {
  return repository.selectActiveBuckets(context.db, subscriptionId, context.clock.now());
}

/** Lists the buckets of many subscriptions that expire after `time`, earliest expiry first. */
export function listUnexpiredBuckets(context, subscriptionIds, time) {
  return repository.selectUnexpiredBuckets(context.db, { keys: subscriptionIds, now: time });
}

/** Stores what remains of each of `buckets`. The caller holds the lock of their main accounts. */
export async function saveRemainingAmounts(context, buckets) {
  if (buckets.length === 0) return;

  const rows = buckets.map(({ id, dataMB, voiceMin, sms }) => ({ id, dataMB, voiceMin, sms }));
  await repository.updateRemainingAmounts(context.db, rows);
}

/**
 * Removes what remains of the pack or prize that `transaction` granted. It does not lock the main
 * account: the caller may hold a wallet's lock, and accounts are locked together in id order.
 */
export async function revokeBuckets(context, { id, subscriptionId }) {
  if (!subscriptionId) return;

  await repository.deleteTransactionBuckets(context.db, subscriptionId, id);
}

export function pruneBuckets(context) {
  const cutoffTime = addDays(context.clock.now(), -EXPIRED_BUCKET_RETENTION_DAYS);
  return repository.deleteBucketsExpiredBefore(context.db, cutoffTime);
}
