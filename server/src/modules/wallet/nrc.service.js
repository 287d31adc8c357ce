import { DAY_MS } from '../../contract/myanmar-time.js';
import { hashSecret } from '../../shared/secrets.js';
import { resetAttempts, verifyAttempt } from '../limits/attempts.service.js';
import { walletErrors } from './wallet.errors.js';

export const NRC_DIGIT_COUNT = 6;

const MAX_WRONG_NRC_DIGITS = 3;

const buildAttemptKey = (counterKey) => `nrc:${counterKey}`;

export function hashNrcDigits(context, subscriptionId, nrcDigits) {
  return hashSecret(context, `nrc:${subscriptionId}`, nrcDigits);
}

/** Resolves to those of `wallets` that have these digits, or counts a failure under `counterKey`. */
export function verifyNrcDigits(context, { counterKey, wallets, nrcDigits }) {
  const policy = {
    key: buildAttemptKey(counterKey),
    maxAttempts: MAX_WRONG_NRC_DIGITS,
    lockMs: DAY_MS,
    createIncorrectError: walletErrors.NRC_INCORRECT,
    createLockedError: walletErrors.NRC_LOCKED,
  };
  const matchingWallets = wallets.filter(
    ({ subscriptionId, nrcHash }) => nrcHash === hashNrcDigits(context, subscriptionId, nrcDigits),
  );
  return verifyAttempt(context, policy, () => matchingWallets.length > 0 && matchingWallets);
}

export function resetNrcAttempts(context, counterKey) {
  return resetAttempts(context, buildAttemptKey(counterKey));
}
