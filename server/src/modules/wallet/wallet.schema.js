import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/**
 * One row per subscription. Deleting the account clears `name`, `nrcHash` and `pinHash` and keeps the
 * row, so that a late refund still has an account, which the holder finds on opening a wallet again.
 */
export const wallets = pgTable(
  'wallets',
  {
    id: idColumn(),
    subscriptionId: uuid()
      .notNull()
      .unique('wallets_subscription_unique')
      .references(() => subscriptions.id),
    msisdn: text().notNull(),
    name: text(),
    nrcHash: text(),
    pinHash: text(),
    // Ledger entries up to this sequence belong to a deleted account and stay out of the history.
    erasedSequence: bigint({ mode: 'number' }).notNull().default(0),
    blockedUntil: timeColumn(),
    frozenAt: timeColumn(),
    terminatedAt: timeColumn(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    index('wallets_open_msisdn_index')
      .on(table.msisdn)
      .where(sql`pin_hash is not null`),
  ],
);
