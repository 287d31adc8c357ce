import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { prepareRowQuery, toParams } from '../../shared/db/queries.js';
import { gemAttempts, gemProgress } from './gem-hunt.schema.js';

/** `entry` is `{subscriptionId, campaignId}`: one subscription in one campaign. */
export const matchesEntry = (table, entry) =>
  and(eq(table.subscriptionId, entry.subscriptionId), eq(table.campaignId, entry.campaignId));

export const incrementPurchaseCount = prepareRowQuery((db) =>
  db
    .insert(gemProgress)
    .values({ ...toParams('subscriptionId', 'campaignId'), purchaseCount: 1 })
    .onConflictDoUpdate({
      target: [gemProgress.subscriptionId, gemProgress.campaignId],
      set: { purchaseCount: sql`${gemProgress.purchaseCount} + 1` },
    })
    .returning({ purchaseCount: gemProgress.purchaseCount }),
);

export async function decrementPurchaseCount(db, entry) {
  const purchaseCount = sql`${gemProgress.purchaseCount} - 1`;
  await db
    .update(gemProgress)
    .set({ purchaseCount, gemsFound: sql`least(${gemProgress.gemsFound}, ${purchaseCount})` })
    .where(and(matchesEntry(gemProgress, entry), gt(gemProgress.purchaseCount, 0)));
}

const queryProgress = (db, entry) =>
  db.select().from(gemProgress).where(matchesEntry(gemProgress, entry));

export const selectProgress = async (db, entry) => (await queryProgress(db, entry))[0];

export const lockProgress = async (db, entry) => (await queryProgress(db, entry).for('update'))[0];

export async function updateGemsFound(db, entry, gemsFound) {
  await db.update(gemProgress).set({ gemsFound }).where(matchesEntry(gemProgress, entry));
}

export async function deleteProgress(db, subscriptionId) {
  await db.delete(gemProgress).where(eq(gemProgress.subscriptionId, subscriptionId));
}

export function selectAttempts(db, entry) {
  return db.select().from(gemAttempts).where(matchesEntry(gemAttempts, entry));
}

/** Replaces the level's previous attempt. */
export async function upsertAttempt(db, values) {
  const { subscriptionId, campaignId, level } = gemAttempts;
  await db
    .insert(gemAttempts)
    .values(values)
    .onConflictDoUpdate({ target: [subscriptionId, campaignId, level], set: values });
}

export async function deleteAttemptsBefore(db, campaignId) {
  await db.delete(gemAttempts).where(lt(gemAttempts.campaignId, campaignId));
}
