import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import express from 'express';
import { SEINPAN_PACKS } from '../dev/data/packs.js';
import { buyRenewingPack, rescheduleRenewals } from '../dev/factories/renewals.js';
import { startHttpServer } from '../src/shared/http/listen.js';
import { enqueueJob } from '../src/shared/jobs/queue.js';
import { runConcurrently } from './support/concurrency.js';
import { startServerProcess } from './support/processes.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const SUBSCRIBER_COUNT = 30;
const POLL_INTERVAL_MS = 10;
const TEST_TIMEOUT_MS = 120_000;

let smsGateway;

beforeAll(async () => {
  const app = express().get('/', (request, response) => response.sendStatus(202));
  smsGateway = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
});

afterAll(() => smsGateway.close());

async function createDueRenewal() {
  const subscriber = await server.createSubscriber({ mainMMK: 10_000 });
  await buyRenewingPack(server.context, subscriber, SEINPAN_PACKS['weekly-3']);
  const [payload] = await rescheduleRenewals(server.context, subscriber.subscriptionId, {
    renewsAt: server.clock.now(),
    isNoticeSent: true,
  });
  return { subscriber, payload };
}

async function enqueueEachTwice(renewals) {
  for (const { payload } of renewals) {
    await runConcurrently(2, () => enqueueJob(server.context, 'processRenewal', payload));
  }
}

async function waitForRows(query, isExpectedCount) {
  while (!isExpectedCount((await server.queryRows(query)).length)) await sleep(POLL_INTERVAL_MS);
}

function startWorkers() {
  const env = { ...server.env, SMS_GATEWAY_URL: smsGateway.url };
  return runConcurrently(2, () => startServerProcess('src/worker.js', env));
}

test(
  'a renewal charges once with two workers that are killed and restarted',
  async () => {
    server.clock.set(new Date());
    const renewals = await runConcurrently(SUBSCRIBER_COUNT, createDueRenewal);
    const killedWorkers = await startWorkers();
    await enqueueEachTwice(renewals.slice(0, SUBSCRIBER_COUNT / 2));
    await waitForRows(
      sql`select from transactions where subtype = 'renewal'`,
      (count) => count > 0,
    );
    await Promise.all(killedWorkers.map((worker) => worker.stop('SIGKILL')));

    const restartTime = new Date();
    await enqueueEachTwice(renewals);
    const workers = await startWorkers();
    await waitForRows(
      sql`select from graphile_worker.jobs
          where task_identifier = 'processRenewal' and created_at >= ${restartTime}`,
      (count) => count === 0,
    );
    await Promise.all(workers.map((worker) => worker.stop()));

    const balances = await Promise.all(renewals.map(({ subscriber }) => subscriber.getBalance()));
    expect(balances.map(({ mainMMK }) => mainMMK)).toEqual(Array(SUBSCRIBER_COUNT).fill(7000));
  },
  TEST_TIMEOUT_MS,
);
