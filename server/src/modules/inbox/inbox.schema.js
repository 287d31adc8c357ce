import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { sequenceColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** An entry holds both languages, so that it follows a later change of language. */
export const inboxEntries = pgTable(
  'inbox_entries',
  {
    sequence: sequenceColumn().primaryKey(),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    type: text().notNull(),
    uniqueKey: text().notNull(),
    link: text().notNull(),
    title: text().notNull(),
    titleMy: text().notNull(),
    body: text().notNull(),
    bodyMy: text().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: timeColumn().notNull(),
  },
  (table) => [
    unique('inbox_entries_key_unique').on(table.subscriptionId, table.type, table.uniqueKey),
    index('inbox_entries_subscription_index').on(table.subscriptionId, table.sequence),
    index('inbox_entries_unread_index')
      .on(table.subscriptionId)
      .where(sql`not is_read`),
  ],
);
