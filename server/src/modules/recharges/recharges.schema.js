import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, sequenceColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** An unresolved top-up or pack for another operator. Settling it deletes the row. */
export const pendingRecharges = pgTable(
  'pending_recharges',
  {
    // The transaction's id, which is also the gateway's idempotency key.
    id: uuid().primaryKey(),
    sequence: sequenceColumn(),
    // The payer.
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    msisdn: text().notNull(),
    operator: text().notNull(),
    amountMMK: moneyColumn('amount_mmk').notNull(),
    packId: text(),
    isAcknowledged: boolean().notNull().default(false),
    flaggedAt: timeColumn(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    index('pending_recharges_subscription_index').on(table.subscriptionId),
    index('pending_recharges_flagged_index')
      .on(table.sequence)
      .where(sql`flagged_at is not null`),
  ],
);
