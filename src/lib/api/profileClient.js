import { api } from './apiClient';
import { requestOtp, verifyOtp } from './authClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['User']>} */
export const fetchProfile = () => api.get('/me');

/** @returns {Promise<Schemas['User']>} */
export const updateProfile = (changes) => api.patch('/me', changes);

export const requestEmailCode = (email) => api.post('/me/email/code', { email });

/** @returns {Promise<Schemas['User']>} */
export const verifyEmail = (email, code) => api.put('/me/email', { email, code });

export const removeEmail = () => api.delete('/me/email');

export const requestAltNumberCode = (msisdn) => requestOtp({ msisdn, purpose: 'altNumber' });

/** @returns {Promise<{altNumber: Schemas['AltNumber']}>} */
export const verifyAltNumber = (msisdn, code) => verifyOtp({ msisdn, code, purpose: 'altNumber' });

export const removeAltNumber = (id) => api.delete(`/me/alt-numbers/${id}`);

export const requestDeletionCode = () => api.post('/me/deletion/code');

export const deleteAccount = (code) => api.post('/me/deletion', { code });
