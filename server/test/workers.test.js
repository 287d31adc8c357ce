import { sql } from 'drizzle-orm';
import { sendHeartbeat } from '../src/modules/workers/workers.service.js';
import { enqueueJob } from '../src/shared/jobs/queue.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

/** Leaves a job as a worker does that is running it. */
async function createLockedJob(workerId) {
  await sendHeartbeat(server.context, workerId);
  await enqueueJob(server.context, 'pruneLimits', {}, { jobKey: workerId });
  await server.queryRows(sql`
    update graphile_worker._private_jobs set locked_by = ${workerId}, locked_at = now()
    where key = ${workerId}`);
}

const selectLockOwner = (jobKey) =>
  server.queryRows(sql`select locked_by from graphile_worker.jobs where key = ${jobKey}`);

test('the job of a worker whose heartbeat has expired is unlocked', async () => {
  await createLockedJob('killed');
  await server.queryRows(
    `update worker_heartbeats set expires_at = now() where worker_id = 'killed'`,
  );

  await sendHeartbeat(server.context, 'other');

  expect(await selectLockOwner('killed')).toEqual([{ locked_by: null }]);
});

test('the job of a running worker stays locked', async () => {
  await createLockedJob('running');

  await sendHeartbeat(server.context, 'other');

  expect(await selectLockOwner('running')).toEqual([{ locked_by: 'running' }]);
});
