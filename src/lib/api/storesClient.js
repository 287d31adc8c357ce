import { api } from './apiClient';

/** @returns {Promise<{items: import('./apiClient').Schemas['Store'][]}>} */
export const fetchStores = () => api.get('/stores');
