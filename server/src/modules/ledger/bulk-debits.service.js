import assert from 'node:assert';
import * as repository from './bulk-debits.repository.js';
import { lockAccounts } from './ledger.service.js';

/**
 * Posts many transfers to the system account `to` with three statements. The database refuses all
 * of them if a balance would become negative.
 * @param {{transactionId: string, accountId: string, amountMMK: number}[]} debits
 */
export async function postBulkDebits(context, { to, debits }) {
  assert(context.isInTransaction, 'postBulkDebits must run inside a transaction');

  const accountIds = debits.map((debit) => debit.accountId);
  const balanceByAccountId = await lockAccounts(context, accountIds);
  const createdAt = context.clock.now();
  const entries = [];
  for (const { transactionId, accountId, amountMMK } of debits) {
    const balanceAfterMMK = balanceByAccountId.get(accountId) - amountMMK;
    balanceByAccountId.set(accountId, balanceAfterMMK);
    const entry = { transactionId, createdAt, accountId: null, systemAccount: null };
    entries.push(
      { ...entry, accountId, amountMMK: -amountMMK, balanceAfterMMK },
      { ...entry, systemAccount: to.systemAccount, amountMMK, balanceAfterMMK: null },
    );
  }

  const accounts = [...balanceByAccountId].map(([id, balanceMMK]) => ({ id, balanceMMK }));
  await repository.updateBalances(context.db, accounts);
  await repository.insertEntries(context.db, entries);
}
