import { and, eq } from 'drizzle-orm';
import { param, prepareQuery, prepareRowQuery } from '../../shared/db/queries.js';
import { upsertRows } from '../../shared/db/upsert.js';
import { deliveryAreas } from './delivery-areas.schema.js';

const isActive = eq(deliveryAreas.isActive, true);

export const selectActiveAreas = prepareQuery((db) =>
  db.select().from(deliveryAreas).where(isActive).orderBy(deliveryAreas.code),
);

export const selectActiveArea = prepareRowQuery((db) =>
  db
    .select()
    .from(deliveryAreas)
    .where(and(eq(deliveryAreas.code, param('code')), isActive)),
);

export function upsertAreas(db, rows) {
  return upsertRows(db, deliveryAreas, deliveryAreas.code, rows);
}
