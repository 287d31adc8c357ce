import { api } from './apiClient';

export const requestOtp = (body) => api.post('/auth/otp/request', body);

export const verifyOtp = (body) => api.post('/auth/otp/verify', body);

export const revokeCurrentSession = () => api.post('/auth/sign-out');

/** @returns {Promise<{items: import('./apiClient').Schemas['Session'][]}>} */
export const fetchSessions = () => api.get('/sessions');

export const revokeSession = (id) => api.delete(`/sessions/${id}`);

export const revokeOtherSessions = () => api.post('/auth/sign-out-others');
