import { runTransaction } from '../../shared/db/database.js';
import {
  getActiveSubscription,
  lockActiveSubscription,
} from '../subscriptions/subscriptions.service.js';
import { otpErrors } from './otp.errors.js';
import { verifyOtp } from './otp.service.js';

const hasSameSim = (left, right) =>
  left.id === right.id && left.simSwappedAt?.getTime() === right.simSwappedAt?.getTime();

/**
 * Consumes the code that the Seinpan number `target.recipient` received, then calls
 * `operation(context, subscription)` in a transaction that holds the subscription's lock. A SIM swap
 * that commits between those two steps invalidates the code.
 */
export async function runWithVerifiedHolder(context, target, code, operation) {
  const verifiedSubscription = await getActiveSubscription(context, target.recipient);
  await verifyOtp(context, target, code);
  return runTransaction(context, async (context) => {
    const subscription = await lockActiveSubscription(context, target.recipient);
    if (!hasSameSim(subscription, verifiedSubscription)) throw otpErrors.OTP_EXPIRED();
    return operation(context, subscription);
  });
}
