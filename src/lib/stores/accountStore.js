import { createStoredStore } from './createStoredStore';

/** The signed-in `user` (`{id, msisdn}`), and the own or linked number that the screens show. */
export const useAccountStore = createStoredStore('account', { user: null, activeMsisdn: null });
