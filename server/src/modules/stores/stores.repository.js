import { eq, getTableColumns } from 'drizzle-orm';
import { prepareQuery } from '../../shared/db/queries.js';
import { upsertRows } from '../../shared/db/upsert.js';
import { stores } from './stores.schema.js';

const { isActive, ...storeColumns } = getTableColumns(stores);

export const selectActiveStores = prepareQuery((db) =>
  db.select(storeColumns).from(stores).where(eq(isActive, true)).orderBy(stores.id),
);

export function upsertStores(db, rows) {
  return upsertRows(db, stores, stores.id, rows);
}
