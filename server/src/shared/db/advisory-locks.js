import { sql } from 'drizzle-orm';

/** Serializes the transactions that lock the same `key`, until the caller's transaction ends. */
export async function acquireAdvisoryLock(db, key) {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
