import { api } from './apiClient';

/** @typedef {import('./apiClient').Schemas['NumberHold']} NumberHold */

/** @returns {Promise<{items: {msisdn: string}[], nextCursor?: string}>} */
export const searchNumbers = (params) => api.get('/numbers', { params });

/** @returns {Promise<{items: NumberHold[]}>} */
export const fetchNumberHolds = () => api.get('/number-holds');

/** @returns {Promise<NumberHold>} */
export const holdNumber = (msisdn) => api.post('/number-holds', { msisdn });

export const releaseNumber = (msisdn) => api.delete(`/number-holds/${encodeURIComponent(msisdn)}`);
