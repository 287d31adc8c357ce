import { listUsageDays } from '../usage/usage-days.service.js';

const HISTORY_DAY_COUNT = 30;
const MIN_ACTIVE_DAY_COUNT = 7;

/** @typedef {{dayCount: number, dataMB: number, voiceMin: number}} UsageProfile Totals over `dayCount` days. */

const isActiveDay = (day) => day.dataMB > 0 || day.voiceMin > 0;
const sumField = (days, field) => days.reduce((sum, day) => sum + day[field], 0);

/**
 * Totals the complete days since the first use in the last HISTORY_DAY_COUNT days. Resolves to
 * undefined with fewer than MIN_ACTIVE_DAY_COUNT days of use.
 * @returns {Promise<UsageProfile | undefined>}
 */
export async function findUsageProfile(context, subscriptionId) {
  const daysWithToday = await listUsageDays(context, subscriptionId, HISTORY_DAY_COUNT + 1);
  const completeDays = daysWithToday.slice(0, -1);
  if (completeDays.filter(isActiveDay).length < MIN_ACTIVE_DAY_COUNT) return undefined;

  const days = completeDays.slice(completeDays.findIndex(isActiveDay));
  return {
    dayCount: days.length,
    dataMB: sumField(days, 'dataMB'),
    voiceMin: sumField(days, 'voiceMin'),
  };
}
