import { sql } from 'drizzle-orm';
import {
  boolean,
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

const subscriptionColumn = () =>
  uuid()
    .notNull()
    .references(() => subscriptions.id);

/** A play is open until `settledAt` is set, together with the three columns before it. */
export const arcadePlays = pgTable(
  'arcade_plays',
  {
    id: idColumn(),
    subscriptionId: subscriptionColumn(),
    gameId: text().notNull(),
    costCoins: integer().notNull(),
    openedAt: timeColumn().notNull(),
    score: integer(),
    rewardCoins: integer(),
    isBestScore: boolean(),
    settledAt: timeColumn(),
  },
  (table) => [
    index('arcade_plays_subscription_index').on(table.subscriptionId),
    uniqueIndex('arcade_plays_open_index')
      .on(table.subscriptionId, table.gameId)
      .where(sql`settled_at is null`),
  ],
);

export const arcadeBestScores = pgTable(
  'arcade_best_scores',
  {
    subscriptionId: subscriptionColumn(),
    gameId: text().notNull(),
    score: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subscriptionId, table.gameId] })],
);
