import { generateCode } from '../../shared/secrets.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';
import { referralErrors } from './referrals.errors.js';
import * as repository from './referrals.repository.js';

const REFERRAL_CODE_LENGTH = 7;

/** Resolves to `{code, firstSignInAt}`. The first call is part of the first sign-in. */
export async function findOrCreateCode(context, subscriptionId) {
  const row =
    (await repository.selectCodeBySubscription(context.db, subscriptionId)) ??
    (await repository.insertCode(context.db, {
      subscriptionId,
      code: generateCode(REFERRAL_CODE_LENGTH),
      firstSignInAt: context.clock.now(),
    }));
  // The insert fails if the random code is taken, or if a concurrent call came first.
  return row ?? findOrCreateCode(context, subscriptionId);
}

/** Resolves to the id of the active subscription that has `code`. */
export async function getCodeOwnerId(context, code) {
  const row = await repository.selectCode(context.db, code);
  const subscription = row && (await getSubscription(context, row.subscriptionId));
  if (!subscription || subscription.terminatedAt) throw referralErrors.REFERRAL_CODE_NOT_FOUND();
  return subscription.id;
}
