import { api } from './apiClient';

/** @returns {Promise<import('./apiClient').Schemas['OperatorLookup']>} */
export const lookUpOperator = (msisdn) => api.get('/operators/lookup', { params: { msisdn } });
