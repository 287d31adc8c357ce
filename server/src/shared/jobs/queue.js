import { sql } from 'drizzle-orm';

/**
 * Enqueues a job in the caller's transaction. A job runs at least once, so its handler must be
 * idempotent. `payload` is stored as plain JSON and must hold no secret.
 */
export async function enqueueJob(context, name, payload, { delaySeconds = 0, jobKey = null } = {}) {
  await context.db.execute(sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}), job_key => ${jobKey})`);
}
