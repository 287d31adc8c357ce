import { getStartOfNextDay } from '../../contract/myanmar-time.js';
import { consumeQuota, getQuotaStatus, releaseQuota } from '../limits/quotas.service.js';
import { walletErrors } from './wallet.errors.js';

/** Transfers and cash-outs share this limit per Myanmar calendar day. */
export const DAILY_LIMIT_MMK = 1_000_000;

function buildQuota(subscriptionId, time) {
  return {
    key: `wallet-daily:${subscriptionId}`,
    limit: DAILY_LIMIT_MMK,
    resetsAt: getStartOfNextDay(time),
    createError: walletErrors.WALLET_DAILY_LIMIT,
  };
}

export async function getRemainingDailyLimit(context, subscriptionId) {
  const status = await getQuotaStatus(context, buildQuota(subscriptionId, context.clock.now()));
  return status.remainingAmount;
}

/** Call it before moving the money: every transaction locks the quota first, then the accounts. */
export function consumeDailyLimit(context, subscriptionId, amountMMK) {
  return consumeQuota(context, buildQuota(subscriptionId, context.clock.now()), amountMMK);
}

/** Returns `amountMMK` to the limit of the day that contains `createdAt`. */
export function releaseDailyLimit(context, { subscriptionId, amountMMK, createdAt }) {
  return releaseQuota(context, buildQuota(subscriptionId, createdAt), amountMMK);
}
