import { createStoredStore } from './createStoredStore';

/**
 * Payments whose outcome the user has not seen, by transaction id, as
 * `{id, request, lastAttemptAt}`. A request holds no PIN.
 */
export const usePaymentsStore = createStoredStore('payments', { payments: {} });

/** Resolves once the record is on disk. */
export function savePayment(payment) {
  return usePaymentsStore.setState(({ payments }) => ({
    payments: { ...payments, [payment.id]: payment },
  }));
}

export const hasPayment = (id) => id in usePaymentsStore.getState().payments;

export function removePayment(id) {
  return usePaymentsStore.setState(({ payments: { [id]: removed, ...payments } }) => ({
    payments,
  }));
}
