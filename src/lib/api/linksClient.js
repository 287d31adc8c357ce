import { api } from './apiClient';
import { requestOtp, verifyOtp } from './authClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<{items: Schemas['LinkedAccount'][]}>} */
export const fetchLinks = () => api.get('/linked-accounts');

export const requestLinkCode = (msisdn) => requestOtp({ msisdn, purpose: 'linkAccount' });

/** @returns {Promise<{linkedAccount: Schemas['LinkedAccount']}>} */
export const verifyLink = (fields) => verifyOtp({ ...fields, purpose: 'linkAccount' });

/** @returns {Promise<Schemas['LinkedAccount']>} */
export const renameLink = (id, nickname) => api.patch(`/linked-accounts/${id}`, { nickname });

export const removeLink = (id) => api.delete(`/linked-accounts/${id}`);

/** @returns {Promise<{items: Schemas['Manager'][]}>} */
export const fetchManagers = () => api.get('/managers');

export const revokeManager = (id) => api.delete(`/managers/${id}`);

/** @returns {Promise<Schemas['Family']>} */
export const fetchFamily = () => api.get('/family');
