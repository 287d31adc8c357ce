import { emitEvent } from '../../shared/modules.js';
import { creditMainBalance } from '../balances/main-balance.service.js';
import { getAccountBalance } from '../ledger/ledger.service.js';
import { getOperator, isOnNet } from '../operators/operators.service.js';
import { executePayment } from '../payments/payments.service.js';
import { startRecharge } from '../recharges/recharges.service.js';
import { queueSubscriberSms } from '../sms/sms.service.js';
import { getActiveSubscription, getSubscription } from '../subscriptions/subscriptions.service.js';
import { redeemVoucher, verifyVoucherPin } from '../vouchers/vouchers.service.js';
import { authorizeWalletDebit, toWalletParty } from '../wallet/wallet-debit.service.js';
import { buildTopupReceivedSms } from './topups.texts.js';

const VOUCHER_SALES = { systemAccount: 'voucherSales' };
const RECEIPT_PIN_DIGIT_COUNT = 4;

/**
 * Credits a top-up and returns its draft. A `topup.credited` listener may debit the new balance and
 * return `{holderDetails}` for the receipt.
 */
async function creditTopup(context, payment, { subscription, from, amountMMK }) {
  const transactionId = payment.id;
  const subscriptionId = subscription.id;
  await creditMainBalance(context, { transactionId, subscriptionId, from, amountMMK });
  const results = await emitEvent(context, 'topup.credited', {
    transactionId,
    subscription,
    amountMMK,
  });
  if (payment.creatorId !== subscriptionId) {
    const payer = await getSubscription(context, payment.creatorId);
    await queueSubscriberSms(
      context,
      subscriptionId,
      buildTopupReceivedSms(payer.msisdn, amountMMK),
    );
  }
  return {
    kind: 'topup',
    amountMMK,
    msisdn: subscription.msisdn,
    subscriptionId,
    mainChangeMMK: amountMMK,
    mainBalanceMMK: await getAccountBalance(context, subscriptionId),
    holderDetails: Object.assign({}, ...results.map((result) => result?.holderDetails)),
  };
}

/** `payment.creatorId` is the subscription whose wrong PINs are counted. */
export function topUpByVoucher(context, payment, { msisdn, voucherPin }) {
  return executePayment(context, payment, {
    authorize: (context) => verifyVoucherPin(context, payment.creatorId, voucherPin),
    async perform(context, voucher) {
      const subscription = await getActiveSubscription(context, msisdn);
      await redeemVoucher(context, voucher, payment.id);
      const draft = await creditTopup(context, payment, {
        subscription,
        from: VOUCHER_SALES,
        amountMMK: voucher.valueMMK,
      });
      const voucherLastDigits = voucherPin.slice(-RECEIPT_PIN_DIGIT_COUNT);
      return { ...draft, paymentSource: 'voucher', payerDetails: { voucherLastDigits } };
    },
  });
}

async function topUpOnNet(context, payment, wallet, { msisdn, amountMMK }) {
  const subscription = await getActiveSubscription(context, msisdn);
  const from = toWalletParty(wallet);
  const draft = await creditTopup(context, payment, { subscription, from, amountMMK });
  const walletBalanceMMK = await getAccountBalance(context, wallet.id);
  return { ...draft, paymentSource: 'wallet', payerDetails: { walletBalanceMMK } };
}

async function topUpOffNet(context, payment, wallet, { msisdn, amountMMK }) {
  const operator = getOperator(context, msisdn);
  const recharge = { transactionId: payment.id, msisdn, operator, amountMMK };
  return { ...(await startRecharge(context, wallet, recharge)), kind: 'topup' };
}

export function topUpFromWallet(context, actor, payment, order) {
  const topUp = isOnNet(context, order.msisdn) ? topUpOnNet : topUpOffNet;
  return executePayment(context, payment, {
    authorize: (context) => authorizeWalletDebit(context, actor, order.walletPin),
    perform: (context, wallet) => topUp(context, payment, wallet, order),
  });
}
