import { api } from './apiClient';

/** @typedef {import('./apiClient').Schemas['Transaction']} Transaction */

/** @returns {Promise<Transaction>} */
export const postPayment = (id, path, body) =>
  api.post(path, body, { headers: { 'Idempotency-Key': id } });

/** @returns {Promise<Transaction>} */
export const fetchTransaction = (id) => api.get(`/transactions/${encodeURIComponent(id)}`);

/** @returns {Promise<{isCancelled: boolean, transaction?: Transaction}>} */
export const cancelTransaction = (id) => api.post(`/transactions/${id}/cancel`);
