import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';
import { users } from '../users/users.schema.js';

export const linkedAccounts = pgTable(
  'linked_accounts',
  {
    id: idColumn(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    msisdn: text().notNull(),
    nickname: text().notNull(),
    verifiedAt: timeColumn().notNull(),
  },
  (table) => [
    unique('linked_accounts_owner_subscription_unique').on(table.ownerUserId, table.subscriptionId),
    index('linked_accounts_subscription_index').on(table.subscriptionId),
  ],
);
