import assert from 'node:assert';
import { ledgerErrors } from './ledger.errors.js';
import * as repository from './ledger.repository.js';

const EXCLUDED_SIGN_BY_DIRECTION = { credit: -1, debit: 1 };

/** @typedef {{accountId: string} | {systemAccount: string}} LedgerParty */

export function openAccount(context, { id, type }) {
  return repository.insertAccount(context.db, { id, type });
}

export async function getAccountBalance(context, accountId) {
  return (await repository.selectAccount(context.db, accountId)).balanceMMK;
}

/** Locks accounts in id order, which prevents deadlocks. Resolves to a Map of id to balance. */
export async function lockAccounts(context, accountIds) {
  const accounts = await repository.selectAccountsForUpdate(context.db, { keys: accountIds });
  return new Map(accounts.map(({ id, balanceMMK }) => [id, balanceMMK]));
}

async function applyChange(context, { accountId }, changeMMK) {
  if (!accountId) return null;
  const account = await repository.changeBalance(context.db, { id: accountId, changeMMK });
  if (!account) throw ledgerErrors.INSUFFICIENT_FUNDS({ amountMMK: -changeMMK });
  return account.balanceMMK;
}

/**
 * Moves money; only this and postBulkDebits change a balance. Resolves to `{fromBalanceMMK,
 * toBalanceMMK}`, each null for a system account.
 * @param {{transactionId: string, from: LedgerParty, to: LedgerParty, amountMMK: number}} transfer
 */
export async function postTransfer(context, { transactionId, from, to, amountMMK }) {
  assert(context.isInTransaction, 'postTransfer must run inside a transaction');
  assert(
    Number.isSafeInteger(amountMMK) && amountMMK > 0,
    `amountMMK ${amountMMK} is not a positive integer`,
  );

  if (from.accountId && to.accountId) await lockAccounts(context, [from.accountId, to.accountId]);
  const fromBalanceMMK = await applyChange(context, from, -amountMMK);
  const toBalanceMMK = await applyChange(context, to, amountMMK);
  await repository.insertEntryPair(context.db, {
    transactionId,
    createdAt: context.clock.now(),
    fromAccountId: from.accountId ?? null,
    fromSystemAccount: from.systemAccount ?? null,
    fromAmountMMK: -amountMMK,
    fromBalanceMMK,
    toAccountId: to.accountId ?? null,
    toSystemAccount: to.systemAccount ?? null,
    toAmountMMK: amountMMK,
    toBalanceMMK,
  });
  return { fromBalanceMMK, toBalanceMMK };
}

/**
 * Lists an account's entries with a sequence below `cursor`, newest first. `direction` is `credit`,
 * `debit`, or undefined for both.
 */
export function listAccountEntries(context, { accountId, cursor, limit, direction }) {
  const excludedSign = EXCLUDED_SIGN_BY_DIRECTION[direction] ?? 0;
  return repository.selectAccountEntries(context.db, { accountId, cursor, limit, excludedSign });
}

export function listTransactionEntries(context, transactionId) {
  return repository.selectTransactionEntries(context.db, transactionId);
}
