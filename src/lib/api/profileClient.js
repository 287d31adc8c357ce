import { api } from './apiClient';

/** @returns {Promise<import('./apiClient').Schemas['User']>} */
export const fetchProfile = () => api.get('/me');

/** @returns {Promise<import('./apiClient').Schemas['User']>} */
export const updateProfile = (changes) => api.patch('/me', changes);
