import { i18n } from '../i18n';
import { cancelTransaction, postPayment } from './api/paymentsClient';
import { fetchHealth } from './api/homeClient';
import { queryClient, refreshQueries } from './queryCache';
import { useConnectivityStore } from './stores/connectivityStore';
import { hasPayment, removePayment, savePayment } from './stores/paymentsStore';

/**
 * @typedef {object} PaymentRequest Stored on the phone, so it holds no PIN.
 * @property {string} path The money route.
 * @property {object} body
 * @property {string} title
 * @property {number} [amountMMK]
 * @property {{label: string, value: string}[]} [rows] What the confirmation lists.
 * @property {number} [sourceBalanceMMK] Adds the "balance after" row.
 * @property {string} [warning]
 * @property {string} [confirmLabel]
 * @property {boolean} [requiresWalletPin] Implied by `body.paymentSource: 'wallet'`.
 */

/** The key of the mutations that send a payment from a confirmation. */
export const PAYMENT_MUTATION_KEY = ['payment'];

export const getTransactionKey = (id) => ['transaction', { id }];

/** Stores a known receipt. A poll in flight is dropped, since its answer is older. */
export function cacheTransaction(transaction) {
  const queryKey = getTransactionKey(transaction.id);
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, transaction);
}

/** Names the body field that the user supplies at each attempt, if any. */
export function getSecretField({ body, requiresWalletPin }) {
  if (requiresWalletPin || body.paymentSource === 'wallet') return 'walletPin';
  return body.paymentSource === 'voucher' ? 'voucherPin' : undefined;
}

const getRecipient = ({ body }) => body.msisdn ?? body.toMsisdn;

/** Compares route, amount and recipient. A scratch card has no amount here, and redeems only once. */
export function isSamePayment(request, otherRequest) {
  return (
    request.amountMMK !== undefined &&
    request.amountMMK === otherRequest.amountMMK &&
    request.path === otherRequest.path &&
    getRecipient(request) === getRecipient(otherRequest)
  );
}

/** Omits `sourceBalanceMMK`, which is out of date by the time of a retry. */
function saveAttempt(id, { sourceBalanceMMK, ...request }) {
  return savePayment({ id, request, lastAttemptAt: Date.now() });
}

/** The in-memory store stays correct after a failed write, and the key is already on disk or unused. */
const ignoreWriteError = () => {};

/**
 * Sends one attempt of a payment. Resolves to its transaction, or to undefined if the outcome is
 * unknown, which the Receipt screen then polls. Rejects only if this attempt certainly paid nothing.
 * @param {PaymentRequest} request
 */
export async function sendPayment(id, request, secrets) {
  // While offline, a failed probe gives a certain "not sent" instead of an unknown outcome.
  if (useConnectivityStore.getState().isOffline) await fetchHealth();

  const hasEarlierAttempt = hasPayment(id);
  async function discardAttempt() {
    // An earlier attempt can still arrive, so its record stays until it is found or cancelled.
    if (!hasEarlierAttempt) await removePayment(id).catch(ignoreWriteError);
  }

  try {
    await saveAttempt(id, request);
  } catch (cause) {
    await discardAttempt();
    throw new Error(i18n.t('payment.notStored'), { cause });
  }

  try {
    const transaction = await postPayment(id, request.path, { ...request.body, ...secrets });
    cacheTransaction(transaction);
    refreshQueries();
    return transaction;
  } catch (error) {
    if (error.isRefusal) {
      await discardAttempt();
      throw error;
    }
    // Polling counts from the end of the attempt. A sign-out may have erased the record meanwhile.
    if (hasPayment(id)) await saveAttempt(id, request).catch(ignoreWriteError);
    return undefined;
  }
}

/** Voids the key. Resolves to false if the payment arrived first; its receipt is then cached. */
export async function cancelPayment(id) {
  const { isCancelled, transaction } = await cancelTransaction(id);
  if (isCancelled) await removePayment(id);
  else cacheTransaction(transaction);
  return isCancelled;
}
