import { and, eq, isNotNull, isNull, lte, or } from 'drizzle-orm';
import { renewals } from './renewals.schema.js';

const belongsTo = (subscriptionId) => eq(renewals.subscriptionId, subscriptionId);

function isDue({ noticeUntil, chargeUntil }) {
  return and(
    isNull(renewals.skipReason),
    or(
      and(eq(renewals.isNoticeSent, false), lte(renewals.renewsAt, noticeUntil)),
      and(eq(renewals.isNoticeSent, true), lte(renewals.renewsAt, chargeUntil)),
    ),
  );
}

export function selectRenewals(db, subscriptionId) {
  return db.select().from(renewals).where(belongsTo(subscriptionId)).orderBy(renewals.renewsAt);
}

export function selectDueRenewalKeys(db, deadlines) {
  return db
    .select({ id: renewals.id, subscriptionId: renewals.subscriptionId })
    .from(renewals)
    .where(isDue(deadlines));
}

export async function selectDueRenewalForUpdate(db, id, deadlines) {
  const [row] = await db
    .select()
    .from(renewals)
    .where(and(eq(renewals.id, id), isDue(deadlines)))
    .for('update');
  return row;
}

export async function upsertRenewal(db, values) {
  await db
    .insert(renewals)
    .values(values)
    .onConflictDoUpdate({ target: [renewals.subscriptionId, renewals.packKey], set: values });
}

export async function updateRenewal(db, id, values) {
  await db.update(renewals).set(values).where(eq(renewals.id, id));
}

/** Resolves to false if the subscription has no renewal with this id. */
export async function deleteRenewal(db, subscriptionId, id) {
  const { rowCount } = await db
    .delete(renewals)
    .where(and(belongsTo(subscriptionId), eq(renewals.id, id)));
  return rowCount === 1;
}

export async function deleteSubscriptionRenewals(db, subscriptionId) {
  await db.delete(renewals).where(belongsTo(subscriptionId));
}

export async function deleteTransactionRenewal(db, subscriptionId, transactionId) {
  await db
    .delete(renewals)
    .where(and(belongsTo(subscriptionId), eq(renewals.transactionId, transactionId)));
}

export async function deleteSkippedRenewals(db, skippedBefore) {
  await db
    .delete(renewals)
    .where(and(isNotNull(renewals.skipReason), lte(renewals.renewsAt, skippedBefore)));
}
