import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, sequenceColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

export const transactions = pgTable(
  'transactions',
  {
    id: uuid().primaryKey(),
    sequence: sequenceColumn(),
    ref: text().notNull(),
    kind: text().notNull(),
    subtype: text(),
    status: text().notNull(),
    amountMMK: moneyColumn('amount_mmk').notNull(),
    paymentSource: text(),
    // The subscription or API key that made the request, and the hash of that request.
    creatorId: uuid(),
    requestHash: text(),
    // The receiving number. subscriptionId is set if the row belongs in its airtime history.
    msisdn: text(),
    subscriptionId: uuid().references(() => subscriptions.id),
    mainChangeMMK: moneyColumn('main_change_mmk').notNull(),
    mainBalanceMMK: moneyColumn('main_balance_mmk'),
    // Receipt fields for every viewer, for the creator only, and for the number's holder only.
    details: jsonb().notNull(),
    payerDetails: jsonb().notNull(),
    holderDetails: jsonb().notNull(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    index('transactions_subscription_index').on(table.subscriptionId, table.sequence),
    index('transactions_ref_index').on(table.ref),
    index('transactions_other_payer_index')
      .on(table.creatorId, table.sequence)
      .where(sql`creator_id is distinct from subscription_id`),
  ],
);
