import { and, count, desc, eq, lt, lte, not } from 'drizzle-orm';
import { matchesBatchKey, prepareBatchRowQuery } from '../../shared/db/queries.js';
import { inboxEntries } from './inbox.schema.js';

const isUnread = not(inboxEntries.isRead);
const belongsTo = (subscriptionId) => eq(inboxEntries.subscriptionId, subscriptionId);

/** Resolves to false if an entry with the same key exists. */
export async function insertEntry(db, values) {
  const { rowCount } = await db.insert(inboxEntries).values(values).onConflictDoNothing();
  return rowCount === 1;
}

export function selectEntries(db, { subscriptionId, cursor, limit }) {
  return db
    .select()
    .from(inboxEntries)
    .where(and(belongsTo(subscriptionId), lt(inboxEntries.sequence, cursor)))
    .orderBy(desc(inboxEntries.sequence))
    .limit(limit);
}

export const selectUnreadCount = prepareBatchRowQuery('subscriptionId', (db) =>
  db
    .select({ subscriptionId: inboxEntries.subscriptionId, unreadCount: count() })
    .from(inboxEntries)
    .where(and(matchesBatchKey(inboxEntries.subscriptionId), isUnread))
    .groupBy(inboxEntries.subscriptionId),
);

export async function updateEntriesAsRead(db, subscriptionId, lastSequence) {
  await db
    .update(inboxEntries)
    .set({ isRead: true })
    .where(and(belongsTo(subscriptionId), isUnread, lte(inboxEntries.sequence, lastSequence)));
}

export async function deleteSubscriptionEntries(db, subscriptionId) {
  await db.delete(inboxEntries).where(belongsTo(subscriptionId));
}

export async function deleteEntriesBefore(db, createdBefore) {
  await db.delete(inboxEntries).where(lt(inboxEntries.createdAt, createdBefore));
}
