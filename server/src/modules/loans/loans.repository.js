import { and, desc, eq, sql } from 'drizzle-orm';
import { matchesBatchKey, prepareBatchRowQuery } from '../../shared/db/queries.js';
import { loans } from './loans.schema.js';

export const selectActiveLoan = prepareBatchRowQuery('subscriptionId', (db) =>
  db
    .select()
    .from(loans)
    .where(and(matchesBatchKey(loans.subscriptionId), sql`${loans.owedMMK} > 0`)),
);

export function selectRecentLoans(db, subscriptionId, limit) {
  return db
    .select()
    .from(loans)
    .where(eq(loans.subscriptionId, subscriptionId))
    .orderBy(desc(loans.sequence))
    .limit(limit);
}

export async function insertLoan(db, values) {
  await db.insert(loans).values(values);
}

export async function updateLoan(db, id, values) {
  await db.update(loans).set(values).where(eq(loans.id, id));
}
