import { addDays, addMilliseconds, MINUTE_MS } from '../../contract/myanmar-time.js';
import { renewalErrors } from './renewals.errors.js';
import * as repository from './renewals.repository.js';

/** Exceeds the schedule's interval, so that the new pack starts before the old one expires. */
const RENEWAL_LEAD_MS = 10 * MINUTE_MS;
const SKIPPED_RETENTION_DAYS = 30;

function getPackKey({ id, dataMB, voiceMin, validityDays }) {
  return id ?? `custom:${dataMB}:${voiceMin}:${validityDays}`;
}

/**
 * Schedules the next purchase of a pack that expires at `expiresAt`, and resolves to its time. It
 * replaces the subscription's renewal of the same pack.
 */
export async function scheduleRenewal(context, { transactionId, subscription, pack, expiresAt }) {
  const renewsAt = addMilliseconds(expiresAt, -RENEWAL_LEAD_MS);
  await repository.upsertRenewal(context.db, {
    subscriptionId: subscription.id,
    packKey: getPackKey(pack),
    pack,
    transactionId,
    renewsAt,
    isNoticeSent: false,
    skipReason: null,
  });
  return renewsAt;
}

export async function listRenewals(context, subscriptionId) {
  const rows = await repository.selectRenewals(context.db, subscriptionId);
  return rows.map(({ id, pack, renewsAt, skipReason }) => ({ id, pack, renewsAt, skipReason }));
}

export async function cancelRenewal(context, subscriptionId, renewalId) {
  const isDeleted = await repository.deleteRenewal(context.db, subscriptionId, renewalId);
  if (!isDeleted) throw renewalErrors.RENEWAL_NOT_FOUND();
}

export function cancelAllRenewals(context, subscriptionId) {
  return repository.deleteSubscriptionRenewals(context.db, subscriptionId);
}

/** Cancels the renewal that `transaction` scheduled, if any. */
export async function cancelTransactionRenewal(context, { id, subscriptionId }) {
  if (subscriptionId) await repository.deleteTransactionRenewal(context.db, subscriptionId, id);
}

export function pruneRenewals(context) {
  const skippedBefore = addDays(context.clock.now(), -SKIPPED_RETENTION_DAYS);
  return repository.deleteSkippedRenewals(context.db, skippedBefore);
}
