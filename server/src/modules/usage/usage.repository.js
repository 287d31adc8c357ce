import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { matchesBatchKey, param, prepareQuery } from '../../shared/db/queries.js';
import { insertRowSet } from '../../shared/db/row-sets.js';
import { balanceProtections, usageDays, usageRecords } from './usage.schema.js';

export const selectUsageDays = prepareQuery((db) =>
  db
    .select()
    .from(usageDays)
    .where(
      and(
        eq(usageDays.subscriptionId, param('subscriptionId')),
        gte(usageDays.date, param('firstDate')),
      ),
    ),
);

/** Adds each of `rows` to the stored totals of its day. No two rows have the same key. */
export function incrementUsageDays(db, rows) {
  const conflictClause = sql`
    on conflict (subscription_id, date) do update set
      data_mb = ${usageDays.dataMB} + excluded.data_mb,
      voice_min = ${usageDays.voiceMin} + excluded.voice_min,
      sms = ${usageDays.sms} + excluded.sms,
      charged_mmk = ${usageDays.chargedMMK} + excluded.charged_mmk`;
  return insertRowSet(db, usageDays, rows, conflictClause);
}

export async function deleteUsageDaysBefore(db, date) {
  await db.delete(usageDays).where(lt(usageDays.date, date));
}

/** Not prepared: a plan cached while the table was empty would scan all of it. */
export function selectUsageRecords(db, ids) {
  return db
    .select()
    .from(usageRecords)
    .where(sql`${usageRecords.id} = any(${sql.param(ids)})`);
}

export const insertUsageRecords = (db, rows) => insertRowSet(db, usageRecords, rows);

export async function deleteUsageRecordsBefore(db, time) {
  await db.delete(usageRecords).where(lt(usageRecords.occurredAt, time));
}

export const selectProtections = prepareQuery((db) =>
  db.select().from(balanceProtections).where(matchesBatchKey(balanceProtections.subscriptionId)),
);

export async function insertProtection(db, subscriptionId) {
  await db.insert(balanceProtections).values({ subscriptionId }).onConflictDoNothing();
}

export async function deleteProtection(db, subscriptionId) {
  await db.delete(balanceProtections).where(eq(balanceProtections.subscriptionId, subscriptionId));
}
