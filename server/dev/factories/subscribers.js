import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/contract/myanmar-time.js';
import { startSession } from '../../src/modules/auth/auth.service.js';
import { purchasePack } from '../../src/modules/packs/purchase.service.js';
import { buildInternalPayment } from '../../src/modules/payments/payments.service.js';
import { findSubscriberActor } from '../../src/modules/sessions/sessions.service.js';
import {
  findActiveSubscription,
  getActiveSubscription,
  provisionSubscription,
} from '../../src/modules/subscriptions/subscriptions.service.js';
import { topUpByVoucher } from '../../src/modules/topups/topups.service.js';
import { updateProfile } from '../../src/modules/users/users.service.js';
import { TOPUP_RANGE_MMK } from '../../src/modules/vouchers/vouchers.dto.js';
import { createVoucherBatch } from '../../src/modules/vouchers/vouchers.service.js';
import { generateDigits } from '../../src/shared/secrets.js';

export const DEVICE_NAME = 'Galaxy A05';

export const buildPayment = (actor) => buildInternalPayment(actor.subscriptionId, randomUUID());

async function findUnusedMsisdn(context) {
  const msisdn = `+959651${generateDigits(6)}`;
  return (await findActiveSubscription(context, msisdn)) ? findUnusedMsisdn(context) : msisdn;
}

export async function createVoucherPin(context, valueMMK) {
  const [{ voucherPin }] = await createVoucherBatch(context, { valueMMK, voucherCount: 1 });
  return voucherPin;
}

/** Tops up the actor's own number with as many cards as `amountMMK` takes. */
export async function topUp(context, actor, amountMMK) {
  for (let remainingMMK = amountMMK; remainingMMK > 0; remainingMMK -= TOPUP_RANGE_MMK.max) {
    const voucherPin = await createVoucherPin(context, Math.min(remainingMMK, TOPUP_RANGE_MMK.max));
    await topUpByVoucher(context, buildPayment(actor), { msisdn: actor.msisdn, voucherPin });
  }
}

/** Buys a catalog pack from the actor's main balance. */
export function buyPack(context, actor, pack) {
  const order = { packId: pack.id, paymentSource: 'main', expectedPriceMMK: pack.priceMMK };
  return purchasePack(context, actor, buildPayment(actor), order);
}

/** Provisions a number and signs it in. Resolves to its actor, with the session's `token`. */
export async function createSubscriber(context, options = {}) {
  const { name, mainMMK = 0, activeDays = 365, language = 'en' } = options;
  const msisdn = options.msisdn || (await findUnusedMsisdn(context));
  const activatedAt = addDays(context.clock.now(), -activeDays);
  const subscription = await provisionSubscription(context, { msisdn, activatedAt });
  const { token } = await startSession(context, subscription, language, DEVICE_NAME);
  const actor = { ...(await findSubscriberActor(context, token)), token };
  await updateProfile(context, actor, { name });
  await topUp(context, actor, mainMMK);
  return actor;
}

/** Signs the actor's number in on another device. Resolves to that session's actor, with `token`. */
export async function signInDevice(context, { msisdn }, deviceName) {
  const subscription = await getActiveSubscription(context, msisdn);
  const { token } = await startSession(context, subscription, subscription.language, deviceName);
  return { ...(await findSubscriberActor(context, token)), token };
}
