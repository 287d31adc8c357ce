import { and, eq, lte } from 'drizzle-orm';
import { pendingCashOuts } from './cash.schema.js';

/** Resolves to undefined if the subscription already has a cash-out. */
export async function insertCashOut(db, values) {
  const [row] = await db.insert(pendingCashOuts).values(values).onConflictDoNothing().returning();
  return row;
}

export async function selectCashOut(db, subscriptionId) {
  const [row] = await db
    .select()
    .from(pendingCashOuts)
    .where(eq(pendingCashOuts.subscriptionId, subscriptionId));
  return row;
}

export function selectExpiredCashOuts(db, now) {
  return db.select().from(pendingCashOuts).where(lte(pendingCashOuts.expiresAt, now));
}

/** Of concurrent calls, one resolves to the row and the others to undefined. */
export async function deleteCashOut(db, { id, subscriptionId }) {
  const [row] = await db
    .delete(pendingCashOuts)
    .where(and(eq(pendingCashOuts.id, id), eq(pendingCashOuts.subscriptionId, subscriptionId)))
    .returning();
  return row;
}
