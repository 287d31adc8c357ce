import { and, asc, eq, gt, isNull } from 'drizzle-orm';
import { matchesBatchKey, prepareBatchRowQuery } from '../../shared/db/queries.js';
import { subscriptions } from './subscriptions.schema.js';

const isActive = isNull(subscriptions.terminatedAt);

export const selectSubscription = prepareBatchRowQuery('id', (db) =>
  db.select().from(subscriptions).where(matchesBatchKey(subscriptions.id)),
);

export const selectActiveSubscription = prepareBatchRowQuery('msisdn', (db) =>
  db
    .select()
    .from(subscriptions)
    .where(and(matchesBatchKey(subscriptions.msisdn), isActive)),
);

export function selectActiveSubscriptionPage(db, { afterId, limit }) {
  return db
    .select()
    .from(subscriptions)
    .where(and(isActive, afterId && gt(subscriptions.id, afterId)))
    .orderBy(asc(subscriptions.id))
    .limit(limit);
}

export async function insertSubscription(db, values) {
  const [row] = await db.insert(subscriptions).values(values).onConflictDoNothing().returning();
  return row;
}

export async function updateSubscription(db, id, values) {
  const [row] = await db
    .update(subscriptions)
    .set(values)
    .where(eq(subscriptions.id, id))
    .returning();
  return row;
}

export async function lockActiveSubscription(db, msisdn) {
  const [row] = await db
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.msisdn, msisdn), isActive))
    .for('no key update');
  return row;
}
