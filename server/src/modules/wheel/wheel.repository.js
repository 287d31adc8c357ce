import { desc, eq, lt } from 'drizzle-orm';
import { wheelSpins } from './wheel.schema.js';

/** Resolves to false if the subscription has a spin on that date. */
export async function insertSpin(db, values) {
  const rows = await db.insert(wheelSpins).values(values).onConflictDoNothing().returning();
  return rows.length > 0;
}

export function selectSpins(db, subscriptionId) {
  return db
    .select({ id: wheelSpins.transactionId, date: wheelSpins.date, prize: wheelSpins.prize })
    .from(wheelSpins)
    .where(eq(wheelSpins.subscriptionId, subscriptionId))
    .orderBy(desc(wheelSpins.date));
}

export async function deleteSpinsBefore(db, date) {
  await db.delete(wheelSpins).where(lt(wheelSpins.date, date));
}
