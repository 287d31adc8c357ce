import { eq } from 'drizzle-orm';
import { matchesBatchKey, prepareBatchRowQuery } from '../../shared/db/queries.js';
import { users } from './users.schema.js';

export const selectUserBySubscription = prepareBatchRowQuery('subscriptionId', (db) =>
  db.select().from(users).where(matchesBatchKey(users.subscriptionId)),
);

export const selectUser = prepareBatchRowQuery('id', (db) =>
  db.select().from(users).where(matchesBatchKey(users.id)),
);

export async function lockUser(db, id) {
  const [row] = await db.select().from(users).where(eq(users.id, id)).for('no key update');
  return row;
}

export async function insertUser(db, values) {
  const [row] = await db.insert(users).values(values).onConflictDoNothing().returning();
  return row;
}

export async function updateUser(db, id, values) {
  await db.update(users).set(values).where(eq(users.id, id));
}

export async function deleteUser(db, id) {
  await db.delete(users).where(eq(users.id, id));
}

export async function deleteUserBySubscription(db, subscriptionId) {
  await db.delete(users).where(eq(users.subscriptionId, subscriptionId));
}
