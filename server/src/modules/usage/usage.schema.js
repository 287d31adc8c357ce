import { bigint, date, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** One subscription's totals for one Myanmar calendar day. */
export const usageDays = pgTable(
  'usage_days',
  {
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    date: date().notNull(),
    dataMB: bigint('data_mb', { mode: 'number' }).notNull(),
    voiceMin: bigint({ mode: 'number' }).notNull(),
    sms: bigint({ mode: 'number' }).notNull(),
    chargedMMK: moneyColumn('charged_mmk').notNull(),
  },
  (table) => [primaryKey({ columns: [table.subscriptionId, table.date] })],
);
