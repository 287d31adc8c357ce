import { api } from './apiClient';

/** @returns {Promise<import('./apiClient').Schemas['ReferralSummary']>} */
export const fetchReferralSummary = () => api.get('/referrals/summary');

/** @returns {Promise<{items: import('./apiClient').Schemas['Referral'][], nextCursor?: string}>} */
export const fetchReferrals = (cursor) => api.get('/referrals', { params: { cursor } });

/** @returns {Promise<import('./apiClient').Schemas['ReferralSummary']>} */
export const enterReferralCode = (code) => api.post('/referrals', { code });
