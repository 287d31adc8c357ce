import { sql } from 'drizzle-orm';
import { check, index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, sequenceColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** A loan has the id of the transaction that paid it out, and is active while anything is owed. */
export const loans = pgTable(
  'loans',
  {
    id: uuid().primaryKey(),
    sequence: sequenceColumn(),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    amountMMK: moneyColumn('amount_mmk').notNull(),
    feeMMK: moneyColumn('fee_mmk').notNull(),
    owedMMK: moneyColumn('owed_mmk').notNull(),
    takenAt: timeColumn().notNull(),
    repaidAt: timeColumn(),
  },
  (table) => [
    index('loans_subscription_index').on(table.subscriptionId, table.sequence),
    uniqueIndex('loans_active_index')
      .on(table.subscriptionId)
      .where(sql`owed_mmk > 0`),
    check('loans_owed_check', sql`owed_mmk between 0 and amount_mmk + fee_mmk`),
  ],
);
