import { eq } from 'drizzle-orm';
import { matchesBatchKey, prepareBatchRowQuery } from '../../shared/db/queries.js';
import { users } from './users.schema.js';

export const selectUserBySubscription = prepareBatchRowQuery('subscriptionId', (db) =>
  db.select().from(users).where(matchesBatchKey(users.subscriptionId)),
);

export async function insertUser(db, values) {
  const [row] = await db.insert(users).values(values).onConflictDoNothing().returning();
  return row;
}

export async function updateUser(db, id, values) {
  await db.update(users).set(values).where(eq(users.id, id));
}
