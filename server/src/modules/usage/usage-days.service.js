import { addDays, parseMyanmarDate, toMyanmarDate } from '../../contract/myanmar-time.js';
import { listMainChanges } from '../transactions/history.service.js';
import * as repository from './usage.repository.js';

const REPORT_DAY_COUNT = 30;
const RETENTION_DAYS = 400;
const EMPTY_TOTALS = { dataMB: 0, voiceMin: 0, sms: 0, chargedMMK: 0 };

/**
 * Lists the last `dayCount` Myanmar days, oldest first and today last, as `{date, dataMB, voiceMin,
 * sms, chargedMMK}`. A day without usage has zeros.
 */
export async function listUsageDays(context, subscriptionId, dayCount) {
  const now = context.clock.now();
  const dates = Array.from({ length: dayCount }, (_, index) =>
    toMyanmarDate(addDays(now, index + 1 - dayCount)),
  );
  const rows = await repository.selectUsageDays(context.db, {
    subscriptionId,
    firstDate: dates[0],
  });
  const rowByDate = new Map(rows.map((row) => [row.date, row]));
  return dates.map((date) => {
    const { dataMB, voiceMin, sms, chargedMMK } = rowByDate.get(date) ?? EMPTY_TOTALS;
    return { date, dataMB, voiceMin, sms, chargedMMK };
  });
}

/** Lists the days of My Usage, each with `packsMMK`: what its main balance paid for packs. */
export async function listReportDays(context, subscriptionId) {
  const days = await listUsageDays(context, subscriptionId, REPORT_DAY_COUNT);
  const startTime = parseMyanmarDate(days[0].date);
  const purchases = await listMainChanges(context, { subscriptionId, kind: 'pack', startTime });
  return days.map((day) => ({
    ...day,
    packsMMK: purchases
      .filter((purchase) => toMyanmarDate(purchase.createdAt) === day.date)
      .reduce((sum, purchase) => sum - purchase.mainChangeMMK, 0),
  }));
}

/** Adds each rated record to the totals of the day on which it occurred. */
export function addToUsageDays(context, ratedRecords) {
  const dayByKey = new Map();
  for (const record of ratedRecords) {
    const { subscriptionId } = record;
    const date = toMyanmarDate(record.occurredAt);
    const key = `${subscriptionId} ${date}`;
    if (!dayByKey.has(key)) dayByKey.set(key, { subscriptionId, date, ...EMPTY_TOTALS });
    for (const field of Object.keys(EMPTY_TOTALS)) dayByKey.get(key)[field] += record[field];
  }
  return repository.incrementUsageDays(context.db, [...dayByKey.values()]);
}

/** Subtracts a reversed usage charge from its day's `chargedMMK`. The used units stay. */
export async function subtractReversedCharge(context, transaction) {
  const { kind, subscriptionId, amountMMK, details } = transaction;
  if (kind !== 'usage') return;
  const occurredAt = new Date(details.occurredAt);
  await addToUsageDays(context, [
    { ...EMPTY_TOTALS, subscriptionId, occurredAt, chargedMMK: -amountMMK },
  ]);
}

export function pruneUsageDays(context) {
  const cutoffDate = toMyanmarDate(addDays(context.clock.now(), -RETENTION_DAYS));
  return repository.deleteUsageDaysBefore(context.db, cutoffDate);
}
