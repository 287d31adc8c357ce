import { getSecondsUntil } from '../../contract/myanmar-time.js';
import { httpErrors } from '../../shared/http/http.errors.js';
import * as repository from './limits.repository.js';

/**
 * @typedef {object} Quota
 * @property {string} key
 * @property {number} limit
 * @property {Date} resetsAt The end of the window, if this use starts one.
 * @property {(details: {retryAfter: number, remainingAmount: number}) => Error} [createError]
 */

/** Resolves to `{remainingAmount, resetsAt}`. */
export async function getQuotaStatus(context, quota) {
  const row = await repository.selectCurrentQuota(context.db, quota.key, context.clock.now());
  return {
    remainingAmount: quota.limit - (row?.usedAmount ?? 0),
    resetsAt: row?.resetsAt ?? quota.resetsAt,
  };
}

/**
 * Atomically adds `amount` to the quota's use, or throws if that exceeds the limit. Inside a
 * transaction, the use rolls back with it.
 * @param {Quota} quota
 */
export async function consumeQuota(context, quota, amount = 1) {
  const { key, limit, resetsAt, createError = httpErrors.TOO_MANY_REQUESTS } = quota;
  const now = context.clock.now();
  const usage = { key, limit, resetsAt, now, usedAmount: amount };
  if (amount <= limit && (await repository.addQuotaUsage(context.db, usage))) return;

  const status = await getQuotaStatus(context, quota);
  throw createError({
    retryAfter: getSecondsUntil(status.resetsAt, now),
    remainingAmount: status.remainingAmount,
  });
}

/** Returns `amount` to the window that ends at `quota.resetsAt`; a later window is unaffected. */
export async function releaseQuota(context, { key, resetsAt }, amount = 1) {
  await repository.subtractQuotaUsage(context.db, { key, resetsAt, amount });
}
