import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** Money reserved behind a cash-out code, at most once per wallet. Settling it deletes the row. */
export const pendingCashOuts = pgTable('pending_cash_outs', {
  // The transaction's id. The code is derived from it and never stored.
  id: uuid().primaryKey(),
  subscriptionId: uuid()
    .notNull()
    .unique('pending_cash_outs_subscription_unique')
    .references(() => subscriptions.id),
  amountMMK: moneyColumn('amount_mmk').notNull(),
  createdAt: timeColumn().notNull(),
  expiresAt: timeColumn().notNull(),
});
