import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timeColumn } from '../../shared/db/columns.js';

/** Claimed idempotency keys. Concurrent requests with one key wait on this row. */
export const paymentKeys = pgTable('payment_keys', {
  id: uuid().primaryKey(),
  isVoided: boolean().notNull(),
  createdAt: timeColumn().notNull(),
});
