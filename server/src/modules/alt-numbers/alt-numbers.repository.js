import { and, eq } from 'drizzle-orm';
import { altNumbers } from './alt-numbers.schema.js';

export function selectAltNumbers(db, userId) {
  return db
    .select()
    .from(altNumbers)
    .where(eq(altNumbers.userId, userId))
    .orderBy(altNumbers.verifiedAt, altNumbers.msisdn);
}

export async function insertAltNumber(db, values) {
  const [row] = await db.insert(altNumbers).values(values).returning();
  return row;
}

export async function deleteAltNumber(db, { id, userId }) {
  const [row] = await db
    .delete(altNumbers)
    .where(and(eq(altNumbers.id, id), eq(altNumbers.userId, userId)))
    .returning();
  return row;
}

export async function deleteAltNumbersByMsisdn(db, msisdn) {
  await db.delete(altNumbers).where(eq(altNumbers.msisdn, msisdn));
}
