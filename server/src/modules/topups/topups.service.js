import { emitEvent } from '../../shared/modules.js';
import { creditMainBalance } from '../balances/main-balance.service.js';
import { getAccountBalance } from '../ledger/ledger.service.js';
import { executePayment } from '../payments/payments.service.js';
import { getActiveSubscription } from '../subscriptions/subscriptions.service.js';
import { redeemVoucher, verifyVoucherPin } from '../vouchers/vouchers.service.js';

const VOUCHER_SALES = { systemAccount: 'voucherSales' };
const RECEIPT_PIN_DIGIT_COUNT = 4;

/**
 * Credits a top-up and returns its draft. A `topup.credited` listener may debit the new balance and
 * return `{holderDetails}` for the receipt.
 */
async function creditTopup(context, { transactionId, subscription, from, amountMMK }) {
  const subscriptionId = subscription.id;
  await creditMainBalance(context, { transactionId, subscriptionId, from, amountMMK });
  const results = await emitEvent(context, 'topup.credited', {
    transactionId,
    subscription,
    amountMMK,
  });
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
      const draft = await creditTopup(context, {
        transactionId: payment.id,
        subscription,
        from: VOUCHER_SALES,
        amountMMK: voucher.valueMMK,
      });
      const voucherLastDigits = voucherPin.slice(-RECEIPT_PIN_DIGIT_COUNT);
      return { ...draft, paymentSource: 'voucher', payerDetails: { voucherLastDigits } };
    },
  });
}
