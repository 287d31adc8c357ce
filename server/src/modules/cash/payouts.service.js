import { lockAccounts } from '../ledger/ledger.service.js';
import { executePayment } from '../payments/payments.service.js';
import { verifyNrcDigits } from '../wallet/nrc.service.js';
import { debitWallet } from '../wallet/wallet-debit.service.js';
import { listTerminatedWallets } from '../wallet/wallet.service.js';
import { refundPendingCashOut } from './cash-outs.service.js';
import { cashErrors } from './cash.errors.js';
import { STORE_CASH } from './deposits.service.js';

const CASH_PAID_SUBTYPES = ['cashOut', 'cashOutRedemption', 'payout'];

async function verifyFormerHolder(context, { msisdn, nrcDigits }) {
  const wallets = await listTerminatedWallets(context, msisdn);
  if (wallets.length === 0) throw cashErrors.PAYOUT_NOT_FOUND({ msisdn });
  return verifyNrcDigits(context, { counterKey: msisdn, wallets, nrcDigits });
}

/** Pays out the whole balance of a terminated number's wallet; the NRC digits select the holder. */
export function payOutWallet(context, payment, { msisdn, nrcDigits }) {
  return executePayment(context, payment, {
    authorize: (context) => verifyFormerHolder(context, { msisdn, nrcDigits }),
    async perform(context, wallets) {
      for (const { subscriptionId } of wallets) await refundPendingCashOut(context, subscriptionId);
      const walletIds = wallets.map(({ id }) => id);
      const balanceById = await lockAccounts(context, walletIds);
      const wallet = wallets.find(({ id }) => balanceById.get(id) > 0);
      if (!wallet) throw cashErrors.PAYOUT_NOT_FOUND({ msisdn });

      const amountMMK = balanceById.get(wallet.id);
      await debitWallet(context, wallet, { transactionId: payment.id, to: STORE_CASH, amountMMK });
      return { kind: 'wallet', subtype: 'payout', amountMMK, msisdn, paymentSource: 'wallet' };
    },
  });
}

/** Refuses to reverse a payment whose cash has left the store. */
export function assertNotPaidInCash({ id, kind, subtype }) {
  if (kind === 'wallet' && CASH_PAID_SUBTYPES.includes(subtype)) {
    throw cashErrors.CASH_IRREVERSIBLE({ id });
  }
}
