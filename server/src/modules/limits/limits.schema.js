import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timeColumn } from '../../shared/db/columns.js';

/** Failed attempts at a secret. The row is also the lock that serializes its verification. */
export const attemptCounters = pgTable('attempt_counters', {
  key: text().primaryKey(),
  failureCount: integer().notNull().default(0),
  expiresAt: timeColumn(),
});

export const quotas = pgTable('quotas', {
  key: text().primaryKey(),
  usedAmount: bigint({ mode: 'number' }).notNull(),
  resetsAt: timeColumn().notNull(),
});
