import { runTransaction } from '../../shared/db/database.js';
import { PAGE_SIZE, buildPage } from '../../shared/http/paging.js';
import { enqueueJob } from '../../shared/jobs/queue.js';
import { listTransactionEntries, postTransfer } from '../ledger/ledger.service.js';
import { queueSubscriberSms } from '../sms/sms.service.js';
import { settleTransaction } from '../transactions/transactions.service.js';
import { debitWallet, refundWallet } from '../wallet/wallet-debit.service.js';
import { rechargeErrors } from './recharges.errors.js';
import * as repository from './recharges.repository.js';
import { buildRefundSms } from './recharges.texts.js';

const RECHARGE_RESERVE = { systemAccount: 'rechargeReserve' };
const RECHARGE_PAYABLE = { systemAccount: 'rechargePayable' };

export function enqueueRechargeCheck(context, id, delaySeconds = 0) {
  return enqueueJob(context, 'checkRecharge', { id }, { delaySeconds, jobKey: `recharge:${id}` });
}

/**
 * Reserves the money for another operator's top-up, or its pack `packId`, and queues the submission.
 * Returns the pending draft without its `kind`.
 */
export async function startRecharge(context, wallet, { transactionId, ...order }) {
  const { msisdn, operator, amountMMK, packId } = order;
  const { fromBalanceMMK } = await debitWallet(context, wallet, {
    transactionId,
    to: RECHARGE_RESERVE,
    amountMMK,
  });
  await repository.insertRecharge(context.db, {
    id: transactionId,
    subscriptionId: wallet.subscriptionId,
    msisdn,
    operator,
    amountMMK,
    packId,
    createdAt: context.clock.now(),
  });
  await enqueueRechargeCheck(context, transactionId);
  return {
    status: 'pending',
    amountMMK,
    msisdn,
    paymentSource: 'wallet',
    details: { operator },
    payerDetails: { walletBalanceMMK: fromBalanceMMK },
  };
}

/**
 * Pays the reserve out for `success` or refunds it for `failed`, once. Resolves to the transaction,
 * or to undefined if the recharge was already settled.
 */
export function settleRecharge(context, id, status) {
  return runTransaction(context, async (context) => {
    const recharge = await repository.deleteRecharge(context.db, id);
    if (!recharge) return undefined;

    const { subscriptionId, amountMMK } = recharge;
    const transfer = { transactionId: id, from: RECHARGE_RESERVE, amountMMK };
    if (status === 'success') {
      await postTransfer(context, { ...transfer, to: RECHARGE_PAYABLE });
    } else {
      await refundWallet(context, { ...transfer, subscriptionId });
      await queueSubscriberSms(context, subscriptionId, buildRefundSms(recharge));
    }
    return settleTransaction(context, id, status);
  });
}

export async function listStuckRecharges(context, cursor) {
  const rows = await repository.selectFlaggedRecharges(context.db, {
    cursor,
    limit: PAGE_SIZE + 1,
  });
  return buildPage(rows, ({ sequence, subscriptionId, ...recharge }) => recharge);
}

/** Only a flagged recharge qualifies: the worker may still submit any other after its refund. */
export async function settleStuckRecharge(context, id, status) {
  const recharge = await repository.selectRecharge(context.db, id);
  const transaction = recharge?.flaggedAt && (await settleRecharge(context, id, status));
  if (!transaction) throw rechargeErrors.STUCK_RECHARGE_NOT_FOUND({ id });
  return transaction;
}

export async function assertNoPendingRecharge(context, subscriptionId) {
  const rechargeCount = await repository.countPayerRecharges(context.db, subscriptionId);
  if (rechargeCount > 0) throw rechargeErrors.RECHARGE_PENDING();
}

/** Refuses to reverse a recharge, since the other operator keeps what it delivered. */
export async function assertNotRecharge(context, { id }) {
  const entries = await listTransactionEntries(context, id);
  if (entries.some(({ systemAccount }) => systemAccount === RECHARGE_RESERVE.systemAccount)) {
    throw rechargeErrors.RECHARGE_IRREVERSIBLE({ id });
  }
}
