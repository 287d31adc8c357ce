import { EventEmitter, once } from 'node:events';
import { Gauge } from 'prom-client';
import { startWorker } from '../../shared/jobs/runner.js';
import * as repository from './workers.repository.js';

const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_VALIDITY_SECONDS = 30;

/**
 * Renews this worker's heartbeat and releases the jobs of workers whose heartbeat has expired.
 * The queue alone would keep a killed worker's jobs locked for 4 hours.
 */
export async function sendHeartbeat(context, workerId) {
  await repository.upsertHeartbeat(context.db, workerId, HEARTBEAT_VALIDITY_SECONDS);
  await repository.unlockJobsOfExpiredWorkers(context.db);
}

function registerQueueMetrics(context) {
  new Gauge({
    name: 'seinpan_jobs',
    help: 'Queued jobs that are due, that are being retried, or that have used all their attempts',
    labelNames: ['state'],
    registers: [context.metrics.registry],
    async collect() {
      const counts = await repository.selectJobCounts(context.db);
      for (const [state, count] of Object.entries(counts)) this.set({ state }, count);
    },
  });
}

/**
 * Starts the worker with its heartbeat. Resolves to `{stop, failure}`; `failure` rejects if the
 * worker ends without a call of `stop`.
 */
export async function startMonitoredWorker(context) {
  const events = new EventEmitter();
  const [[{ workerPool }], runner] = await Promise.all([
    once(events, 'pool:create'),
    startWorker(context, events),
  ]);
  registerQueueMetrics(context);
  await sendHeartbeat(context, workerPool.id);
  const timer = setInterval(() => {
    sendHeartbeat(context, workerPool.id).catch((error) =>
      context.logger.warn({ error }, 'Worker heartbeat failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);

  let isStopRequested = false;
  return {
    failure: runner.promise.then(() => {
      if (!isStopRequested) throw new Error('The job runner ended without a stop request');
    }),
    async stop() {
      isStopRequested = true;
      await runner.stop();
      clearInterval(timer);
    },
  };
}
