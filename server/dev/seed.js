import { sql } from 'drizzle-orm';
import { addDays, toMyanmarDate } from '../src/contract/myanmar-time.js';
import { findActiveSubscription } from '../src/modules/subscriptions/subscriptions.service.js';
import { TEST_LOGINS } from './data/test-logins.js';
import { importDirectory } from './import-directory.js';
import { createManualClock } from './stand-ins/manual-clock.js';

function getStepTime({ daysAgo, time = '00:00' }, now) {
  const stepTime = new Date(`${toMyanmarDate(addDays(now, -daysAgo))}T${time}+06:30`);
  return stepTime < now ? stepTime : now;
}

/**
 * Seeds an empty database. Each file in seeds/ exports steps `{daysAgo, time?, run(context, actors)}`.
 * All steps run in time order with the clock at their time, so that histories interleave.
 */
export async function seedOnce(context) {
  if (await findActiveSubscription(context, TEST_LOGINS.regular.msisdn)) return;

  const now = context.clock.now();
  const steps = (await importDirectory(new URL('./seeds/', import.meta.url)))
    .flat()
    .map((step) => ({ ...step, startTime: getStepTime(step, now) }))
    .sort((left, right) => left.startTime - right.startTime);

  const actors = {};
  for (const { startTime, run } of steps) {
    await run({ ...context, clock: createManualClock(startTime) }, actors);
  }
  // Messages about past events would all arrive at the first start.
  await context.db.execute(sql`
    select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs where task_identifier = 'sendSms'`);
}
