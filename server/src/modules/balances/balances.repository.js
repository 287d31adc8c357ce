import { and, gt, sql } from 'drizzle-orm';
import {
  matchesBatchKey,
  param,
  prepareBatchQuery,
  prepareBatchRowQuery,
  prepareQuery,
  toParams,
} from '../../shared/db/queries.js';
import { buckets, mainValidities } from './balances.schema.js';

export const selectMainValidity = prepareBatchRowQuery('subscriptionId', (db) =>
  db.select().from(mainValidities).where(matchesBatchKey(mainValidities.subscriptionId)),
);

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

export const selectActiveBuckets = prepareBatchQuery('subscriptionId', (db) =>
  db
    .select()
    .from(buckets)
    .where(and(matchesBatchKey(buckets.subscriptionId), gt(buckets.expiresAt, param('now'))))
    .orderBy(buckets.expiresAt),
);
