import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(config, logger) {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a dropped connection is an unhandled 'error' event that ends the process.
  const logConnectionError = (error) => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
