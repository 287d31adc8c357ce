import { createStoredStore } from './createStoredStore';

/** Settings of this phone, which outlast a sign-out. `language` is null until the first pick. */
export const usePreferencesStore = createStoredStore('preferences', {
  language: null,
  theme: 'dark',
  isWalletBalanceHidden: false,
});
