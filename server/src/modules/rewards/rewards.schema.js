import { boolean, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** A partner shop's discount for VIP subscribers. */
export const rewards = pgTable('rewards', {
  id: text().primaryKey(),
  partnerName: text().notNull(),
  partnerNameMy: text().notNull(),
  description: text().notNull(),
  descriptionMy: text().notNull(),
  category: text().notNull(),
  discountPercent: integer().notNull(),
  tierRequired: text().notNull(),
  isActive: boolean().notNull().default(true),
});

export const rewardClaims = pgTable(
  'reward_claims',
  {
    id: idColumn(),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    rewardId: text()
      .notNull()
      .references(() => rewards.id),
    // `YYYY-MM` in Myanmar.
    month: text().notNull(),
    code: text().notNull().unique('reward_claims_code_unique'),
    // A later import does not change the discount of a code that is already issued.
    discountPercent: integer().notNull(),
    claimedAt: timeColumn().notNull(),
    expiresAt: timeColumn().notNull(),
    redeemedAt: timeColumn(),
  },
  (table) => [
    unique('reward_claims_month_unique').on(table.subscriptionId, table.month, table.rewardId),
  ],
);
