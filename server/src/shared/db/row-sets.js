import { getTableColumns, sql } from 'drizzle-orm';
import { toColumnIdentifier } from './columns.js';

/**
 * Turns `rows` into a table expression named `alias`, with the column names and types of `table`.
 * It has one array parameter per column, so the cost of building it does not grow with the row count.
 */
export function toRowSet(table, rows, alias) {
  const columns = getTableColumns(table);
  const fields = Object.keys(rows[0]);
  const arrays = fields.map((field) => {
    const column = columns[field];
    const values = rows.map((row) =>
      row[field] === null ? null : column.mapToDriverValue(row[field]),
    );
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
  });
  const columnNames = fields.map((field) => toColumnIdentifier(columns[field]));
  return {
    columnList: sql`${columnNames}`,
    source: sql`unnest${arrays} as ${sql.identifier(alias)} ${columnNames}`,
  };
}

/** Inserts any number of `rows`, in order, with one statement. Each row has the same fields. */
export async function insertRowSet(db, table, rows, conflictClause = sql``) {
  if (rows.length === 0) return;

  const { columnList, source } = toRowSet(table, rows, 'new_rows');
  await db.execute(
    sql`insert into ${table} ${columnList} select * from ${source} ${conflictClause}`,
  );
}
