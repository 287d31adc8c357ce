import { setApiToken } from './api/apiClient';
import { revokeCurrentSession } from './api/authClient';
import { nativeModules } from './nativeModules';
import { clearQueryCache, openQueryCache } from './queryCache';
import { useAccountStore } from './stores/accountStore';
import { usePaymentsStore } from './stores/paymentsStore';

const TOKEN_KEY = 'seinpan.token';

const clearPayments = () => usePaymentsStore.setState(usePaymentsStore.getInitialState());

export async function startSession({ token, user }) {
  // A request that outlived the previous session may have stored its result since the sign-out.
  await Promise.all([clearPayments(), clearQueryCache()]);
  await nativeModules.secureStore.setItemAsync(TOKEN_KEY, token);
  setApiToken(token);
  await openQueryCache(user.id);
  await useAccountStore.setState({
    user: { id: user.id, msisdn: user.msisdn },
    activeMsisdn: user.msisdn,
  });
}

/** Erases the token and all that the phone holds of the account. A failed step stops no other. */
export async function clearSession() {
  setApiToken(null);
  await Promise.allSettled([
    nativeModules.secureStore.deleteItemAsync(TOKEN_KEY),
    useAccountStore.setState(useAccountStore.getInitialState()),
    clearPayments(),
  ]);
  await clearQueryCache();
}

/** Signs out at once, even offline. The request has taken its token before that is erased. */
export function signOut() {
  revokeCurrentSession().catch(() => {});
  return clearSession();
}

/**
 * The secure store outlives an iOS reinstall and can fail after an Android restore, so a session
 * needs both its token and its stored account.
 */
export async function restoreSession() {
  const [token] = await Promise.all([
    nativeModules.secureStore.getItemAsync(TOKEN_KEY).catch(() => null),
    useAccountStore.persist.rehydrate(),
    usePaymentsStore.persist.rehydrate(),
  ]);
  const { user } = useAccountStore.getState();
  if (!token || !user) return clearSession();

  setApiToken(token);
  await openQueryCache(user.id);
}
