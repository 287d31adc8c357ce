import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { timeColumn } from '../../shared/db/columns.js';

/** `key` is a keyed hash of purpose, recipient and requester, so the table holds no personal data. */
export const otpChallenges = pgTable(
  'otp_challenges',
  {
    key: text().primaryKey(),
    recipientHash: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: timeColumn().notNull(),
  },
  (table) => [index('otp_challenges_recipient_index').on(table.recipientHash)],
);
