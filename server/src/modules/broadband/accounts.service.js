import { addDays, parseMyanmarDate, toMyanmarDate } from '../../contract/myanmar-time.js';
import { broadbandErrors } from './broadband.errors.js';
import * as repository from './broadband.repository.js';

export const SERVICE_DAYS_PER_PAYMENT = 30;

/** An account is suspended by the operator, or from the day after its due date. */
export function getAccountStatus({ isSuspended, dueDate }, now) {
  return isSuspended || dueDate < toMyanmarDate(now) ? 'suspended' : 'active';
}

/** Returns the due date after one more payment. Days without service are not charged. */
export function getNextDueDate({ dueDate }, now) {
  const startTime = Math.max(parseMyanmarDate(dueDate), now);
  return toMyanmarDate(addDays(startTime, SERVICE_DAYS_PER_PAYMENT));
}

export async function getAccount(context, accountNo) {
  const account = await repository.selectAccount(context.db, { accountNo });
  if (!account) throw broadbandErrors.BROADBAND_ACCOUNT_NOT_FOUND({ accountNo });
  return account;
}

const indexByAccountNo = (rows) => new Map(rows.map((row) => [row.accountNo, row]));

/**
 * A row whose `dueDate` precedes the one that a payment set is older than that payment. It keeps the
 * stored due date and status, so that an import never takes paid days away.
 */
export async function saveAccounts(context, importRows) {
  const keys = importRows.map((row) => row.accountNo);
  const accounts = indexByAccountNo(await repository.selectAccountsForUpdate(context.db, { keys }));
  const payments = indexByAccountNo(await repository.selectPaidDueDates(context.db, { keys }));

  const rows = importRows.map(({ status, ...row }) => {
    const payment = payments.get(row.accountNo);
    if (!payment || payment.dueDate <= row.dueDate) {
      return { ...row, isSuspended: status === 'suspended' };
    }
    const { dueDate, isSuspended } = accounts.get(row.accountNo);
    return { ...row, dueDate, isSuspended };
  });
  await repository.upsertAccounts(context.db, rows);
}
