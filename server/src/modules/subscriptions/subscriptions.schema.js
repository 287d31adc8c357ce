import { sql } from 'drizzle-orm';
import { pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';

/** One holder's contract for a number. After termination, the next holder gets a new row. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: idColumn(),
    msisdn: text().notNull(),
    language: text().notNull().default('my'),
    activatedAt: timeColumn().notNull(),
    simSwappedAt: timeColumn(),
    terminatedAt: timeColumn(),
  },
  (table) => [
    uniqueIndex('subscriptions_active_msisdn_index')
      .on(table.msisdn)
      .where(sql`terminated_at is null`),
  ],
);
