import { getStartOfNextDay } from '../../contract/myanmar-time.js';
import { consumeQuota } from '../limits/quotas.service.js';
import { executePayment } from '../payments/payments.service.js';
import { creditWallet } from '../wallet/wallet-debit.service.js';
import { announceCredit } from '../wallet/wallet-notices.service.js';
import { getWalletByMsisdn } from '../wallet/wallet.service.js';
import { cashErrors } from './cash.errors.js';
import { buildDepositText, depositTitle } from './cash.texts.js';

export const MAX_DEPOSIT_MMK = 1_000_000;
export const STORE_CASH = { systemAccount: 'storeCash' };

const DAILY_DEPOSITS_PER_KEY_MMK = 20_000_000;

/** Credits cash that staff took at a store. `payment.creatorId` is their API key. */
export function depositCash(context, payment, { msisdn, amountMMK }) {
  const quota = {
    key: `wallet-deposits:${payment.creatorId}`,
    limit: DAILY_DEPOSITS_PER_KEY_MMK,
    resetsAt: getStartOfNextDay(context.clock.now()),
    createError: cashErrors.DEPOSIT_DAILY_LIMIT,
  };
  return executePayment(context, payment, {
    async perform(context) {
      const transactionId = payment.id;
      const wallet = await getWalletByMsisdn(context, msisdn);
      await consumeQuota(context, quota, amountMMK);
      await creditWallet(context, wallet, { transactionId, from: STORE_CASH, amountMMK });
      await announceCredit(context, wallet, {
        transactionId,
        title: depositTitle,
        text: buildDepositText(amountMMK),
      });
      return { kind: 'wallet', subtype: 'deposit', amountMMK, msisdn, paymentSource: 'cash' };
    },
  });
}
