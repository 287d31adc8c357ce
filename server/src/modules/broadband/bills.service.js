import { addDays, parseMyanmarDate, toMyanmarDate } from '../../contract/myanmar-time.js';
import { PAGE_SIZE } from '../../shared/http/paging.js';
import { lockAccounts } from '../ledger/ledger.service.js';
import { assertExpectedPrice, executePayment } from '../payments/payments.service.js';
import { authorizeWalletDebit, debitWallet } from '../wallet/wallet-debit.service.js';
import { SERVICE_DAYS_PER_PAYMENT, getAccountStatus, getNextDueDate } from './accounts.service.js';
import { broadbandErrors } from './broadband.errors.js';
import * as repository from './broadband.repository.js';
import { getLinkedAccount } from './links.service.js';

const BROADBAND_SALES = { systemAccount: 'broadbandSales' };

async function lockLinkedAccount(context, subscriptionId, accountNo) {
  const linkedAccount = await getLinkedAccount(context, subscriptionId);
  if (linkedAccount.accountNo !== accountNo) throw broadbandErrors.BROADBAND_NOT_LINKED();
  return repository.selectAccountForUpdate(context.db, { accountNo });
}

/** Pays the linked account from the wallet, which extends its service and lifts a suspension. */
export function payBill(context, actor, payment, { accountNo, expectedPriceMMK, walletPin }) {
  return executePayment(context, payment, {
    authorize: (context) => authorizeWalletDebit(context, actor, walletPin),
    async perform(context, wallet) {
      // A reversal also locks the wallet first; the same order prevents deadlocks.
      await lockAccounts(context, [wallet.id]);
      const account = await lockLinkedAccount(context, actor.subscriptionId, accountNo);
      const { plan, planMy, priceMMK: amountMMK } = account;
      assertExpectedPrice(amountMMK, expectedPriceMMK);

      const transactionId = payment.id;
      const now = context.clock.now();
      const dueDate = getNextDueDate(account, now);
      await debitWallet(context, wallet, { transactionId, to: BROADBAND_SALES, amountMMK });
      await repository.updateAccount(context.db, accountNo, { dueDate, isSuspended: false });
      await repository.insertPayment(context.db, {
        transactionId,
        accountNo,
        payerSubscriptionId: actor.subscriptionId,
        amountMMK,
        dueDate,
        wasSuspended: getAccountStatus(account, now) === 'suspended',
        createdAt: now,
      });
      return {
        kind: 'broadband',
        amountMMK,
        paymentSource: 'wallet',
        details: { broadband: { accountNo, plan, planMy, dueDate } },
      };
    },
  });
}

/** Lists one page of the linked account's payments by any payer for buildPage, newest first. */
export async function listBillPayments(context, subscriptionId, cursor) {
  const { accountNo } = await getLinkedAccount(context, subscriptionId);
  return repository.selectPayments(context.db, { accountNo, cursor, limit: PAGE_SIZE + 1 });
}

/** Takes back a reversed payment's days, and restores the suspension that it lifted. */
export async function revokeBillPayment(context, { id, kind }) {
  if (kind !== 'broadband') return;
  const payment = await repository.updatePaymentAsReversed(context.db, id);
  const { accountNo } = payment;
  const account = await repository.selectAccountForUpdate(context.db, { accountNo });
  const isLatestPayment = account.dueDate === payment.dueDate;
  await repository.updateAccount(context.db, accountNo, {
    dueDate: toMyanmarDate(addDays(parseMyanmarDate(account.dueDate), -SERVICE_DAYS_PER_PAYMENT)),
    isSuspended: account.isSuspended || (payment.wasSuspended && isLatestPayment),
  });
}
