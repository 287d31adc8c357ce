import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';

const MAX_BATCH_SIZE = 200;

let statementCount = 0;

function memoizeByDatabase(createValue) {
  const valueByDatabase = new WeakMap();
  return (db) => {
    if (!valueByDatabase.has(db)) valueByDatabase.set(db, createValue(db));
    return valueByDatabase.get(db);
  };
}

export const param = sql.placeholder;

/** Maps each column name to a placeholder of the same name, for `values()` and `set()`. */
export function toParams(...names) {
  return Object.fromEntries(names.map((name) => [name, param(name)]));
}

/** Defines a prepared statement, called as `(db, params)`. It runs in the transaction of `db`. */
export function prepareQuery(buildQuery) {
  statementCount += 1;
  const name = `statement_${statementCount}`;
  const getStatement = memoizeByDatabase((db) => buildQuery(db).prepare(name));
  return (db, params) => getStatement(db).execute(params);
}

/** Like prepareQuery, and resolves to the first row or undefined. */
export function prepareRowQuery(buildQuery) {
  const executeQuery = prepareQuery(buildQuery);
  return async (db, params) => (await executeQuery(db, params))[0];
}

/** The condition of a batch query: `column` equals one of the batch's keys. */
export const matchesBatchKey = (column) => sql`${column} = any(${param('keys')})`;

/**
 * Defines a read, called as `(db, key, now?)`, that resolves to the rows whose `keyField` is `key`.
 * Concurrent calls share one statement; nothing is cached. The query filters with matchesBatchKey
 * and may use `param('now')`, which is the earliest `now` in the batch.
 */
export function prepareBatchQuery(keyField, buildQuery) {
  const executeQuery = prepareQuery(buildQuery);

  async function loadBatch(db, calls) {
    const keys = calls.map((call) => call.key);
    const rowsByKey = new Map(keys.map((key) => [key, []]));
    for (const row of await executeQuery(db, { keys, now: calls[0].now })) {
      rowsByKey.get(row[keyField]).push(row);
    }
    return keys.map((key) => rowsByKey.get(key));
  }

  const getLoader = memoizeByDatabase(
    (db) =>
      new DataLoader((calls) => loadBatch(db, calls), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      }),
  );
  return (db, key, now) => getLoader(db).load({ key, now });
}

/** Like prepareBatchQuery, and resolves to the first row or undefined. */
export function prepareBatchRowQuery(keyField, buildQuery) {
  const loadRows = prepareBatchQuery(keyField, buildQuery);
  return async (db, key, now) => (await loadRows(db, key, now))[0];
}
