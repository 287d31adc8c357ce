import { pgTable, text } from 'drizzle-orm/pg-core';
import { timeColumn } from '../../shared/db/columns.js';

/** One worker process, by the id under which it locks jobs. Like the queue, it uses database time. */
export const workerHeartbeats = pgTable('worker_heartbeats', {
  workerId: text().primaryKey(),
  expiresAt: timeColumn().notNull(),
});
