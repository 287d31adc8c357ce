import { hash } from 'node:crypto';
import { addDays } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { findTransaction, recordTransaction } from '../transactions/transactions.service.js';
import { paymentErrors } from './payments.errors.js';
import * as repository from './payments.repository.js';

const KEY_RETENTION_DAYS = 7;

/** @typedef {{id: string, creatorId: string, requestHash: string}} Payment */

async function findReplay(context, payment) {
  const transaction = await findTransaction(context, payment.id);
  if (!transaction) return undefined;
  if (
    transaction.creatorId !== payment.creatorId ||
    transaction.requestHash !== payment.requestHash
  ) {
    throw paymentErrors.IDEMPOTENCY_KEY_REUSED({ id: payment.id });
  }
  return transaction;
}

function claimKey(context, id, isVoided) {
  return repository.insertPaymentKey(context.db, { id, isVoided, createdAt: context.clock.now() });
}

/**
 * Makes a payment at most once, and resolves to its stored transaction. A repeated `payment` gets
 * the first result; a refused one leaves its key unused.
 * @param {Payment} payment
 * @param {object} steps
 * @param {Function} [steps.authorize] `(context)`: checks a PIN, before and outside the transaction.
 * @param {Function} steps.perform `(context, authorization)`: moves the money under `payment.id`,
 *   inside the transaction, and returns the draft for recordTransaction.
 */
export async function executePayment(context, payment, { authorize, perform }) {
  const replay = await findReplay(context, payment);
  if (replay) return replay;

  let authorization;
  try {
    authorization = await authorize?.(context);
  } catch (error) {
    // An earlier attempt may have just committed, and consumed what `authorize` checks.
    const lateReplay = await findReplay(context, payment);
    if (!lateReplay) throw error;
    return lateReplay;
  }

  return runTransaction(context, async (context) => {
    if (await claimKey(context, payment.id, false)) {
      return recordTransaction(context, { ...(await perform(context, authorization)), ...payment });
    }
    const concurrentResult = await findReplay(context, payment);
    if (!concurrentResult) throw paymentErrors.PAYMENT_CANCELLED({ id: payment.id });
    return concurrentResult;
  });
}

/** Builds the Payment of a job or a network event: equal `uniqueKey` values pay once. */
export function buildInternalPayment(creatorId, uniqueKey) {
  const digest = hash('sha256', `${creatorId}\n${uniqueKey}`);
  const id = digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
  return { id, creatorId, requestHash: digest };
}

/** Voids a key, so that a late request cannot pay. Resolves to its transaction if it already paid. */
export async function voidPaymentKey(context, id) {
  await claimKey(context, id, true);
  return findTransaction(context, id);
}

/** Refuses a purchase whose price differs from the one that the subscriber saw. */
export function assertExpectedPrice(priceMMK, expectedPriceMMK) {
  if (priceMMK !== expectedPriceMMK) throw paymentErrors.PRICE_CHANGED({ priceMMK });
}

/** A pruned key cannot pay again, since its transaction keeps the id. Voided keys stay. */
export function prunePaymentKeys(context) {
  return repository.deleteUsedPaymentKeys(
    context.db,
    addDays(context.clock.now(), -KEY_RETENTION_DAYS),
  );
}
