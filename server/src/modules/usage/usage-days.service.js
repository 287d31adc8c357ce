import { addDays, toMyanmarDate } from '../../contract/myanmar-time.js';
import * as repository from './usage.repository.js';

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
    const { dataMB = 0, voiceMin = 0, sms = 0, chargedMMK = 0 } = rowByDate.get(date) ?? {};
    return { date, dataMB, voiceMin, sms, chargedMMK };
  });
}
