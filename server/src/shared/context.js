import { createDatabase } from './db/database.js';
import { createPool } from './db/pool.js';
import { createMetrics } from './metrics.js';

/**
 * Builds the first argument of every service function. `runsJobs` selects the longer statement
 * timeout, for the worker and the CLI.
 */
export function createContext({ config, logger, clock, gateways, modules, runsJobs = false }) {
  const timeoutMs = runsJobs ? config.JOB_STATEMENT_TIMEOUT_MS : config.API_STATEMENT_TIMEOUT_MS;
  const pool = createPool(config, logger, timeoutMs);
  const db = createDatabase(pool);
  const metrics = createMetrics(pool);
  return { config, logger, clock, gateways, modules, metrics, db, isInTransaction: false };
}

export function closeContext(context) {
  return context.db.$client.end();
}
