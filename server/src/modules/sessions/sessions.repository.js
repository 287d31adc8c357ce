import { and, eq, gt } from 'drizzle-orm';
import { matchesBatchKey, param, prepareBatchRowQuery } from '../../shared/db/queries.js';
import { sessions } from './sessions.schema.js';

export const selectSessionActor = prepareBatchRowQuery('tokenHash', (db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      sessionId: sessions.id,
      userId: sessions.userId,
      subscriptionId: sessions.subscriptionId,
      msisdn: sessions.msisdn,
    })
    .from(sessions)
    .where(and(matchesBatchKey(sessions.tokenHash), gt(sessions.expiresAt, param('now')))),
);

export async function insertSession(db, values) {
  await db.insert(sessions).values(values);
}

export async function deleteSession(db, id) {
  await db.delete(sessions).where(eq(sessions.id, id));
}

export async function deleteSessionsBySubscription(db, subscriptionId) {
  await db.delete(sessions).where(eq(sessions.subscriptionId, subscriptionId));
}
