import { cancelTransaction, postPayment } from './api/paymentsClient';
import { fetchHealth } from './api/homeClient';
import { queryClient, refreshQueries } from './queryCache';
import { useConnectivityStore } from './stores/connectivityStore';
import { removePayment, savePayment, usePaymentsStore } from './stores/paymentsStore';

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

/**
 * Sends one attempt of a payment. Resolves to its transaction, or to undefined if the outcome is
 * unknown, which the Receipt screen then polls. Rejects only if this attempt certainly paid nothing.
 * @param {PaymentRequest} request
 */
export async function sendPayment(id, request, secrets) {
  // While offline, a failed probe gives a certain "not sent" instead of an unknown outcome.
  if (useConnectivityStore.getState().isOffline) await fetchHealth();

  const hasEarlierAttempt = id in usePaymentsStore.getState().payments;
  await savePayment({ id, request, sentAt: Date.now() });
  try {
    const transaction = await postPayment(id, request.path, { ...request.body, ...secrets });
    cacheTransaction(transaction);
    refreshQueries();
    return transaction;
  } catch (error) {
    if (!error.isRefusal) return undefined;
    // An earlier attempt can still arrive, so its record stays until it is found or cancelled.
    if (!hasEarlierAttempt) await removePayment(id);
    throw error;
  }
}

/** Voids the key. Resolves to false if the payment arrived first; its receipt is then cached. */
export async function cancelPayment(id) {
  const { isCancelled, transaction } = await cancelTransaction(id);
  if (isCancelled) await removePayment(id);
  else cacheTransaction(transaction);
  return isCancelled;
}
