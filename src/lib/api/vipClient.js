import { api } from './apiClient';

/** @returns {Promise<import('./apiClient').Schemas['VipStatus']>} */
export const fetchVipStatus = () => api.get('/vip');

/** @returns {Promise<{items: import('./apiClient').Schemas['Reward'][]}>} */
export const fetchRewards = () => api.get('/rewards');

/** @returns {Promise<{items: import('./apiClient').Schemas['RewardClaim'][]}>} */
export const fetchClaims = () => api.get('/rewards/claims');

/** @returns {Promise<import('./apiClient').Schemas['RewardClaim']>} */
export const claimReward = (rewardId) => api.post('/rewards/claims', { rewardId });
