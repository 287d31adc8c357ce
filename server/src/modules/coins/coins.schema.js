import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sequenceColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** `balance` is the sum of the account's entries. Every change of coins locks this row first. */
export const coinAccounts = pgTable(
  'coin_accounts',
  {
    subscriptionId: uuid()
      .primaryKey()
      .references(() => subscriptions.id),
    balance: integer().notNull().default(0),
    grantedCoins: integer().notNull().default(0),
    lastGrantDate: date(),
  },
  () => [check('coin_accounts_balance_check', sql`balance >= 0`)],
);

export const coinEntries = pgTable(
  'coin_entries',
  {
    sequence: sequenceColumn().primaryKey(),
    subscriptionId: uuid()
      .notNull()
      .references(() => coinAccounts.subscriptionId),
    delta: integer().notNull(),
    reason: text().notNull(),
    gameId: text(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [index('coin_entries_subscription_index').on(table.subscriptionId, table.sequence)],
);
