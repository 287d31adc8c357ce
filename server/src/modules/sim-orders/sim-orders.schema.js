import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, sequenceColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

export const simOrders = pgTable(
  'sim_orders',
  {
    // The id of the order's transaction.
    id: uuid().primaryKey(),
    sequence: sequenceColumn(),
    orderNo: text().notNull(),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    simType: text().notNull(),
    reservedMsisdn: text(),
    // Names as they were at the time of the order.
    address: jsonb().notNull(),
    contactMsisdn: text().notNull(),
    paymentSource: text().notNull(),
    priceMMK: moneyColumn('price_mmk').notNull(),
    status: text().notNull(),
    // Each status so far as `{status, occurredAt}`, oldest first.
    timeline: jsonb().notNull(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    index('sim_orders_subscription_index').on(table.subscriptionId, table.sequence),
    index('sim_orders_status_index').on(table.status, table.sequence),
  ],
);
