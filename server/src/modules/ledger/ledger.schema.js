import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, sequenceColumn, timeColumn } from '../../shared/db/columns.js';

/** A customer's money. A main account has its subscription's id, a wallet account its wallet's id. */
export const ledgerAccounts = pgTable(
  'ledger_accounts',
  {
    id: uuid().primaryKey(),
    type: text().notNull(),
    balanceMMK: moneyColumn('balance_mmk').notNull().default(0),
  },
  () => [check('ledger_accounts_balance_check', sql`balance_mmk >= 0`)],
);

/**
 * Triggers keep this table append-only and each insert balanced. A system account is only a name:
 * a stored running balance would be one row that every payment waits for.
 */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    sequence: sequenceColumn().primaryKey(),
    transactionId: uuid().notNull(),
    accountId: uuid().references(() => ledgerAccounts.id),
    systemAccount: text(),
    amountMMK: moneyColumn('amount_mmk').notNull(),
    balanceAfterMMK: moneyColumn('balance_after_mmk'),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    index('ledger_entries_account_index')
      .on(table.accountId, table.sequence)
      .where(sql`account_id is not null`),
    index('ledger_entries_transaction_index').on(table.transactionId),
    check('ledger_entries_account_check', sql`num_nonnulls(account_id, system_account) = 1`),
    check('ledger_entries_amount_check', sql`amount_mmk <> 0`),
  ],
);
