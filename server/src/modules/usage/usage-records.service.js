import { addDays } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { EXPIRED_BUCKET_RETENTION_DAYS } from '../balances/buckets.service.js';
import { parseMsisdn } from '../operators/operators.service.js';
import { findActiveSubscription } from '../subscriptions/subscriptions.service.js';
import { sendDataAlerts } from './data-alerts.service.js';
import { lockRatingAccounts, saveDrainedBuckets } from './rating-accounts.service.js';
import { listBlockedServices, rateRecord } from './rating.js';
import { postUsageCharges } from './usage-charges.service.js';
import { addToUsageDays } from './usage-days.service.js';
import * as repository from './usage.repository.js';

/** An older record can be neither matched to its buckets nor recognized as a repeat. */
const MAX_AGE_DAYS = EXPIRED_BUCKET_RETENTION_DAYS;
const MAX_FUTURE_DAYS = 1;
const STORED_MSISDN_FORMAT = /^\+959\d{7,9}$/;

/** Parsing is the costliest step per record, and a number in the stored format needs none. */
const normalizeMsisdn = (text) => (STORED_MSISDN_FORMAT.test(text) ? text : parseMsisdn(text));

const getRecordKey = ({ subscriptionId, id }) => `${subscriptionId} ${id}`;

/** Resolves to a Map of each record's msisdn, as sent, to its active subscription or undefined. */
async function findSubscriptions(context, records) {
  const sentMsisdns = [...new Set(records.map((record) => record.msisdn))];
  const subscriptions = await Promise.all(
    sentMsisdns
      .map(normalizeMsisdn)
      .map((msisdn) => msisdn && findActiveSubscription(context, msisdn)),
  );
  return new Map(sentMsisdns.map((msisdn, index) => [msisdn, subscriptions[index]]));
}

function findRejectionReason({ msisdn, occurredAt }, subscription, now) {
  if (!subscription) return `msisdn ${msisdn} has no active subscription`;

  const describeTime = (problem) => `occurredAt ${occurredAt.toISOString()} ${problem}`;
  if (occurredAt < subscription.activatedAt)
    return describeTime("precedes the subscription's activatedAt");
  if (occurredAt < addDays(now, -MAX_AGE_DAYS))
    return describeTime(`is more than ${MAX_AGE_DAYS} days ago`);
  if (occurredAt > addDays(now, MAX_FUTURE_DAYS))
    return describeTime(`is more than ${MAX_FUTURE_DAYS} day ahead`);
  return undefined;
}

/** Adds `reason` to each record that cannot be rated, and `subscriptionId` to each other one. */
async function resolveRecords(context, records) {
  const subscriptionByMsisdn = await findSubscriptions(context, records);
  const now = context.clock.now();
  return records.map((record) => {
    const subscription = subscriptionByMsisdn.get(record.msisdn);
    const reason = findRejectionReason(record, subscription, now);
    if (reason) return { ...record, reason };
    return { ...record, subscriptionId: subscription.id, msisdn: subscription.msisdn };
  });
}

/** Resolves to a Map of record key to the `{chargedMMK, unpaid}` of an earlier batch. */
async function findStoredRatings(context, records) {
  const ids = records.map((record) => record.id);
  const rows = await repository.selectUsageRecords(context.db, ids);
  return new Map(
    rows.map((row) => {
      const unpaid = { dataMB: row.unpaidDataMB, voiceMin: row.unpaidVoiceMin, sms: row.unpaidSms };
      return [getRecordKey(row), { chargedMMK: row.chargedMMK, unpaid }];
    }),
  );
}

function storeRatings(context, ratedRecords) {
  const rows = ratedRecords.map(({ id, subscriptionId, occurredAt, chargedMMK, unpaid }) => ({
    id,
    subscriptionId,
    occurredAt,
    chargedMMK,
    unpaidDataMB: unpaid.dataMB,
    unpaidVoiceMin: unpaid.voiceMin,
    unpaidSms: unpaid.sms,
  }));
  return repository.insertUsageRecords(context.db, rows);
}

/** Rates `records`, which are in time order, and resolves to a Map of each record to its result. */
async function rateRecords(context, records) {
  const now = context.clock.now();
  const subscriptionIds = [...new Set(records.map((record) => record.subscriptionId))];
  const earliestTime = new Date(Math.min(now, records[0]?.occurredAt ?? now));
  const accountById = await lockRatingAccounts(context, subscriptionIds, earliestTime);
  const ratingByKey = await findStoredRatings(context, records);

  const ratedRecords = [];
  const newRecords = new Set();
  for (const record of records) {
    if (ratingByKey.has(getRecordKey(record))) continue;
    const account = accountById.get(record.subscriptionId);
    const rating = rateRecord(account, record);
    ratingByKey.set(getRecordKey(record), rating);
    newRecords.add(record);
    ratedRecords.push({ ...record, ...rating, mainBalanceMMK: account.mainMMK });
  }

  const accounts = [...accountById.values()];
  await storeRatings(context, ratedRecords);
  await saveDrainedBuckets(context, accounts);
  await addToUsageDays(context, ratedRecords);
  await postUsageCharges(context, ratedRecords);
  await sendDataAlerts(context, accounts);

  function buildResult(record) {
    const { chargedMMK, unpaid } = ratingByKey.get(getRecordKey(record));
    const status = newRecords.has(record) ? 'rated' : 'duplicate';
    const blockedServices = listBlockedServices(accountById.get(record.subscriptionId), now);
    return { id: record.id, status, chargedMMK, unpaid, blockedServices };
  }
  return new Map(records.map((record) => [record, buildResult(record)]));
}

/**
 * Rates a batch in one transaction, with set-based reads and writes. Resolves to one result per
 * record, in the order given.
 * @param {{id: string, msisdn: string, occurredAt: Date, dataMB: number, voiceMin: number, sms: number}[]} records
 */
export async function ingestUsageRecords(context, records) {
  const resolvedRecords = await resolveRecords(context, records);
  const acceptedRecords = resolvedRecords
    .filter((record) => !record.reason)
    .sort((left, right) => left.occurredAt - right.occurredAt);
  const resultByRecord = await runTransaction(context, (context) =>
    rateRecords(context, acceptedRecords),
  );
  return resolvedRecords.map(
    (record) =>
      resultByRecord.get(record) ?? { id: record.id, status: 'rejected', reason: record.reason },
  );
}

export function pruneUsageRecords(context) {
  const cutoffTime = addDays(context.clock.now(), -MAX_AGE_DAYS);
  return repository.deleteUsageRecordsBefore(context.db, cutoffTime);
}
