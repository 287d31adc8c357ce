import { api } from './apiClient';

/** @typedef {import('./apiClient').Schemas['BroadbandAccount']} BroadbandAccount */

export const BROADBAND_PAYMENTS_PATH = '/broadband/payments';

/** @returns {Promise<{account?: BroadbandAccount}>} */
export const fetchBroadband = () => api.get('/broadband');

/** @returns {Promise<{accountNo: string, contactLastDigits: string, resendAfterSeconds: number}>} */
export const requestBroadbandLinkCode = (accountNo) =>
  api.post('/broadband/link-codes', { accountNo });

/** @returns {Promise<BroadbandAccount>} */
export const linkBroadband = (accountNo, code) => api.put('/broadband/link', { accountNo, code });

export const unlinkBroadband = () => api.delete('/broadband/link');

/** @returns {Promise<{items: import('./apiClient').Schemas['BroadbandPayment'][], nextCursor?: string}>} */
export const fetchBroadbandPayments = (cursor) =>
  api.get(BROADBAND_PAYMENTS_PATH, { params: { cursor } });
