import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

const campaignEntryColumns = () => ({
  subscriptionId: uuid()
    .notNull()
    .references(() => subscriptions.id),
  campaignId: text().notNull(),
});

/** A row exists after the campaign's first pack purchase. Attempts and digs lock it first. */
export const gemProgress = pgTable(
  'gem_progress',
  {
    ...campaignEntryColumns(),
    purchaseCount: integer().notNull(),
    gemsFound: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.subscriptionId, table.campaignId] }),
    index('gem_progress_found_index')
      .on(table.campaignId, table.gemsFound)
      .where(sql`gems_found > 0`),
    check('gem_progress_found_check', sql`gems_found between 0 and purchase_count`),
  ],
);

/** The latest attempt at each level. `gemCell` never leaves the server. */
export const gemAttempts = pgTable(
  'gem_attempts',
  {
    id: idColumn(),
    ...campaignEntryColumns(),
    level: integer().notNull(),
    gemCell: integer().notNull(),
    dugCells: integer().array().notNull(),
  },
  (table) => [
    uniqueIndex('gem_attempts_level_index').on(table.subscriptionId, table.campaignId, table.level),
  ],
);

/** The primary key makes each campaign's draw run once. */
export const gemDraws = pgTable('gem_draws', {
  campaignId: text().primaryKey(),
  finisherCount: integer().notNull(),
  winnerCount: integer().notNull(),
  shareMB: integer('share_mb').notNull(),
  drawnAt: timeColumn().notNull(),
});

export const gemWinners = pgTable(
  'gem_winners',
  { ...campaignEntryColumns(), paidAt: timeColumn() },
  (table) => [primaryKey({ columns: [table.campaignId, table.subscriptionId] })],
);
