import { getDatabase } from './db/database.js';
import { createPool } from './db/pool.js';

/** Builds the first argument of every service function. */
export function createContext({ config, logger, clock, gateways, modules }) {
  const db = getDatabase(createPool(config, logger));
  return { config, logger, clock, gateways, modules, db, isInTransaction: false };
}

export function closeContext(context) {
  return context.db.$client.end();
}
