import { toMyanmarMonth } from '../../contract/myanmar-month.js';
import { getVipTier } from '../vip/vip.service.js';
import { isTierAtLeast } from '../vip/vip.tiers.js';
import { listClaims } from './claims.service.js';
import * as repository from './rewards.repository.js';

/** Lists the rewards on offer, each with the subscriber's claim of this month. */
export async function listRewards(context, subscriptionId) {
  const [rewards, claims, tier] = await Promise.all([
    repository.selectActiveRewards(context.db),
    listClaims(context, subscriptionId),
    getVipTier(context, subscriptionId),
  ]);
  const month = toMyanmarMonth(context.clock.now());
  const monthClaims = claims.filter((claim) => claim.month === month);
  return rewards.map((reward) => ({
    ...reward,
    isUnlocked: isTierAtLeast(tier, reward.tierRequired),
    claim: monthClaims.find((claim) => claim.rewardId === reward.id),
  }));
}

export function saveRewards(context, rows) {
  return repository.upsertRewards(context.db, rows);
}
