import { and, desc, eq, lt } from 'drizzle-orm';
import { PAGE_SIZE } from '../../shared/http/paging.js';
import { coinAccounts, coinEntries } from './coins.schema.js';

const isAccountOf = (subscriptionId) => eq(coinAccounts.subscriptionId, subscriptionId);

export async function selectAccount(db, subscriptionId) {
  const [row] = await db.select().from(coinAccounts).where(isAccountOf(subscriptionId));
  return row;
}

/** Creates the account if absent. The no-op update takes the row lock and returns the row. */
export async function lockAccount(db, subscriptionId) {
  const [row] = await db
    .insert(coinAccounts)
    .values({ subscriptionId })
    .onConflictDoUpdate({
      target: coinAccounts.subscriptionId,
      set: { balance: coinAccounts.balance },
    })
    .returning();
  return row;
}

export async function updateAccount(db, subscriptionId, values) {
  await db.update(coinAccounts).set(values).where(isAccountOf(subscriptionId));
}

export async function insertEntry(db, values) {
  await db.insert(coinEntries).values(values);
}

export function selectEntryPage(db, subscriptionId, cursor) {
  return db
    .select()
    .from(coinEntries)
    .where(and(eq(coinEntries.subscriptionId, subscriptionId), lt(coinEntries.sequence, cursor)))
    .orderBy(desc(coinEntries.sequence))
    .limit(PAGE_SIZE + 1);
}
