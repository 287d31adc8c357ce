import { MINUTE_MS, addMilliseconds, getSecondsUntil } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { hashSecret } from '../../shared/secrets.js';
import { postTransfer } from '../ledger/ledger.service.js';
import { verifyAttempt } from '../limits/attempts.service.js';
import { executePayment } from '../payments/payments.service.js';
import { queueSubscriberSms } from '../sms/sms.service.js';
import { settleTransaction } from '../transactions/transactions.service.js';
import { consumeDailyLimit, releaseDailyLimit } from '../wallet/daily-limit.service.js';
import {
  assertDebitsAllowed,
  authorizeWalletDebit,
  debitWallet,
  refundWallet,
} from '../wallet/wallet-debit.service.js';
import { getWalletByMsisdn } from '../wallet/wallet.service.js';
import { cashErrors } from './cash.errors.js';
import * as repository from './cash.repository.js';
import { buildCashOutText } from './cash.texts.js';
import { STORE_CASH } from './deposits.service.js';

export const CASH_OUT_CODE_DIGIT_COUNT = 8;
export const CASH_OUT_VALIDITY_MINUTES = 15;

const CASH_OUT_RESERVE = { systemAccount: 'cashOutReserve' };
const VALIDITY_MS = CASH_OUT_VALIDITY_MINUTES * MINUTE_MS;
const MAX_WRONG_CODES = 5;
const CODE_ENTROPY_BYTE_COUNT = 6;

function deriveCode(context, cashOut) {
  const digest = Buffer.from(hashSecret(context, 'cash-out', cashOut.id), 'base64url');
  const value = digest.readUIntBE(0, CODE_ENTROPY_BYTE_COUNT) % 10 ** CASH_OUT_CODE_DIGIT_COUNT;
  return String(value).padStart(CASH_OUT_CODE_DIGIT_COUNT, '0');
}

/** Refunds a cash-out once. Resolves to its failed transaction, or undefined if it had ended. */
function refundCashOut(context, { id, subscriptionId }) {
  return runTransaction(context, async (context) => {
    const cashOut = await repository.deleteCashOut(context.db, { id, subscriptionId });
    if (!cashOut) return undefined;

    await releaseDailyLimit(context, cashOut);
    await refundWallet(context, {
      transactionId: id,
      subscriptionId,
      from: CASH_OUT_RESERVE,
      amountMMK: cashOut.amountMMK,
    });
    return settleTransaction(context, id, 'failed');
  });
}

/** Lets a request see the refund without waiting for the scheduled job. */
async function refundIfExpired(context, subscriptionId) {
  const cashOut = await repository.selectCashOut(context.db, subscriptionId);
  if (cashOut?.expiresAt <= context.clock.now()) await refundCashOut(context, cashOut);
}

async function findValidCashOut(context, subscriptionId) {
  await refundIfExpired(context, subscriptionId);
  return repository.selectCashOut(context.db, subscriptionId);
}

async function reserveCash(context, id, wallet, amountMMK) {
  const { subscriptionId, msisdn } = wallet;
  const createdAt = context.clock.now();
  const expiresAt = addMilliseconds(createdAt, VALIDITY_MS);
  const values = { id, subscriptionId, amountMMK, createdAt, expiresAt };
  if (!(await repository.insertCashOut(context.db, values))) throw cashErrors.CASH_OUT_PENDING();

  await consumeDailyLimit(context, subscriptionId, amountMMK);
  await debitWallet(context, wallet, { transactionId: id, to: CASH_OUT_RESERVE, amountMMK });
  return {
    kind: 'wallet',
    subtype: 'cashOut',
    status: 'pending',
    amountMMK,
    msisdn,
    paymentSource: 'wallet',
  };
}

/** Reserves the amount. The transaction stays pending until staff redeem its code or it is refunded. */
export async function startCashOut(context, actor, payment, { amountMMK, walletPin }) {
  await refundIfExpired(context, actor.subscriptionId);
  return executePayment(context, payment, {
    authorize: (context) => authorizeWalletDebit(context, actor, walletPin),
    perform: (context, wallet) => reserveCash(context, payment.id, wallet, amountMMK),
  });
}

/** Resolves to the unused cash-out with its code, or to undefined. */
export async function findCurrentCashOut(context, subscriptionId) {
  const cashOut = await findValidCashOut(context, subscriptionId);
  if (!cashOut) return undefined;
  return {
    id: cashOut.id,
    amountMMK: cashOut.amountMMK,
    code: deriveCode(context, cashOut),
    expiresInSeconds: getSecondsUntil(cashOut.expiresAt, context.clock.now()),
  };
}

export async function cancelCashOut(context, { subscriptionId }, id) {
  const transaction = await refundCashOut(context, { id, subscriptionId });
  if (!transaction) throw cashErrors.CASH_OUT_NOT_FOUND();
  return transaction;
}

/** Refunds the subscription's cash-out, if it has one, without waiting for its expiry. */
export async function refundPendingCashOut(context, subscriptionId) {
  const cashOut = await repository.selectCashOut(context.db, subscriptionId);
  if (cashOut) await refundCashOut(context, cashOut);
}

export async function refundExpiredCashOuts(context) {
  for (const cashOut of await repository.selectExpiredCashOuts(context.db, context.clock.now())) {
    await refundCashOut(context, cashOut);
  }
}

export async function assertNoPendingCashOut(context, subscriptionId) {
  if (await repository.selectCashOut(context.db, subscriptionId)) {
    throw cashErrors.CASH_OUT_PENDING();
  }
}

async function verifyCashOutCode(context, { msisdn, code }) {
  const wallet = await getWalletByMsisdn(context, msisdn);
  assertDebitsAllowed(context, wallet);
  const cashOut = await findValidCashOut(context, wallet.subscriptionId);
  if (!cashOut) throw cashErrors.CASH_OUT_NOT_FOUND();

  const policy = {
    key: `cash-out:${cashOut.id}`,
    maxAttempts: MAX_WRONG_CODES,
    lockMs: VALIDITY_MS,
    createIncorrectError: cashErrors.CASH_OUT_CODE_INCORRECT,
    createLockedError: cashErrors.CASH_OUT_LOCKED,
  };
  return verifyAttempt(context, policy, () => code === deriveCode(context, cashOut) && cashOut);
}

/** Ends a cash-out at the counter. The result's `amountMMK` is the cash to hand over. */
export function redeemCashOut(context, payment, { msisdn, code }) {
  return executePayment(context, payment, {
    authorize: (context) => verifyCashOutCode(context, { msisdn, code }),
    async perform(context, cashOut) {
      const { id, subscriptionId, amountMMK } = cashOut;
      if (!(await repository.deleteCashOut(context.db, cashOut))) {
        throw cashErrors.CASH_OUT_NOT_FOUND();
      }
      const transfer = { from: CASH_OUT_RESERVE, to: STORE_CASH, amountMMK };
      await postTransfer(context, { transactionId: id, ...transfer });
      const { ref } = await settleTransaction(context, id, 'success');
      await queueSubscriberSms(context, subscriptionId, buildCashOutText(amountMMK));
      return {
        kind: 'wallet',
        subtype: 'cashOutRedemption',
        amountMMK,
        msisdn,
        details: { cashOutRef: ref },
      };
    },
  });
}
