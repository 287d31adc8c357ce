import { Logger, parseCronItems, run } from 'graphile-worker';
import { DAY_MS } from '../../contract/myanmar-time.js';
import { serializeError } from '../logger.js';
import { collectMap } from '../modules.js';

const JOB_CONCURRENCY = 4;

function createTask(context, jobName, handleJob) {
  return async (payload) => {
    const stopTimer = context.metrics.jobDuration.startTimer({ job: jobName });
    try {
      await handleJob(context, payload);
      stopTimer({ outcome: 'success' });
    } catch (error) {
      stopTimer({ outcome: 'failure' });
      context.logger.error({ error, jobName }, 'Job failed');
      // The queue stores the thrown message, so it gets the one without query parameters.
      throw new Error(serializeError(error).message);
    }
  };
}

export function buildRunnerOptions(context) {
  const jobs = Object.entries(collectMap(context.modules, 'jobs'));
  return {
    pgPool: context.db.$client,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      jobs.map(([jobName, handleJob]) => [jobName, createTask(context, jobName, handleJob)]),
    ),
  };
}

/**
 * Runs queued jobs and each manifest's `schedules` (job name to cron expression, in UTC). The
 * optional emitter `events` receives graphile-worker's events.
 */
export function startWorker(context, events) {
  const cronItems = Object.entries(collectMap(context.modules, 'schedules')).map(
    ([task, match]) => ({ task, match, options: { backfillPeriod: DAY_MS, jobKey: task } }),
  );
  return run({
    ...buildRunnerOptions(context),
    events,
    parsedCronItems: parseCronItems(cronItems),
  });
}
