import { api } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */
/** @typedef {Schemas['Wallet']} Wallet */
/** @typedef {{msisdn: string, maskedName: string}} Recipient */

/** @returns {Promise<Wallet | null>} null until the wallet is opened. */
export function fetchWallet() {
  return api.get('/wallet').catch((error) => {
    if (error.code === 'WALLET_NOT_FOUND') return null;
    throw error;
  });
}

/** @returns {Promise<Wallet>} */
export const openWallet = (application) => api.post('/wallet', application);

/** @returns {Promise<{items: Schemas['WalletEntry'][], nextCursor?: string}>} */
export const fetchWalletHistory = (params) => api.get('/wallet/history', { params });

/** @returns {Promise<Wallet>} */
export const changeWalletPin = (pins) => api.put('/wallet/pin', pins);

export const requestPinResetCode = () => api.post('/wallet/pin-reset/code');

/** @returns {Promise<Wallet>} */
export const resetWalletPin = (reset) => api.post('/wallet/pin-reset', reset);

/** @returns {Promise<Wallet>} */
export const freezeWallet = () => api.post('/wallet/freeze');

export const requestUnfreezeCode = (walletPin) => api.post('/wallet/unfreeze/code', { walletPin });

/** @returns {Promise<Wallet>} */
export const unfreezeWallet = (secrets) => api.post('/wallet/unfreeze', secrets);

/** @returns {Promise<{items: Recipient[]}>} */
export const fetchRecentRecipients = () => api.get('/wallet/recipients');

/** @returns {Promise<Recipient & {isDuplicate: boolean}>} */
export const previewTransfer = (transfer) => api.post('/wallet/transfer-previews', transfer);

/** @returns {Promise<{cashOut?: {id: string, amountMMK: number, code: string, expiresInSeconds: number}}>} */
export const fetchCurrentCashOut = () => api.get('/wallet/cash-outs/current');

/** @returns {Promise<Schemas['Transaction']>} */
export const cancelCashOut = (id) => api.post(`/wallet/cash-outs/${id}/cancel`);
