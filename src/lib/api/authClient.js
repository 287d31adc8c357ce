import { api } from './apiClient';

export const requestOtp = (body) => api.post('/auth/otp/request', body);

export const verifyOtp = (body) => api.post('/auth/otp/verify', body);

export const revokeCurrentSession = () => api.post('/auth/sign-out');
