import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One township each. Township names repeat, so `code` is the key. */
export const deliveryAreas = pgTable('delivery_areas', {
  code: text().primaryKey(),
  name: text().notNull(),
  nameMy: text().notNull(),
  regionCode: text().notNull(),
  regionName: text().notNull(),
  regionNameMy: text().notNull(),
  isActive: boolean().notNull().default(true),
});
