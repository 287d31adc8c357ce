import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** The validity of a main balance, whose amount is in the ledger. A row exists after the first credit. */
export const mainValidities = pgTable('main_validities', {
  subscriptionId: uuid()
    .primaryKey()
    .references(() => subscriptions.id),
  expiresAt: timeColumn().notNull(),
});

/** One pack or prize: what remains of it, what it started with, and its own expiry. */
export const buckets = pgTable(
  'buckets',
  {
    id: idColumn(),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    transactionId: uuid(),
    name: text().notNull(),
    nameMy: text().notNull(),
    dataMB: integer('data_mb').notNull(),
    voiceMin: integer().notNull(),
    sms: integer().notNull(),
    initialDataMB: integer('initial_data_mb').notNull(),
    initialVoiceMin: integer().notNull(),
    initialSms: integer().notNull(),
    startsAt: timeColumn().notNull(),
    expiresAt: timeColumn().notNull(),
  },
  (table) => [
    index('buckets_subscription_index').on(table.subscriptionId, table.expiresAt),
    check('buckets_remaining_check', sql`data_mb >= 0 and voice_min >= 0 and sms >= 0`),
  ],
);
