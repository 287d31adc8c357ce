import { OTP_DIGIT_COUNT } from '../../contract/digit-counts.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS, addMilliseconds } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { generateDigits, hashSecret } from '../../shared/secrets.js';
import { assertNotLocked, verifyAttempt } from '../limits/attempts.service.js';
import { consumeQuota, releaseQuota } from '../limits/quotas.service.js';
import { otpErrors } from './otp.errors.js';
import * as repository from './otp.repository.js';

const CODE_VALIDITY_MS = 5 * MINUTE_MS;
const RESEND_AFTER_SECONDS = 60;
const MAX_CODES_PER_HOUR = 5;
const MAX_CODES_PER_REQUESTER_PER_HOUR = 20;
const MAX_WRONG_CODES = 5;
const LOCK_MS = 15 * MINUTE_MS;

/**
 * @typedef {object} OtpTarget A code is valid only for the same three values.
 * @property {string} purpose
 * @property {string} recipient An E.164 number or an email address.
 * @property {string} [requesterId] The signed-in caller's subscription id.
 */

function getChallengeKey(context, { purpose, recipient, requesterId = '' }) {
  return `otp:${hashSecret(context, purpose, `${recipient}\n${requesterId}`)}`;
}

const hashRecipient = (context, recipient) => hashSecret(context, 'otpRecipient', recipient);

function buildAttemptPolicy(key) {
  return {
    key,
    maxAttempts: MAX_WRONG_CODES,
    lockMs: LOCK_MS,
    resetsOnSuccess: true,
    createIncorrectError: otpErrors.OTP_INCORRECT,
    createLockedError: otpErrors.OTP_LOCKED,
  };
}

/**
 * Creates a code and passes it to `deliverCode`. Delivery is direct, since a job payload would store
 * the code. Resolves to `{resendAfterSeconds}`.
 * @param {OtpTarget} target
 */
export async function sendOtp(context, target, deliverCode) {
  const key = getChallengeKey(context, target);
  const now = context.clock.now();
  const code = generateDigits(OTP_DIGIT_COUNT);
  const hourlyQuota = {
    key: `${key}:hour`,
    limit: MAX_CODES_PER_HOUR,
    resetsAt: addMilliseconds(now, HOUR_MS),
  };
  const requesterQuota = {
    ...hourlyQuota,
    key: `otp-requester:${target.requesterId}`,
    limit: MAX_CODES_PER_REQUESTER_PER_HOUR,
  };
  const resendQuota = {
    key: `${key}:resend`,
    limit: 1,
    resetsAt: addMilliseconds(now, RESEND_AFTER_SECONDS * SECOND_MS),
    createError: otpErrors.OTP_RESEND_TOO_SOON,
  };

  await assertNotLocked(context, buildAttemptPolicy(key));
  await runTransaction(context, async (context) => {
    await consumeQuota(context, resendQuota);
    await consumeQuota(context, hourlyQuota);
    if (target.requesterId) await consumeQuota(context, requesterQuota);
    await repository.upsertChallenge(context.db, {
      key,
      recipientHash: hashRecipient(context, target.recipient),
      codeHash: hashSecret(context, key, code),
      expiresAt: addMilliseconds(now, CODE_VALIDITY_MS),
    });
  });

  try {
    await deliverCode(code);
  } catch (error) {
    context.logger.error({ error, purpose: target.purpose }, 'OTP delivery failed');
    await releaseQuota(context, resendQuota);
    throw otpErrors.OTP_DELIVERY_FAILED();
  }
  return { resendAfterSeconds: RESEND_AFTER_SECONDS };
}

/** Sends a code to the number `target.recipient`; `buildText(code)` returns the SMS. */
export function sendOtpBySms(context, target, buildText) {
  return sendOtp(context, target, (code) =>
    context.gateways.sms.sendSms({ to: target.recipient, text: buildText(code) }),
  );
}

/** Consumes the code, or throws. Call it outside a transaction. */
export async function verifyOtp(context, target, code) {
  const key = getChallengeKey(context, target);
  await verifyAttempt(context, buildAttemptPolicy(key), async (context) => {
    const challenge = await repository.selectChallenge(context.db, key);
    if (!challenge || challenge.expiresAt <= context.clock.now()) throw otpErrors.OTP_EXPIRED();

    const isCorrect = challenge.codeHash === hashSecret(context, key, code);
    if (isCorrect) await repository.deleteChallenge(context.db, key);
    return isCorrect;
  });
}

/** Invalidates every unused code that was sent to the subscription's number. */
export function revokeSentCodes(context, { subscription }) {
  const recipientHash = hashRecipient(context, subscription.msisdn);
  return repository.deleteRecipientChallenges(context.db, recipientHash);
}

export function pruneOtpChallenges(context) {
  return repository.deleteExpiredChallenges(context.db, context.clock.now());
}
