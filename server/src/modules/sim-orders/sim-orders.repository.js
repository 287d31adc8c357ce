import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { param, prepareQuery, prepareRowQuery } from '../../shared/db/queries.js';
import { simOrders } from './sim-orders.schema.js';

export async function insertOrder(db, values) {
  await db.insert(simOrders).values(values);
}

const buildOrderQuery = (db) =>
  db
    .select()
    .from(simOrders)
    .where(eq(simOrders.id, param('id')));

export const selectOrder = prepareRowQuery(buildOrderQuery);

export const selectOrderForUpdate = prepareRowQuery((db) => buildOrderQuery(db).for('update'));

function preparePageQuery(condition) {
  return prepareQuery((db) =>
    db
      .select()
      .from(simOrders)
      .where(and(condition, lt(simOrders.sequence, param('cursor'))))
      .orderBy(desc(simOrders.sequence))
      .limit(param('limit')),
  );
}

export const selectOrdersBySubscription = preparePageQuery(
  eq(simOrders.subscriptionId, param('subscriptionId')),
);

export const selectOrdersByStatus = preparePageQuery(eq(simOrders.status, param('status')));

export function selectOrdersInStatusesForUpdate(db, subscriptionId, statuses) {
  return db
    .select()
    .from(simOrders)
    .where(and(eq(simOrders.subscriptionId, subscriptionId), inArray(simOrders.status, statuses)))
    .orderBy(simOrders.sequence)
    .for('update');
}

export async function updateOrder(db, id, values) {
  const [row] = await db.update(simOrders).set(values).where(eq(simOrders.id, id)).returning();
  return row;
}

export async function deleteOrders(db, subscriptionId) {
  await db.delete(simOrders).where(eq(simOrders.subscriptionId, subscriptionId));
}
