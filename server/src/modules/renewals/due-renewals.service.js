import { buildScreenLink } from '../../contract/links.js';
import { addMilliseconds, HOUR_MS } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { enqueueJob } from '../../shared/jobs/queue.js';
import { getMainValidity } from '../balances/main-balance.service.js';
import { addInboxEntryWithSms } from '../inbox/inbox.service.js';
import { lockAccounts } from '../ledger/ledger.service.js';
import { findPack } from '../packs/catalog.service.js';
import { buildCustomPack } from '../packs/custom-packs.service.js';
import { sellFromMainBalance } from '../packs/sales.service.js';
import { buildInternalPayment, executePayment } from '../payments/payments.service.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';
import * as repository from './renewals.repository.js';
import { buildNoticeTexts, buildRenewedTexts, buildSkippedTexts } from './renewals.texts.js';

export const NOTICE_PERIOD_MS = 24 * HOUR_MS;

/** A notice that a stopped worker sends late postpones the charge to this long after it. */
const MIN_NOTICE_PERIOD_MS = 23 * HOUR_MS;
const CONTENT_FIELDS = ['dataMB', 'voiceMin', 'sms', 'validityDays'];

function getDeadlines(context) {
  const now = context.clock.now();
  return { noticeUntil: addMilliseconds(now, NOTICE_PERIOD_MS), chargeUntil: now };
}

async function notifySubscriber(context, { subscriptionId, transactionId }, stage, texts) {
  await addInboxEntryWithSms(context, {
    subscriptionId,
    type: 'renewal',
    uniqueKey: `${transactionId}:${stage}`,
    link: buildScreenLink('Renewals'),
    ...texts,
  });
}

async function sendNotice(context, renewal) {
  const earliestChargeTime = addMilliseconds(context.clock.now(), MIN_NOTICE_PERIOD_MS);
  const renewsAt = new Date(Math.max(renewal.renewsAt, earliestChargeTime));
  await repository.updateRenewal(context.db, renewal.id, { isNoticeSent: true, renewsAt });
  await notifySubscriber(context, renewal, 'notice', buildNoticeTexts(renewal.pack));
}

function findSkipReason(agreedPack, currentPack, { mainMMK, isExpired }) {
  if (currentPack?.operator !== agreedPack.operator) return 'packWithdrawn';
  if (CONTENT_FIELDS.some((field) => currentPack[field] < agreedPack[field])) return 'packReduced';
  if (currentPack.priceMMK > agreedPack.priceMMK) return 'priceRisen';
  if (isExpired) return 'balanceExpired';
  return mainMMK < currentPack.priceMMK ? 'insufficientFunds' : undefined;
}

async function skipRenewal(context, renewal, skipReason) {
  await repository.updateRenewal(context.db, renewal.id, { skipReason });
  await notifySubscriber(context, renewal, 'skipped', buildSkippedTexts(renewal.pack, skipReason));
}

async function chargeRenewal(context, renewal, pack) {
  const subscription = await getSubscription(context, renewal.subscriptionId);
  const payment = buildInternalPayment(subscription.id, `renewal:${renewal.transactionId}`);
  const sale = { payment, subscription, pack, subtype: 'renewal', autoRenew: true };
  await executePayment(context, payment, {
    perform: (context) => sellFromMainBalance(context, sale),
  });
  await notifySubscriber(context, renewal, 'renewed', buildRenewedTexts(pack));
}

async function chargeOrSkipRenewal(context, renewal, mainMMK) {
  const { pack: agreedPack, subscriptionId } = renewal;
  const pack = agreedPack.id ? await findPack(context, agreedPack.id) : buildCustomPack(agreedPack);
  const { isExpired } = await getMainValidity(context, subscriptionId);
  const skipReason = findSkipReason(agreedPack, pack, { mainMMK, isExpired });
  if (skipReason) await skipRenewal(context, renewal, skipReason);
  else await chargeRenewal(context, renewal, pack);
}

/** Sends the notice or makes the charge that is due. A repeated or concurrent call does nothing. */
export function processRenewal(context, { id, subscriptionId }) {
  return runTransaction(context, async (context) => {
    // A purchase also locks the account before the renewal; the same order prevents deadlocks.
    const mainMMK = (await lockAccounts(context, [subscriptionId])).get(subscriptionId);
    const renewal = await repository.selectDueRenewalForUpdate(
      context.db,
      id,
      getDeadlines(context),
    );
    if (!renewal) return;

    if (renewal.isNoticeSent) await chargeOrSkipRenewal(context, renewal, mainMMK);
    else await sendNotice(context, renewal);
  });
}

/** Enqueues one job for each due renewal, so that a failing one delays no other. */
export async function enqueueDueRenewals(context) {
  for (const key of await repository.selectDueRenewalKeys(context.db, getDeadlines(context))) {
    await enqueueJob(context, 'processRenewal', key, { jobKey: `processRenewal:${key.id}` });
  }
}
