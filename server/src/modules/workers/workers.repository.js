import { sql } from 'drizzle-orm';
import { workerHeartbeats } from './workers.schema.js';

export async function upsertHeartbeat(db, workerId, validitySeconds) {
  const expiresAt = sql`now() + make_interval(secs => ${validitySeconds})`;
  await db
    .insert(workerHeartbeats)
    .values({ workerId, expiresAt })
    .onConflictDoUpdate({ target: workerHeartbeats.workerId, set: { expiresAt } });
}

export async function unlockJobsOfExpiredWorkers(db) {
  await db.execute(sql`
    with expired as (delete from ${workerHeartbeats} where expires_at < now() returning worker_id)
    select graphile_worker.force_unlock_workers(array_agg(worker_id)) from expired having count(*) > 0`);
}

export async function selectJobCounts(db) {
  const { rows } = await db.execute(sql`
    select
      count(*) filter (where run_at <= now() and locked_at is null and attempts < max_attempts)::int as due,
      count(*) filter (where last_error is not null and attempts < max_attempts)::int as retrying,
      count(*) filter (where locked_at is null and attempts >= max_attempts)::int as abandoned
    from graphile_worker.jobs`);
  return rows[0];
}
