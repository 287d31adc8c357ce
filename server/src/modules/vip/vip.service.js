import { addDays } from '../../contract/myanmar-time.js';
import { listSpendingDays, sumSpending } from './spending.service.js';
import * as repository from './vip.repository.js';
import { SPENDING_WINDOW_DAYS, VIP_TIERS, getTierForSpending } from './vip.tiers.js';

/** Concurrent calls share one query. */
export async function getVipTier(context, subscriptionId) {
  const row = await repository.selectWindowTotal(context.db, subscriptionId, context.clock.now());
  return getTierForSpending(row?.spentMMK ?? 0).tier;
}

/** Returns when the total of `days` (newest first) falls below `thresholdMMK` by ageing alone. */
function getTierExpiry(days, thresholdMMK) {
  const oldestNeededDay = days.find(
    (day, index) => sumSpending(days.slice(0, index + 1)) >= thresholdMMK,
  );
  return addDays(oldestNeededDay.dayStart, SPENDING_WINDOW_DAYS);
}

export async function getVipStatus(context, subscriptionId) {
  const days = await listSpendingDays(context, subscriptionId);
  const spentMMK = sumSpending(days);
  const { tier, thresholdMMK } = getTierForSpending(spentMMK);
  return {
    tier,
    tierExpiresAt: tier === 'none' ? null : getTierExpiry(days, thresholdMMK),
    spentMMK,
    windowDays: SPENDING_WINDOW_DAYS,
    tiers: VIP_TIERS.filter((entry) => entry.tier !== 'none'),
  };
}
