import { emitEvent } from '../../shared/modules.js';
import { grantBucket } from '../balances/buckets.service.js';
import { debitMainBalance } from '../balances/main-balance.service.js';
import { debitWallet } from '../wallet/wallet-debit.service.js';

const PACK_SALES = { systemAccount: 'packSales' };

/**
 * @typedef {object} Sale One Seinpan pack for one Seinpan number.
 * @property {import('../payments/payments.service.js').Payment} payment
 * @property {{id: string, msisdn: string}} subscription
 * @property {object} pack Its `priceMMK` is the amount charged.
 * @property {boolean} [autoRenew]
 * @property {'offer' | 'renewal' | null} [subtype]
 */

/** A `pack.purchased` listener may return `{payerDetails}` for the receipt. */
async function deliverPack(
  context,
  { payment, subscription, pack, autoRenew = false, subtype = null },
) {
  const transactionId = payment.id;
  const subscriptionId = subscription.id;
  const { expiresAt } = await grantBucket(context, { subscriptionId, transactionId }, pack);
  const results = await emitEvent(context, 'pack.purchased', {
    transactionId,
    payerSubscriptionId: payment.creatorId,
    subscription,
    pack,
    expiresAt,
    autoRenew,
  });
  return {
    kind: 'pack',
    subtype,
    amountMMK: pack.priceMMK,
    msisdn: subscription.msisdn,
    subscriptionId,
    details: { pack, packExpiresAt: expiresAt },
    payerDetails: Object.assign({}, ...results.map((result) => result?.payerDetails)),
  };
}

/**
 * Charges the number's main balance, grants the pack and returns the transaction draft.
 * @param {Sale} sale
 */
export async function sellFromMainBalance(context, sale) {
  const { payment, subscription, pack } = sale;
  const { fromBalanceMMK } = await debitMainBalance(context, {
    transactionId: payment.id,
    subscriptionId: subscription.id,
    to: PACK_SALES,
    amountMMK: pack.priceMMK,
  });
  return {
    ...(await deliverPack(context, sale)),
    paymentSource: 'main',
    mainChangeMMK: -pack.priceMMK,
    mainBalanceMMK: fromBalanceMMK,
  };
}

/**
 * Charges the payer's wallet, grants the pack and returns the transaction draft.
 * @param {Sale} sale
 */
export async function sellFromWallet(context, wallet, sale) {
  const { fromBalanceMMK } = await debitWallet(context, wallet, {
    transactionId: sale.payment.id,
    to: PACK_SALES,
    amountMMK: sale.pack.priceMMK,
  });
  const draft = await deliverPack(context, sale);
  const payerDetails = { ...draft.payerDetails, walletBalanceMMK: fromBalanceMMK };
  return { ...draft, paymentSource: 'wallet', payerDetails };
}
