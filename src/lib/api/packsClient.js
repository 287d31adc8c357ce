import { api } from './apiClient';

export const PURCHASE_PATH = '/packs/purchase';

/** @returns {Promise<{items: import('./apiClient').Schemas['Pack'][]}>} */
export const fetchPacks = (operator) => api.get('/packs', { params: { operator } });

/** @returns {Promise<import('./apiClient').Schemas['CustomPackQuote']>} */
export const quoteCustomPack = (customPack) => api.post('/packs/quote', customPack);
