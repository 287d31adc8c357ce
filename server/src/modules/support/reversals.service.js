import { emitEvent } from '../../shared/modules.js';
import { creditMainBalance } from '../balances/main-balance.service.js';
import { listTransactionEntries, postTransfer } from '../ledger/ledger.service.js';
import { buildInternalPayment, executePayment } from '../payments/payments.service.js';
import { queueSubscriberSms } from '../sms/sms.service.js';
import { findActiveSubscription, getSubscription } from '../subscriptions/subscriptions.service.js';
import { transactionErrors } from '../transactions/transactions.errors.js';
import { findTransaction } from '../transactions/transactions.service.js';
import { findWallet } from '../wallet/wallet.service.js';
import { supportErrors } from './support.errors.js';
import { buildReversalSms } from './support.texts.js';

const REVERSIBLE_KINDS = ['topup', 'pack', 'usage', 'wallet', 'broadband'];

const refuseReversal = ({ id }, reason) => supportErrors.TRANSACTION_NOT_REVERSIBLE({ id, reason });

/** Has the same id for every attempt on one transaction, so that it is reversed at most once. */
export function buildReversalPayment({ id, creatorId, subscriptionId }) {
  return buildInternalPayment(creatorId ?? subscriptionId, `reversal:${id}`);
}

function assertReversible(transaction) {
  const { kind, status } = transaction;
  if (!REVERSIBLE_KINDS.includes(kind)) throw refuseReversal(transaction, `its kind is ${kind}`);
  if (status !== 'success') throw refuseReversal(transaction, `its status is ${status}`);
}

/** Returns the transfer that undoes `entries`. A holding account that they pass through nets to 0. */
function buildOppositeTransfer(transaction, entries) {
  const changeByParty = new Map();
  for (const { accountId, systemAccount, amountMMK } of entries) {
    const key = accountId ?? systemAccount;
    const party = accountId ? { accountId } : { systemAccount };
    changeByParty.set(key, { party, netMMK: (changeByParty.get(key)?.netMMK ?? 0) + amountMMK });
  }
  const [debit, credit, ...others] = [...changeByParty.values()]
    .filter(({ netMMK }) => netMMK !== 0)
    .sort((left, right) => left.netMMK - right.netMMK);
  if (!credit || others.length > 0) {
    throw refuseReversal(transaction, 'it did not move money between exactly two accounts');
  }
  return { from: credit.party, to: debit.party, amountMMK: credit.netMMK };
}

/** Posts `transfer`, and resolves to the draft fields for its effect on the main balance. */
async function postOppositeTransfer(context, subscriptionId, transfer) {
  const { from, to, amountMMK } = transfer;
  if (to.accountId === subscriptionId) {
    const { toBalanceMMK } = await creditMainBalance(context, { ...transfer, subscriptionId });
    return { mainChangeMMK: amountMMK, mainBalanceMMK: toBalanceMMK };
  }
  const { fromBalanceMMK } = await postTransfer(context, transfer);
  if (from.accountId !== subscriptionId) return {};
  return { mainChangeMMK: -amountMMK, mainBalanceMMK: fromBalanceMMK };
}

/** A closed wallet has no PIN or NRC digits, so its holder could not prove a claim to the refund. */
async function assertRefundedWalletOpen(context, transaction, { to }) {
  const isWalletRefund = to.accountId && to.accountId !== transaction.subscriptionId;
  if (isWalletRefund && !(await findWallet(context, transaction.creatorId))) {
    throw refuseReversal(
      transaction,
      "the payer's wallet is closed, and must be opened again first",
    );
  }
}

/** Tells the payer, and the receiving number's holder unless the number has changed hands since. */
async function notifyParties(context, transaction) {
  const payer = await getSubscription(context, transaction.creatorId);
  const holder = await findActiveSubscription(context, transaction.msisdn);
  const recipient = holder?.activatedAt <= transaction.createdAt ? holder : undefined;
  for (const id of new Set([payer?.id, recipient?.id].filter(Boolean))) {
    await queueSubscriberSms(context, id, buildReversalSms(transaction));
  }
}

/**
 * Moves a payment's money back with new ledger entries, and resolves to the reversal. A
 * `transaction.reversed` listener takes back what the payment granted, or throws to refuse.
 */
export async function reverseTransaction(context, id) {
  const transaction = await findTransaction(context, id);
  if (!transaction) throw transactionErrors.TRANSACTION_NOT_FOUND({ id });
  assertReversible(transaction);

  const { kind, ref, msisdn, subscriptionId, paymentSource } = transaction;
  const payment = buildReversalPayment(transaction);
  return executePayment(context, payment, {
    async perform(context) {
      const entries = await listTransactionEntries(context, id);
      const transfer = {
        ...buildOppositeTransfer(transaction, entries),
        transactionId: payment.id,
      };
      const mainFields = await postOppositeTransfer(context, subscriptionId, transfer);
      // The transfer holds the account's lock, so the wallet cannot close after this check.
      await assertRefundedWalletOpen(context, transaction, transfer);
      await emitEvent(context, 'transaction.reversed', { transaction });
      await notifyParties(context, transaction);
      return {
        kind: 'reversal',
        amountMMK: transfer.amountMMK,
        msisdn,
        subscriptionId,
        paymentSource,
        ...mainFields,
        details: { reversedTransactionId: id, reversedRef: ref, reversedKind: kind },
      };
    },
  });
}
