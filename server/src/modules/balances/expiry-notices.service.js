import { buildScreenLink } from '../../contract/links.js';
import { addDays, getStartOfNextDay } from '../../contract/myanmar-time.js';
import { addInboxEntryWithSms } from '../inbox/inbox.service.js';
import { getAccountBalance } from '../ledger/ledger.service.js';
import * as repository from './balances.repository.js';
import { buildMainExpiryText, buildPackExpiryText } from './balances.texts.js';

const PACK_NOTICE_DAYS = 1;
const MAIN_NOTICE_DAYS = 7;
const MAX_DAYS_WITHOUT_NOTICE = 3;
const PAGE_ROW_COUNT = 1000;

/** Yields each row that expires between now and the end of the day `dayCount` days ahead. */
async function* iterateExpiringRows(context, selectPage, keyField, dayCount) {
  const startTime = context.clock.now();
  const endTime = addDays(getStartOfNextDay(startTime), dayCount);
  let rows = [];
  do {
    const afterKey = rows.at(-1)?.[keyField];
    rows = await selectPage(context.db, { startTime, endTime, afterKey, limit: PAGE_ROW_COUNT });
    yield* rows;
  } while (rows.length === PAGE_ROW_COUNT);
}

async function sendPackNotice(context, bucket) {
  const isEmpty = bucket.dataMB + bucket.voiceMin + bucket.sms === 0;
  const isShortLived = bucket.expiresAt <= addDays(bucket.startsAt, MAX_DAYS_WITHOUT_NOTICE);
  if (isEmpty || isShortLived) return;

  await addInboxEntryWithSms(context, {
    subscriptionId: bucket.subscriptionId,
    type: 'packExpiry',
    uniqueKey: bucket.id,
    link: buildScreenLink('Packs'),
    ...buildPackExpiryText(bucket),
  });
}

async function sendMainNotice(context, { subscriptionId, expiresAt }) {
  const mainMMK = await getAccountBalance(context, subscriptionId);
  if (mainMMK === 0) return;

  await addInboxEntryWithSms(context, {
    subscriptionId,
    type: 'balanceExpiry',
    uniqueKey: expiresAt.toISOString(),
    link: buildScreenLink('TopUp'),
    ...buildMainExpiryText({ mainMMK, expiresAt }),
  });
}

/** Warns once about each pack and main balance that is about to expire with something left. */
export async function sendExpiryNotices(context) {
  const { selectExpiringBuckets, selectExpiringValidities } = repository;
  const buckets = iterateExpiringRows(context, selectExpiringBuckets, 'id', PACK_NOTICE_DAYS);
  for await (const bucket of buckets) await sendPackNotice(context, bucket);

  const validities = iterateExpiringRows(
    context,
    selectExpiringValidities,
    'subscriptionId',
    MAIN_NOTICE_DAYS,
  );
  for await (const validity of validities) await sendMainNotice(context, validity);
}
