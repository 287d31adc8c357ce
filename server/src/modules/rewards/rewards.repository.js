import { and, desc, eq, getTableColumns, isNull, lte } from 'drizzle-orm';
import { param, prepareQuery } from '../../shared/db/queries.js';
import { upsertRows } from '../../shared/db/upsert.js';
import { rewardClaims, rewards } from './rewards.schema.js';

const { isActive, ...rewardColumns } = getTableColumns(rewards);

function selectClaims(db) {
  const { partnerName, partnerNameMy, description, descriptionMy, category } = rewards;
  const rewardFields = { partnerName, partnerNameMy, description, descriptionMy, category };
  return db
    .select({ ...getTableColumns(rewardClaims), ...rewardFields })
    .from(rewardClaims)
    .innerJoin(rewards, eq(rewards.id, rewardClaims.rewardId));
}

export const selectActiveRewards = prepareQuery((db) =>
  db
    .select(rewardColumns)
    .from(rewards)
    .where(eq(isActive, true))
    .orderBy(rewards.discountPercent, rewards.id),
);

export async function selectActiveReward(db, id) {
  const [row] = await db
    .select(rewardColumns)
    .from(rewards)
    .where(and(eq(rewards.id, id), eq(isActive, true)));
  return row;
}

export function upsertRewards(db, rows) {
  return upsertRows(db, rewards, rewards.id, rows);
}

export const selectClaimsBySubscription = prepareQuery((db) =>
  selectClaims(db)
    .where(eq(rewardClaims.subscriptionId, param('subscriptionId')))
    .orderBy(desc(rewardClaims.claimedAt), rewardClaims.rewardId),
);

export async function selectMonthClaim(db, { subscriptionId, month, rewardId }) {
  const [row] = await selectClaims(db).where(
    and(
      eq(rewardClaims.subscriptionId, subscriptionId),
      eq(rewardClaims.month, month),
      eq(rewardClaims.rewardId, rewardId),
    ),
  );
  return row;
}

export async function selectClaimByCode(db, code) {
  const [row] = await selectClaims(db).where(eq(rewardClaims.code, code));
  return row;
}

/** Does nothing if the month's claim or the code already exists. */
export async function insertClaim(db, values) {
  await db.insert(rewardClaims).values(values).onConflictDoNothing();
}

/** Resolves to false if the claim is already redeemed. */
export async function markClaimRedeemed(db, id, redeemedAt) {
  const { rowCount } = await db
    .update(rewardClaims)
    .set({ redeemedAt })
    .where(and(eq(rewardClaims.id, id), isNull(rewardClaims.redeemedAt)));
  return rowCount === 1;
}

export async function deleteClaimsExpiredBy(db, time) {
  await db.delete(rewardClaims).where(lte(rewardClaims.expiresAt, time));
}
