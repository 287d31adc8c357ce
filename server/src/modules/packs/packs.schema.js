import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, moneyColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

export const packs = pgTable('packs', {
  id: text().primaryKey(),
  operator: text().notNull(),
  name: text().notNull(),
  nameMy: text().notNull(),
  type: text().notNull(),
  dataMB: integer('data_mb').notNull(),
  voiceMin: integer().notNull(),
  sms: integer().notNull(),
  validityDays: integer().notNull(),
  priceMMK: moneyColumn('price_mmk').notNull(),
  isActive: boolean().notNull().default(true),
});

/** A catalog pack at a lower price for one subscriber. `transactionId` is set once it is used. */
export const offers = pgTable(
  'offers',
  {
    id: idColumn(),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    packId: text()
      .notNull()
      .references(() => packs.id),
    priceMMK: moneyColumn('price_mmk').notNull(),
    expiresAt: timeColumn().notNull(),
    transactionId: uuid(),
  },
  (table) => [
    unique('offers_subscription_unique').on(table.subscriptionId, table.expiresAt, table.packId),
    index('offers_expiry_index').on(table.expiresAt),
  ],
);
