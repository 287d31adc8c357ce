import { date, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** The primary key is the limit of one spin per calendar day in Myanmar. */
export const wheelSpins = pgTable(
  'wheel_spins',
  {
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    date: date().notNull(),
    transactionId: uuid().notNull(),
    prize: jsonb().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subscriptionId, table.date] })],
);
