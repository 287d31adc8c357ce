import { boolean, doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

export const stores = pgTable('stores', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameMy: text().notNull(),
  address: text().notNull(),
  addressMy: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  hours: text().notNull(),
  closedDays: text().array().notNull(),
  phone: text(),
  isActive: boolean().notNull().default(true),
});
