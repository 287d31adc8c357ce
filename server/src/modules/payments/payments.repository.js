import { and, eq, lte } from 'drizzle-orm';
import { prepareRowQuery, toParams } from '../../shared/db/queries.js';
import { paymentKeys } from './payments.schema.js';

/** Resolves to undefined if the key is taken, after waiting for a transaction that is claiming it. */
export const insertPaymentKey = prepareRowQuery((db) =>
  db
    .insert(paymentKeys)
    .values(toParams('id', 'isVoided', 'createdAt'))
    .onConflictDoNothing()
    .returning({ id: paymentKeys.id }),
);

export async function deleteUsedPaymentKeys(db, createdBefore) {
  await db
    .delete(paymentKeys)
    .where(and(eq(paymentKeys.isVoided, false), lte(paymentKeys.createdAt, createdBefore)));
}
