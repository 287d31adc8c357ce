import { api } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<{items: Schemas['UsageDay'][]}>} */
export const fetchUsage = (msisdn) => api.get('/usage', { params: { msisdn } });

/** @returns {Promise<{items: Schemas['Transaction'][], nextCursor?: string}>} */
export const fetchHistoryPage = ({ msisdn, kinds, cursor }) =>
  api.get('/transactions', { params: { msisdn, kinds: kinds?.join(','), cursor } });

/** @returns {Promise<{isEnabled: boolean}>} */
export const fetchBalanceProtection = (msisdn) =>
  api.get('/balance-protection', { params: { msisdn } });

/** @returns {Promise<{isEnabled: boolean}>} */
export const updateBalanceProtection = (isEnabled) => api.put('/balance-protection', { isEnabled });
