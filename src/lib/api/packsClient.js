import { api } from './apiClient';

export const PURCHASE_PATH = '/packs/purchase';

/** @returns {Promise<{items: import('./apiClient').Schemas['Pack'][]}>} */
export const fetchPacks = (operator) => api.get('/packs', { params: { operator } });

/** @returns {Promise<import('./apiClient').Schemas['CustomPackQuote']>} */
export const quoteCustomPack = (customPack) => api.post('/packs/quote', customPack);

/** @returns {Promise<import('./apiClient').Schemas['PackAdvice']>} */
export const fetchPackAdvice = (msisdn) => api.get('/packs/advice', { params: { msisdn } });

/** @returns {Promise<import('./apiClient').Schemas['Offer']>} */
export const fetchOffer = (id) => api.get(`/offers/${encodeURIComponent(id)}`);

/** @returns {Promise<{items: import('./apiClient').Schemas['Renewal'][]}>} */
export const fetchRenewals = () => api.get('/renewals');

export const cancelRenewal = (id) => api.delete(`/renewals/${id}`);
