import { getStartOfDay } from '../../contract/myanmar-time.js';
import { emitEvent } from '../../shared/modules.js';
import * as repository from './vip.repository.js';

/**
 * Adds `charges` (`[{subscriptionId, amountMMK}]`) to the day of `time`, and emits
 * `spending.recorded` with the parallel arrays `{subscriptionIds, amountsMMK}`. A negative amount
 * takes spending back.
 */
export async function recordSpending(context, charges, time = context.clock.now()) {
  const spending = {
    subscriptionIds: charges.map((charge) => charge.subscriptionId),
    amountsMMK: charges.map((charge) => charge.amountMMK),
  };
  await repository.addSpending(context.db, { ...spending, dayStart: getStartOfDay(time) });
  await emitEvent(context, 'spending.recorded', spending);
}

/** Returns the subscription whose spending includes `transaction`, or undefined. */
function findSpenderId({ kind, creatorId, subscriptionId }) {
  if (kind === 'usage') return subscriptionId;
  // Another operator's pack has no subscriptionId.
  if (kind === 'pack' && subscriptionId) return creatorId;
  return undefined;
}

export async function reverseSpending(context, transaction) {
  const subscriptionId = findSpenderId(transaction);
  if (!subscriptionId) return;

  const charge = { subscriptionId, amountMMK: -transaction.amountMMK };
  await recordSpending(context, [charge], transaction.createdAt);
}

/** Lists the days of the spending window that have spending, newest first. */
export function listSpendingDays(context, subscriptionId) {
  return repository.selectWindowDays(context.db, { subscriptionId, now: context.clock.now() });
}

export function sumSpending(days) {
  return Math.max(
    0,
    days.reduce((totalMMK, day) => totalMMK + day.amountMMK, 0),
  );
}

export function pruneSpendingDays(context) {
  return repository.deleteDaysBeforeWindow(context.db, { now: context.clock.now() });
}
