import { and, eq, gt, isNull, lt, lte, max } from 'drizzle-orm';
import {
  matchesBatchKey,
  param,
  prepareBatchQuery,
  prepareBatchRowQuery,
} from '../../shared/db/queries.js';
import { ON_NET_OPERATOR } from '../operators/operators.service.js';
import { packColumns } from './packs.repository.js';
import { offers, packs } from './packs.schema.js';

const isUnused = isNull(offers.transactionId);

export const selectOpenOffers = prepareBatchQuery('subscriptionId', (db) =>
  db
    .select({
      subscriptionId: offers.subscriptionId,
      id: offers.id,
      priceMMK: offers.priceMMK,
      expiresAt: offers.expiresAt,
      pack: packColumns,
    })
    .from(offers)
    .innerJoin(packs, eq(packs.id, offers.packId))
    .where(
      and(
        matchesBatchKey(offers.subscriptionId),
        isUnused,
        gt(offers.expiresAt, param('now')),
        eq(packs.isActive, true),
        eq(packs.operator, ON_NET_OPERATOR),
        lt(offers.priceMMK, packs.priceMMK),
      ),
    )
    .orderBy(offers.expiresAt, packs.type),
);

export const selectLastOfferExpiry = prepareBatchRowQuery('subscriptionId', (db) =>
  db
    .select({ subscriptionId: offers.subscriptionId, expiresAt: max(offers.expiresAt) })
    .from(offers)
    .where(matchesBatchKey(offers.subscriptionId))
    .groupBy(offers.subscriptionId),
);

export async function insertOffers(db, rows) {
  await db.insert(offers).values(rows).onConflictDoNothing();
}

/** Resolves to false if the offer is used, after waiting for a transaction that is using it. */
export async function updateOfferAsUsed(db, id, transactionId) {
  const { rowCount } = await db
    .update(offers)
    .set({ transactionId })
    .where(and(eq(offers.id, id), isUnused));
  return rowCount === 1;
}

export async function deleteUnusedOffers(db, subscriptionId) {
  await db.delete(offers).where(and(eq(offers.subscriptionId, subscriptionId), isUnused));
}

export async function deleteExpiredOffers(db, expiredBefore) {
  await db.delete(offers).where(lte(offers.expiresAt, expiredBefore));
}
