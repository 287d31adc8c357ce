import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, moneyColumn, sequenceColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** Outlives the app account, so signing up again does not renew the time to enter a code. */
export const referralCodes = pgTable('referral_codes', {
  subscriptionId: uuid()
    .primaryKey()
    .references(() => subscriptions.id),
  code: text().notNull().unique('referral_codes_code_unique'),
  firstSignInAt: timeColumn().notNull(),
});

/** `referrerId` and `refereeId` are subscription ids. */
export const referrals = pgTable(
  'referrals',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    referrerId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    refereeId: uuid()
      .notNull()
      .unique('referrals_referee_unique')
      .references(() => subscriptions.id),
    // The referee's spending from the first sign-in until the reward.
    spentMMK: moneyColumn('spent_mmk').notNull(),
    createdAt: timeColumn().notNull(),
    rewardedAt: timeColumn(),
    isReferrerRewarded: boolean().notNull().default(false),
  },
  (table) => [
    index('referrals_referrer_index').on(table.referrerId, table.sequence),
    check('referrals_distinct_check', sql`referrer_id <> referee_id`),
  ],
);
