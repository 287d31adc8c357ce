import { and, eq, getTableColumns } from 'drizzle-orm';
import {
  matchesBatchKey,
  prepareBatchQuery,
  prepareBatchRowQuery,
} from '../../shared/db/queries.js';
import { upsertRows } from '../../shared/db/upsert.js';
import { packs } from './packs.schema.js';

const { isActive, ...columns } = getTableColumns(packs);

export const packColumns = columns;

export const selectActivePacks = prepareBatchQuery('operator', (db) =>
  db
    .select(packColumns)
    .from(packs)
    .where(and(matchesBatchKey(packs.operator), eq(isActive, true)))
    .orderBy(packs.priceMMK, packs.id),
);

export const selectActivePack = prepareBatchRowQuery('id', (db) =>
  db
    .select(packColumns)
    .from(packs)
    .where(and(matchesBatchKey(packs.id), eq(isActive, true))),
);

export function upsertPacks(db, rows) {
  return upsertRows(db, packs, packs.id, rows);
}
