import { findOrCreateCode } from '../../src/modules/referrals/referral-codes.service.js';
import { enterReferralCode } from '../../src/modules/referrals/referrals.service.js';
import { recordSpending } from '../../src/modules/vip/spending.service.js';
import { createSubscriber } from './subscribers.js';

/** Counts `amountMMK` toward the VIP tier and the referral, without a payment. */
export function addSpending(context, { subscriptionId }, amountMMK) {
  return recordSpending(context, [{ subscriptionId, amountMMK }]);
}

/** Creates a subscriber who has entered the code of `referrer`, and resolves to its actor. */
export async function createReferee(context, referrer) {
  const { code } = await findOrCreateCode(context, referrer.subscriptionId);
  const referee = await createSubscriber(context, { activeDays: 0 });
  await enterReferralCode(context, referee.subscriptionId, code);
  return referee;
}
