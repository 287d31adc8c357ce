import { drizzle } from 'drizzle-orm/node-postgres';

const databaseByClient = new WeakMap();

/** Returns the one Drizzle instance of a pool or connection, which caches its prepared queries. */
export function getDatabase(client) {
  if (!databaseByClient.has(client)) {
    databaseByClient.set(client, drizzle({ client, casing: 'snake_case' }));
  }
  return databaseByClient.get(client);
}

/**
 * Calls `operation` with a context whose `db` is one connection inside a transaction.
 * A nested call joins the outer transaction.
 */
export async function runTransaction(context, operation) {
  if (context.isInTransaction) return operation(context);

  const client = await context.db.$client.connect();
  let rollbackError;
  try {
    await client.query('begin');
    const result = await operation({ ...context, db: getDatabase(client), isInTransaction: true });
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    // An error argument makes the pool discard the connection.
    client.release(rollbackError);
  }
}
