import { toMyanmarMonth } from '../../contract/myanmar-month.js';
import { parseMyanmarDate } from '../../contract/myanmar-time.js';

export const PRIZE_RULES = {
  poolMB: 1_000_000,
  maxShareMB: 10_000,
  maxWinnerCount: 10_000,
  validityDays: 30,
};

/** A campaign is a calendar month in Myanmar, and its id is `YYYY-MM`. */
export const getCampaignId = toMyanmarMonth;

export function shiftCampaignId(campaignId, monthCount) {
  const firstDay = new Date(`${campaignId}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

export const getCampaignEnd = (campaignId) =>
  parseMyanmarDate(`${shiftCampaignId(campaignId, 1)}-01`);

/** Rounds the share down, so that `winnerCount * shareMB` never exceeds the pool. */
export function splitPrizePool(finisherCount) {
  const winnerCount = Math.min(finisherCount, PRIZE_RULES.maxWinnerCount);
  const shareMB = Math.min(PRIZE_RULES.maxShareMB, Math.floor(PRIZE_RULES.poolMB / winnerCount));
  return { winnerCount, shareMB };
}
