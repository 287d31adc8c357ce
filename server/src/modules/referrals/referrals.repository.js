import { and, count, desc, eq, gte, isNull, lt, sql } from 'drizzle-orm';
import {
  matchesBatchKey,
  param,
  prepareBatchRowQuery,
  prepareQuery,
  prepareRowQuery,
} from '../../shared/db/queries.js';
import { PAGE_SIZE } from '../../shared/http/paging.js';
import { referralCodes, referrals } from './referrals.schema.js';

export const selectCodeBySubscription = prepareBatchRowQuery('subscriptionId', (db) =>
  db.select().from(referralCodes).where(matchesBatchKey(referralCodes.subscriptionId)),
);

export async function selectCode(db, code) {
  const [row] = await db.select().from(referralCodes).where(eq(referralCodes.code, code));
  return row;
}

/** Resolves to undefined if the subscription has a code, or the code is taken. */
export async function insertCode(db, values) {
  const [row] = await db.insert(referralCodes).values(values).onConflictDoNothing().returning();
  return row;
}

export async function lockCode(db, subscriptionId) {
  await db
    .select()
    .from(referralCodes)
    .where(eq(referralCodes.subscriptionId, subscriptionId))
    .for('no key update');
}

export const selectReferralByReferee = prepareBatchRowQuery('refereeId', (db) =>
  db.select().from(referrals).where(matchesBatchKey(referrals.refereeId)),
);

export const selectReferralPage = prepareQuery((db) =>
  db
    .select()
    .from(referrals)
    .where(
      and(eq(referrals.referrerId, param('referrerId')), lt(referrals.sequence, param('cursor'))),
    )
    .orderBy(desc(referrals.sequence))
    .limit(PAGE_SIZE + 1),
);

export const selectReferrerCounts = prepareRowQuery((db) => {
  const isInMonth = gte(referrals.rewardedAt, sql`${param('monthStart')}::timestamptz`);
  return db
    .select({
      friendCount: count(),
      rewardCount: sql`count(*) filter (where ${referrals.isReferrerRewarded})`.mapWith(Number),
      monthRewardCount:
        sql`count(*) filter (where ${referrals.isReferrerRewarded} and ${isInMonth})`.mapWith(
          Number,
        ),
    })
    .from(referrals)
    .where(eq(referrals.referrerId, param('referrerId')));
});

/** Resolves to undefined if the referee already has a referral. */
export async function insertReferral(db, values) {
  const [row] = await db.insert(referrals).values(values).onConflictDoNothing().returning();
  return row;
}

/** Takes parallel arrays, and resolves to the pending referrals that it changed. */
export const addRefereeSpending = prepareQuery((db) => {
  const subscriptionIds = sql`${param('subscriptionIds')}::uuid[]`;
  const addedMMK = sql`(
    select sum(amount)
    from unnest(${subscriptionIds}, ${param('amountsMMK')}::bigint[]) as charge(spender_id, amount)
    where spender_id = ${referrals.refereeId})`;
  return db
    .update(referrals)
    .set({ spentMMK: sql`greatest(0, ${referrals.spentMMK} + ${addedMMK})` })
    .where(and(sql`${referrals.refereeId} = any(${subscriptionIds})`, isNull(referrals.rewardedAt)))
    .returning({ id: referrals.id, spentMMK: referrals.spentMMK });
});

export async function lockPendingReferral(db, id) {
  const [row] = await db
    .select()
    .from(referrals)
    .where(and(eq(referrals.id, id), isNull(referrals.rewardedAt)))
    .for('no key update');
  return row;
}

export async function updateReferral(db, id, values) {
  await db.update(referrals).set(values).where(eq(referrals.id, id));
}
