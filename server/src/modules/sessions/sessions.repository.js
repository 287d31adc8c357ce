import { and, desc, eq, gt, lte, ne } from 'drizzle-orm';
import { matchesBatchKey, param, prepareBatchRowQuery } from '../../shared/db/queries.js';
import { sessions } from './sessions.schema.js';

export const selectSessionByToken = prepareBatchRowQuery('tokenHash', (db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      sessionId: sessions.id,
      userId: sessions.userId,
      subscriptionId: sessions.subscriptionId,
      msisdn: sessions.msisdn,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .where(and(matchesBatchKey(sessions.tokenHash), gt(sessions.expiresAt, param('now')))),
);

export function selectUnexpiredSessions(db, userId, now) {
  return db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, now)))
    .orderBy(desc(sessions.lastUsedAt));
}

export async function insertSession(db, values) {
  const [row] = await db.insert(sessions).values(values).returning();
  return row;
}

export async function updateSession(db, id, values) {
  await db.update(sessions).set(values).where(eq(sessions.id, id));
}

export async function deleteSession(db, { id, userId }) {
  const [row] = await db
    .delete(sessions)
    .where(and(eq(sessions.id, id), eq(sessions.userId, userId)))
    .returning();
  return row;
}

export async function deleteOtherSessions(db, { sessionId, userId }) {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
}

export async function deleteSessionsBySubscription(db, subscriptionId) {
  await db.delete(sessions).where(eq(sessions.subscriptionId, subscriptionId));
}

export async function deleteExpiredSessions(db, now) {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
