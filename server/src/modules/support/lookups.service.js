import { getBalance } from '../balances/balances.service.js';
import { listAccountEntries, listTransactionEntries } from '../ledger/ledger.service.js';
import { getOwedAmount } from '../loans/loans.service.js';
import { presentSubscription } from '../subscriptions/subscriptions.dto.js';
import { getActiveSubscription, getSubscription } from '../subscriptions/subscriptions.service.js';
import { listRecentTransactions } from '../transactions/history.service.js';
import { findTransaction, findTransactionsByRef } from '../transactions/transactions.service.js';
import { findUser } from '../users/users.service.js';
import { findWallet, getWalletSummary } from '../wallet/wallet.service.js';
import { buildReversalPayment } from './reversals.service.js';
import { toStaffReceipt } from './support.dto.js';

const RECENT_TRANSACTION_COUNT = 20;

async function describeWallet(context, subscriptionId) {
  const wallet = await findWallet(context, subscriptionId);
  if (!wallet) return { walletTransactions: [] };

  const entries = await listAccountEntries(context, {
    accountId: wallet.id,
    cursor: Number.MAX_SAFE_INTEGER,
    limit: RECENT_TRANSACTION_COUNT,
  });
  const ids = new Set(entries.map(({ transactionId }) => transactionId));
  const transactions = await Promise.all([...ids].map((id) => findTransaction(context, id)));
  return {
    wallet: await getWalletSummary(context, subscriptionId),
    walletTransactions: transactions.map(toStaffReceipt),
  };
}

export async function getSubscriberRecord(context, msisdn) {
  const subscription = await getActiveSubscription(context, msisdn);
  const { id, simSwappedAt } = subscription;
  const transactions = await listRecentTransactions(context, id, RECENT_TRANSACTION_COUNT);
  return {
    subscription: { ...presentSubscription(subscription), simSwappedAt },
    hasAppAccount: Boolean(await findUser(context, id)),
    balance: await getBalance(context, subscription),
    loanOwedMMK: await getOwedAmount(context, id),
    transactions: transactions.map(toStaffReceipt),
    ...(await describeWallet(context, id)),
  };
}

async function buildTransactionRecord(context, transaction) {
  const payer = await getSubscription(context, transaction.creatorId);
  const entries = await listTransactionEntries(context, transaction.id);
  const reversal = await findTransaction(context, buildReversalPayment(transaction).id);
  return {
    transaction: toStaffReceipt(transaction),
    payerMsisdn: payer?.msisdn ?? null,
    entries: entries.map(({ accountId, systemAccount, amountMMK, createdAt }) => ({
      account: accountId ?? systemAccount,
      amountMMK,
      createdAt,
    })),
    reversal: reversal && toStaffReceipt(reversal),
  };
}

/** References are random, so two transactions can share one. */
export async function listTransactionRecords(context, ref) {
  const transactions = await findTransactionsByRef(context, ref);
  return Promise.all(transactions.map((row) => buildTransactionRecord(context, row)));
}
