import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const RESPONSE_MARGIN_MS = 5000;

export function createPool(config, logger, statementTimeoutMs) {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    // The client's own timeout covers a database that stops answering.
    query_timeout: statementTimeoutMs + RESPONSE_MARGIN_MS,
    // Releases the row locks of a process that hangs inside a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without both listeners, a dropped connection is an unhandled 'error' event that ends the process.
  const logConnectionError = (error) => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
