import { and, eq, gt, lt, sql } from 'drizzle-orm';
import {
  matchesBatchKey,
  param,
  prepareBatchQuery,
  prepareBatchRowQuery,
  prepareQuery,
  toParams,
} from '../../shared/db/queries.js';
import { toRowSet } from '../../shared/db/row-sets.js';
import { buckets, mainValidities } from './balances.schema.js';

const buildValidityQuery = (db) =>
  db.select().from(mainValidities).where(matchesBatchKey(mainValidities.subscriptionId));

export const selectMainValidity = prepareBatchRowQuery('subscriptionId', buildValidityQuery);

export const selectMainValidities = prepareQuery(buildValidityQuery);

export const upsertMainValidity = prepareQuery((db) =>
  db
    .insert(mainValidities)
    .values(toParams('subscriptionId', 'expiresAt'))
    .onConflictDoUpdate({
      target: mainValidities.subscriptionId,
      set: { expiresAt: sql`excluded.expires_at` },
    }),
);

export const insertBucket = prepareQuery((db) =>
  db.insert(buckets).values({
    ...toParams('subscriptionId', 'transactionId', 'name', 'nameMy', 'startsAt', 'expiresAt'),
    ...toParams('dataMB', 'voiceMin', 'sms'),
    initialDataMB: param('dataMB'),
    initialVoiceMin: param('voiceMin'),
    initialSms: param('sms'),
  }),
);

const buildUnexpiredBucketQuery = (db) =>
  db
    .select()
    .from(buckets)
    .where(and(matchesBatchKey(buckets.subscriptionId), gt(buckets.expiresAt, param('now'))))
    .orderBy(buckets.expiresAt);

export const selectActiveBuckets = prepareBatchQuery('subscriptionId', buildUnexpiredBucketQuery);

export const selectUnexpiredBuckets = prepareQuery(buildUnexpiredBucketQuery);

/** Each of `rows` is `{id, dataMB, voiceMin, sms}`. */
export async function updateRemainingAmounts(db, rows) {
  const { source } = toRowSet(buckets, rows, 'changed');
  await db.execute(sql`
    update ${buckets}
    set data_mb = changed.data_mb, voice_min = changed.voice_min, sms = changed.sms
    from ${source} where ${buckets.id} = changed.id`);
}

export async function deleteTransactionBuckets(db, subscriptionId, transactionId) {
  await db
    .delete(buckets)
    .where(
      and(eq(buckets.subscriptionId, subscriptionId), eq(buckets.transactionId, transactionId)),
    );
}

export async function deleteBucketsExpiredBefore(db, time) {
  await db.delete(buckets).where(lt(buckets.expiresAt, time));
}

function selectExpiringPage(db, table, keyColumn, { startTime, endTime, afterKey, limit }) {
  const expiresInRange = and(gt(table.expiresAt, startTime), lt(table.expiresAt, endTime));
  return db
    .select()
    .from(table)
    .where(and(expiresInRange, afterKey && gt(keyColumn, afterKey)))
    .orderBy(keyColumn)
    .limit(limit);
}

export const selectExpiringBuckets = (db, page) =>
  selectExpiringPage(db, buckets, buckets.id, page);

export const selectExpiringValidities = (db, page) =>
  selectExpiringPage(db, mainValidities, mainValidities.subscriptionId, page);
