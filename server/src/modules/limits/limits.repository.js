import { and, eq, gt, lte, or, sql } from 'drizzle-orm';
import {
  matchesBatchKey,
  param,
  prepareBatchRowQuery,
  prepareQuery,
  prepareRowQuery,
  toParams,
} from '../../shared/db/queries.js';
import { attemptCounters, quotas } from './limits.schema.js';

/** Creates the counter if absent. The no-op update takes the row lock and returns the row. */
export const lockAttemptCounter = prepareRowQuery((db) =>
  db
    .insert(attemptCounters)
    .values(toParams('key'))
    .onConflictDoUpdate({
      target: attemptCounters.key,
      set: { failureCount: attemptCounters.failureCount },
    })
    .returning(),
);

export const selectAttemptCounter = prepareBatchRowQuery('key', (db) =>
  db.select().from(attemptCounters).where(matchesBatchKey(attemptCounters.key)),
);

export async function updateAttemptCounter(db, key, values) {
  await db.update(attemptCounters).set(values).where(eq(attemptCounters.key, key));
}

const hasQuotaReset = lte(quotas.resetsAt, param('now'));
const nextUsedAmount = sql`excluded.used_amount + case when ${hasQuotaReset} then 0 else ${quotas.usedAmount} end`;

/** Resolves to undefined, and changes nothing, if the sum would exceed `limit`. */
export const addQuotaUsage = prepareRowQuery((db) =>
  db
    .insert(quotas)
    .values(toParams('key', 'usedAmount', 'resetsAt'))
    .onConflictDoUpdate({
      target: quotas.key,
      set: {
        usedAmount: nextUsedAmount,
        resetsAt: sql`case when ${hasQuotaReset} then excluded.resets_at else ${quotas.resetsAt} end`,
      },
      setWhere: sql`${nextUsedAmount} <= ${param('limit')}`,
    })
    .returning(),
);

export const subtractQuotaUsage = prepareQuery((db) =>
  db
    .update(quotas)
    .set({ usedAmount: sql`greatest(0, ${quotas.usedAmount} - ${param('amount')})` })
    .where(and(eq(quotas.key, param('key')), eq(quotas.resetsAt, param('resetsAt')))),
);

export const selectCurrentQuota = prepareBatchRowQuery('key', (db) =>
  db
    .select()
    .from(quotas)
    .where(and(matchesBatchKey(quotas.key), gt(quotas.resetsAt, param('now')))),
);

export async function deleteExpiredLimits(db, now) {
  await db.delete(quotas).where(lte(quotas.resetsAt, now));
  await db
    .delete(attemptCounters)
    .where(or(lte(attemptCounters.expiresAt, now), eq(attemptCounters.failureCount, 0)));
}
