import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** What one subscription spent on Seinpan packs and usage in one Myanmar calendar day. */
export const spendingDays = pgTable(
  'spending_days',
  {
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    dayStart: timeColumn().notNull(),
    amountMMK: moneyColumn('amount_mmk').notNull(),
  },
  (table) => [primaryKey({ columns: [table.subscriptionId, table.dayStart] })],
);
