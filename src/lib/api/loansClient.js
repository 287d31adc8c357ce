import { api } from './apiClient';

/** @returns {Promise<import('./apiClient').Schemas['LoanStatus']>} */
export const fetchLoanStatus = () => api.get('/loans');
