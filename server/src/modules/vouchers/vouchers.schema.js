import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, sequenceColumn, timeColumn } from '../../shared/db/columns.js';

export const vouchers = pgTable(
  'vouchers',
  {
    serial: sequenceColumn().primaryKey(),
    pinHash: text().notNull().unique('vouchers_pin_hash_unique'),
    valueMMK: moneyColumn('value_mmk').notNull(),
    createdAt: timeColumn().notNull(),
    transactionId: uuid(),
  },
  (table) => [
    index('vouchers_transaction_index')
      .on(table.transactionId)
      .where(sql`transaction_id is not null`),
  ],
);
