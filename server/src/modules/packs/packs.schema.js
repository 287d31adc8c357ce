import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moneyColumn } from '../../shared/db/columns.js';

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
