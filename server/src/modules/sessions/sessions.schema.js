import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';
import { users } from '../users/users.schema.js';

/** Repeats the subscription's id and number, so that authentication is one index lookup. */
export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    subscriptionId: uuid().notNull(),
    msisdn: text().notNull(),
    deviceName: text(),
    createdAt: timeColumn().notNull(),
    lastUsedAt: timeColumn().notNull(),
    expiresAt: timeColumn().notNull(),
  },
  (table) => [
    index('sessions_user_index').on(table.userId),
    index('sessions_subscription_index').on(table.subscriptionId),
  ],
);
