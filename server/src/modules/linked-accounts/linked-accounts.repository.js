import { and, eq } from 'drizzle-orm';
import { matchesBatchKey, prepareBatchQuery } from '../../shared/db/queries.js';
import { linkedAccounts } from './linked-accounts.schema.js';

const matchesOwnedLink = ({ id, ownerUserId }) =>
  and(eq(linkedAccounts.id, id), eq(linkedAccounts.ownerUserId, ownerUserId));

export const selectLinksByOwner = prepareBatchQuery('ownerUserId', (db) =>
  db
    .select()
    .from(linkedAccounts)
    .where(matchesBatchKey(linkedAccounts.ownerUserId))
    .orderBy(linkedAccounts.verifiedAt, linkedAccounts.msisdn),
);

export function selectLinksBySubscription(db, subscriptionId) {
  return db
    .select()
    .from(linkedAccounts)
    .where(eq(linkedAccounts.subscriptionId, subscriptionId))
    .orderBy(linkedAccounts.verifiedAt);
}

export async function insertLink(db, values) {
  const [row] = await db.insert(linkedAccounts).values(values).returning();
  return row;
}

export async function updateOwnedLink(db, key, values) {
  const [row] = await db
    .update(linkedAccounts)
    .set(values)
    .where(matchesOwnedLink(key))
    .returning();
  return row;
}

export async function deleteOwnedLink(db, key) {
  const [row] = await db.delete(linkedAccounts).where(matchesOwnedLink(key)).returning();
  return row;
}

export async function deleteLinkToSubscription(db, { id, subscriptionId }) {
  const [row] = await db
    .delete(linkedAccounts)
    .where(and(eq(linkedAccounts.id, id), eq(linkedAccounts.subscriptionId, subscriptionId)))
    .returning();
  return row;
}

export async function deleteLinksBySubscription(db, subscriptionId) {
  await db.delete(linkedAccounts).where(eq(linkedAccounts.subscriptionId, subscriptionId));
}
