import { getTableColumns, sql } from 'drizzle-orm';
import { toColumnIdentifier } from './columns.js';

const CHUNK_ROW_COUNT = 1000;

/** Inserts `rows`; where `keyColumn` matches a stored row, overwrites the fields that `rows` have. */
export async function upsertRows(db, table, keyColumn, rows) {
  if (rows.length === 0) return;

  const columns = getTableColumns(table);
  const fields = new Set(rows.flatMap((row) => Object.keys(row)));
  const set = Object.fromEntries(
    [...fields].map((field) => [field, sql`excluded.${toColumnIdentifier(columns[field])}`]),
  );
  for (let index = 0; index < rows.length; index += CHUNK_ROW_COUNT) {
    const chunk = rows.slice(index, index + CHUNK_ROW_COUNT);
    await db.insert(table).values(chunk).onConflictDoUpdate({ target: keyColumn, set });
  }
}
