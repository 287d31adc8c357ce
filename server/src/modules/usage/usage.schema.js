import { bigint, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

const subscriptionIdColumn = () =>
  uuid()
    .notNull()
    .references(() => subscriptions.id);

/** One subscription's totals for one Myanmar calendar day. */
export const usageDays = pgTable(
  'usage_days',
  {
    subscriptionId: subscriptionIdColumn(),
    date: date().notNull(),
    dataMB: bigint('data_mb', { mode: 'number' }).notNull(),
    voiceMin: bigint({ mode: 'number' }).notNull(),
    sms: bigint({ mode: 'number' }).notNull(),
    chargedMMK: moneyColumn('charged_mmk').notNull(),
  },
  (table) => [primaryKey({ columns: [table.subscriptionId, table.date] })],
);

/** The result of each rated record, which a repeated record receives again. */
export const usageRecords = pgTable(
  'usage_records',
  {
    id: text().notNull(),
    // No foreign key: its check would cost a row lock for every record.
    subscriptionId: uuid().notNull(),
    occurredAt: timeColumn().notNull(),
    chargedMMK: moneyColumn('charged_mmk').notNull(),
    unpaidDataMB: integer('unpaid_data_mb').notNull(),
    unpaidVoiceMin: integer().notNull(),
    unpaidSms: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.subscriptionId] }),
    index('usage_records_time_index').using('brin', table.occurredAt),
  ],
);

/** A row exists while the subscription's main balance must not pay for data. */
export const balanceProtections = pgTable('balance_protections', {
  subscriptionId: subscriptionIdColumn().primaryKey(),
});
