import { HOUR_MS, addMilliseconds } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { consumeQuota } from '../limits/quotas.service.js';
import { runWithVerifiedHolder } from '../otp/holder-verification.service.js';
import { sendOtpBySms } from '../otp/otp.service.js';
import { createSession } from '../sessions/sessions.service.js';
import {
  getActiveSubscription,
  setSubscriptionLanguage,
} from '../subscriptions/subscriptions.service.js';
import { findOrCreateUser, getProfile } from '../users/users.service.js';
import { signInSms } from './auth.texts.js';

const buildSignInTarget = (msisdn) => ({ purpose: 'signIn', recipient: msisdn });

export async function requestSignInCode(context, { msisdn, language, ip }) {
  await consumeQuota(context, {
    key: `otp-ip:${ip}`,
    limit: context.config.OTP_REQUESTS_PER_IP_PER_HOUR,
    resetsAt: addMilliseconds(context.clock.now(), HOUR_MS),
  });
  await getActiveSubscription(context, msisdn);
  return sendOtpBySms(context, buildSignInTarget(msisdn), signInSms[language]);
}

/** Starts a session for a subscription whose holder is already verified. */
export function startSession(context, subscription, language, deviceName) {
  return runTransaction(context, async (context) => {
    await setSubscriptionLanguage(context, subscription.id, language);
    const user = await findOrCreateUser(context, subscription.id);
    const token = await createSession(context, { userId: user.id, subscription, deviceName });
    return { token, user: await getProfile(context, subscription.id) };
  });
}

export function signIn(context, { msisdn, code, language, deviceName }) {
  return runWithVerifiedHolder(context, buildSignInTarget(msisdn), code, (context, subscription) =>
    startSession(context, subscription, language, deviceName),
  );
}
