import { api } from './apiClient';

/** @returns {Promise<import('./apiClient').Schemas['Home']>} */
export const fetchHome = (msisdn) => api.get('/home', { params: { msisdn } });

/** @returns {Promise<{items: import('./apiClient').Schemas['Bucket'][]}>} */
export const fetchBuckets = (msisdn) => api.get('/buckets', { params: { msisdn } });

/** @returns {Promise<import('./apiClient').Schemas['AppConfig']>} */
export const fetchAppConfig = () => api.get('/app-config');

export const fetchHealth = () => api.get('/health');
