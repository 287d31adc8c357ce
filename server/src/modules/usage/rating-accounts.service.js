import { runTransaction } from '../../shared/db/database.js';
import { listUnexpiredBuckets, saveRemainingAmounts } from '../balances/buckets.service.js';
import { findExpiredMainBalances } from '../balances/main-balance.service.js';
import { lockAccounts } from '../ledger/ledger.service.js';
import { findProtectedBalances } from './protection.service.js';
import { listBlockedServices } from './rating.js';

/**
 * Locks the main accounts of `subscriptionIds`, which serializes rating for each of them. Resolves
 * to a Map of subscription id to RatingAccount, with the buckets that expire after `earliestTime`.
 * Each bucket's `stored` keeps its amounts as they were loaded.
 */
export async function lockRatingAccounts(context, subscriptionIds, earliestTime) {
  const balanceById = await lockAccounts(context, subscriptionIds);
  const expiredIds = await findExpiredMainBalances(context, subscriptionIds);
  const protectedIds = await findProtectedBalances(context, subscriptionIds);
  const accountById = new Map();
  for (const [subscriptionId, mainMMK] of balanceById) {
    accountById.set(subscriptionId, {
      subscriptionId,
      mainMMK,
      isMainExpired: expiredIds.has(subscriptionId),
      isProtected: protectedIds.has(subscriptionId),
      buckets: [],
    });
  }
  for (const bucket of await listUnexpiredBuckets(context, subscriptionIds, earliestTime)) {
    accountById.get(bucket.subscriptionId).buckets.push({ ...bucket, stored: bucket });
  }
  return accountById;
}

export function saveDrainedBuckets(context, accounts) {
  const isDrained = ({ dataMB, voiceMin, sms, stored }) =>
    dataMB < stored.dataMB || voiceMin < stored.voiceMin || sms < stored.sms;
  const buckets = accounts.flatMap((account) => account.buckets);
  return saveRemainingAmounts(context, buckets.filter(isDrained));
}

export function getBlockedServices(context, subscriptionId) {
  return runTransaction(context, async (context) => {
    const now = context.clock.now();
    const accountById = await lockRatingAccounts(context, [subscriptionId], now);
    return listBlockedServices(accountById.get(subscriptionId), now);
  });
}
