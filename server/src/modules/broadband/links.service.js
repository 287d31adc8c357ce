import { getStartOfNextDay } from '../../contract/myanmar-time.js';
import { consumeQuota } from '../limits/quotas.service.js';
import { sendOtpBySms, verifyOtp } from '../otp/otp.service.js';
import { getAccount } from './accounts.service.js';
import { broadbandErrors } from './broadband.errors.js';
import * as repository from './broadband.repository.js';
import { linkCodeSms } from './broadband.texts.js';

/** Limits the guessing of account numbers, and the codes that strangers receive from it. */
const MAX_LINK_REQUESTS_PER_DAY = 10;
const CONTACT_HINT_DIGIT_COUNT = 3;

function buildOtpTarget(actor, account) {
  return {
    purpose: `linkBroadband:${account.accountNo}`,
    recipient: account.contactMsisdn,
    requesterId: actor.subscriptionId,
  };
}

/** Sends a code to the account's registered contact number. */
export async function requestLinkCode(context, actor, { accountNo, language }) {
  await consumeQuota(context, {
    key: `broadband-link:${actor.subscriptionId}`,
    limit: MAX_LINK_REQUESTS_PER_DAY,
    resetsAt: getStartOfNextDay(context.clock.now()),
  });
  const account = await getAccount(context, accountNo);
  const { resendAfterSeconds } = await sendOtpBySms(
    context,
    buildOtpTarget(actor, account),
    (code) => linkCodeSms[language]({ code, accountNo, requesterMsisdn: actor.msisdn }),
  );
  const contactLastDigits = account.contactMsisdn.slice(-CONTACT_HINT_DIGIT_COUNT);
  return { accountNo, contactLastDigits, resendAfterSeconds };
}

/** Links an account whose contact is already verified, in place of any earlier link. */
export function saveLink(context, subscriptionId, { accountNo, contactMsisdn }) {
  const link = { subscriptionId, accountNo, verifiedMsisdn: contactMsisdn };
  return repository.upsertLink(context.db, link);
}

/** An unknown account fails like one without a code, so this call reveals no account number. */
export async function linkAccount(context, actor, { accountNo, code }) {
  const account = await repository.selectAccount(context.db, { accountNo });
  await verifyOtp(context, buildOtpTarget(actor, account ?? { accountNo }), code);
  await saveLink(context, actor.subscriptionId, account);
  return account;
}

export function unlinkAccount(context, subscriptionId) {
  return repository.deleteLink(context.db, subscriptionId);
}

/** Concurrent calls share one query. */
export function findLinkedAccount(context, subscriptionId) {
  return repository.selectLinkedAccount(context.db, subscriptionId);
}

export async function getLinkedAccount(context, subscriptionId) {
  const account = await findLinkedAccount(context, subscriptionId);
  if (!account) throw broadbandErrors.BROADBAND_NOT_LINKED();
  return account;
}
