import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';
import { pendingRecharges } from './recharges.schema.js';

export async function insertRecharge(db, values) {
  await db.insert(pendingRecharges).values(values);
}

export async function selectRecharge(db, id) {
  const [row] = await db.select().from(pendingRecharges).where(eq(pendingRecharges.id, id));
  return row;
}

export async function updateRecharge(db, id, values) {
  await db.update(pendingRecharges).set(values).where(eq(pendingRecharges.id, id));
}

/** Of concurrent calls, one resolves to the row and the others to undefined. */
export async function deleteRecharge(db, id) {
  const [row] = await db.delete(pendingRecharges).where(eq(pendingRecharges.id, id)).returning();
  return row;
}

export function countPayerRecharges(db, subscriptionId) {
  return db.$count(pendingRecharges, eq(pendingRecharges.subscriptionId, subscriptionId));
}

export function selectFlaggedRecharges(db, { cursor, limit }) {
  return db
    .select()
    .from(pendingRecharges)
    .where(and(isNotNull(pendingRecharges.flaggedAt), lt(pendingRecharges.sequence, cursor)))
    .orderBy(desc(pendingRecharges.sequence))
    .limit(limit);
}
