import { drizzle } from 'drizzle-orm/node-postgres';

const connectionByClient = new WeakMap();

export const createDatabase = (client) => drizzle({ client, casing: 'snake_case' });

/** A pg connection takes one query at a time, while a service may start several at once. */
function serializeQueries(client) {
  let previousQuery = Promise.resolve();
  return (statement, values) => {
    const sendQuery = () => client.query(statement, values);
    previousQuery = previousQuery.then(sendQuery, sendQuery);
    return previousQuery;
  };
}

/** Returns the one `{query, db}` of a pool connection; its `db` caches the prepared queries. */
function getConnection(client) {
  if (!connectionByClient.has(client)) {
    const query = serializeQueries(client);
    connectionByClient.set(client, { query, db: createDatabase({ query }) });
  }
  return connectionByClient.get(client);
}

/**
 * Calls `operation` with a context whose `db` is one connection inside a transaction.
 * A nested call joins the outer transaction.
 */
export async function runTransaction(context, operation) {
  if (context.isInTransaction) return operation(context);

  const client = await context.db.$client.connect();
  const { query, db } = getConnection(client);
  let rollbackError;
  try {
    await query('begin');
    const result = await operation({ ...context, db, isInTransaction: true });
    await query('commit');
    return result;
  } catch (error) {
    await query('rollback').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    // An error argument makes the pool discard the connection.
    client.release(rollbackError);
  }
}
