import { getCampaignEnd, getCampaignId, PRIZE_RULES, shiftCampaignId } from './campaigns.js';
import { getDrawForecast, findDrawResult } from './draws.service.js';
import * as repository from './gem-hunt.repository.js';
import { LEVEL_COUNT, LEVELS } from './levels.js';

export function getCurrentEntry(context, subscriptionId) {
  return { subscriptionId, campaignId: getCampaignId(context.clock.now()) };
}

/** `progress` is undefined before the campaign's first purchase. */
export function summarizeProgress(progress) {
  const { purchaseCount = 0, gemsFound = 0 } = progress ?? {};
  return {
    unlockedLevels: Math.min(purchaseCount, LEVEL_COUNT),
    gemsFound,
    level: Math.min(gemsFound + 1, LEVEL_COUNT),
  };
}

export async function getGemHuntStatus(context, subscriptionId) {
  const entry = getCurrentEntry(context, subscriptionId);
  const { campaignId } = entry;
  const [progress, forecast, lastDraw] = await Promise.all([
    repository.selectProgress(context.db, entry),
    getDrawForecast(context, campaignId),
    findDrawResult(context, { subscriptionId, campaignId: shiftCampaignId(campaignId, -1) }),
  ]);
  return {
    campaignId,
    endsAt: getCampaignEnd(campaignId),
    ...summarizeProgress(progress),
    ...forecast,
    levels: LEVELS,
    prizeRules: PRIZE_RULES,
    lastDraw,
  };
}

/** Runs in every pack purchase, so it is one prepared statement. */
export async function unlockNextLevel(context, { payerSubscriptionId }) {
  const entry = getCurrentEntry(context, payerSubscriptionId);
  const { purchaseCount } = await repository.incrementPurchaseCount(context.db, entry);
  return { payerDetails: purchaseCount <= LEVEL_COUNT ? { unlockedGemLevel: purchaseCount } : {} };
}

/** Takes back the level of a reversed Seinpan pack, with its gem if that was found. */
export async function revokeLevel(context, { transaction }) {
  if (transaction.kind !== 'pack' || !transaction.subscriptionId) return;
  await repository.decrementPurchaseCount(context.db, {
    subscriptionId: transaction.creatorId,
    campaignId: getCampaignId(transaction.createdAt),
  });
}

/** Keeps a terminated subscription from taking a share in a draw that has not run. */
export function withdrawFromCampaign(context, { subscription }) {
  return repository.deleteProgress(context.db, subscription.id);
}
