import { getManagedSubscription } from '../linked-accounts/access.service.js';
import { getOperator, ON_NET_OPERATOR } from '../operators/operators.service.js';
import { assertExpectedPrice, executePayment } from '../payments/payments.service.js';
import { startRecharge } from '../recharges/recharges.service.js';
import { queueSubscriberSms } from '../sms/sms.service.js';
import { getActiveSubscription } from '../subscriptions/subscriptions.service.js';
import { authorizeWalletDebit } from '../wallet/wallet-debit.service.js';
import { getPack } from './catalog.service.js';
import { buildCustomPack } from './custom-packs.service.js';
import { redeemOffer } from './offers.service.js';
import { packErrors } from './packs.errors.js';
import { buildGiftSms, buildLinkedPurchaseSms } from './packs.texts.js';
import { sellFromMainBalance, sellFromWallet } from './sales.service.js';

function assertOrderAllowed(actor, { msisdn, offerId, paymentSource, autoRenew }) {
  const isOwnNumber = msisdn === actor.msisdn;
  if (offerId && !isOwnNumber) throw packErrors.OFFER_OWN_NUMBER_ONLY();

  const canRenew = isOwnNumber && paymentSource === 'main' && !offerId;
  if (autoRenew && !canRenew) throw packErrors.RENEWAL_NOT_ALLOWED();
}

function selectPack(context, { actor, payment, order }, operator) {
  const { packId, offerId, customPack } = order;
  if (packId) return getPack(context, packId, operator);
  if (operator !== ON_NET_OPERATOR) throw packErrors.SEINPAN_ONLY({ operator });
  if (customPack) return buildCustomPack(customPack);

  const { subscriptionId } = actor;
  return redeemOffer(context, { subscriptionId, offerId, transactionId: payment.id });
}

async function resolvePack(context, purchase, operator) {
  const pack = await selectPack(context, purchase, operator);
  assertExpectedPrice(pack.priceMMK, purchase.order.expectedPriceMMK);
  return pack;
}

function buildSale({ payment, order }, subscription, pack) {
  const subtype = order.offerId ? 'offer' : null;
  return { payment, subscription, pack, subtype, autoRenew: order.autoRenew };
}

async function notifyHolder(context, actor, { subscription, pack }, buildSms) {
  if (subscription.id === actor.subscriptionId) return;
  await queueSubscriberSms(context, subscription.id, buildSms({ pack, payerMsisdn: actor.msisdn }));
}

async function buyWithMainBalance(context, purchase) {
  const { actor, order } = purchase;
  const subscription = await getManagedSubscription(context, actor, order.msisdn);
  const pack = await resolvePack(context, purchase, ON_NET_OPERATOR);
  const sale = buildSale(purchase, subscription, pack);
  await notifyHolder(context, actor, sale, buildLinkedPurchaseSms);
  return sellFromMainBalance(context, sale);
}

async function buyWithWallet(context, purchase, wallet) {
  const { actor, payment, order } = purchase;
  const operator = getOperator(context, order.msisdn);
  const pack = await resolvePack(context, purchase, operator);
  if (operator === ON_NET_OPERATOR) {
    const sale = buildSale(purchase, await getActiveSubscription(context, order.msisdn), pack);
    await notifyHolder(context, actor, sale, buildGiftSms);
    return sellFromWallet(context, wallet, sale);
  }

  const draft = await startRecharge(context, wallet, {
    transactionId: payment.id,
    msisdn: order.msisdn,
    operator,
    amountMMK: pack.priceMMK,
    packId: pack.id,
  });
  return { ...draft, kind: 'pack', details: { ...draft.details, pack } };
}

/** Buys a pack for `body.msisdn` (default: the actor's own). Another operator's pack is pending. */
export function purchasePack(context, actor, payment, body) {
  const order = { msisdn: actor.msisdn, ...body };
  assertOrderAllowed(actor, order);

  const purchase = { actor, payment, order };
  if (order.paymentSource === 'main') {
    return executePayment(context, payment, {
      perform: (context) => buyWithMainBalance(context, purchase),
    });
  }
  return executePayment(context, payment, {
    authorize: (context) => authorizeWalletDebit(context, actor, order.walletPin),
    perform: (context, wallet) => buyWithWallet(context, purchase, wallet),
  });
}
