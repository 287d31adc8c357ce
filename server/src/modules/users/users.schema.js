import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** The app account of a subscription, created at the first sign-in. */
export const users = pgTable('users', {
  id: idColumn(),
  subscriptionId: uuid()
    .notNull()
    .unique('users_subscription_unique')
    .references(() => subscriptions.id),
  name: text(),
  email: text(),
  createdAt: timeColumn().notNull(),
});
