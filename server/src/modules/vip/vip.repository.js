import { and, desc, eq, gt, not, sql, sum } from 'drizzle-orm';
import {
  matchesBatchKey,
  param,
  prepareBatchRowQuery,
  prepareQuery,
} from '../../shared/db/queries.js';
import { spendingDays } from './vip.schema.js';
import { SPENDING_WINDOW_DAYS } from './vip.tiers.js';

// An interval in hours does not depend on the session's time zone.
const WINDOW_INTERVAL = sql.raw(`interval '${SPENDING_WINDOW_DAYS * 24} hours'`);

const isInWindow = gt(
  spendingDays.dayStart,
  sql`${param('now')}::timestamptz - ${WINDOW_INTERVAL}`,
);

/** Takes parallel arrays. Rows are locked in id order, so concurrent batches cannot deadlock. */
export const addSpending = prepareQuery((db) =>
  db
    .insert(spendingDays)
    .select(
      sql`select id, ${param('dayStart')}::timestamptz, sum(amount)
          from unnest(${param('subscriptionIds')}::uuid[], ${param('amountsMMK')}::bigint[])
            as charge(id, amount)
          group by id order by id`,
    )
    .onConflictDoUpdate({
      target: [spendingDays.subscriptionId, spendingDays.dayStart],
      set: { amountMMK: sql`${spendingDays.amountMMK} + excluded.amount_mmk` },
    }),
);

export const selectWindowTotal = prepareBatchRowQuery('subscriptionId', (db) =>
  db
    .select({
      subscriptionId: spendingDays.subscriptionId,
      spentMMK: sum(spendingDays.amountMMK).mapWith(Number),
    })
    .from(spendingDays)
    .where(and(matchesBatchKey(spendingDays.subscriptionId), isInWindow))
    .groupBy(spendingDays.subscriptionId),
);

/** Newest first. */
export const selectWindowDays = prepareQuery((db) =>
  db
    .select()
    .from(spendingDays)
    .where(and(eq(spendingDays.subscriptionId, param('subscriptionId')), isInWindow))
    .orderBy(desc(spendingDays.dayStart)),
);

export const deleteDaysBeforeWindow = prepareQuery((db) =>
  db.delete(spendingDays).where(not(isInWindow)),
);
