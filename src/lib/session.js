import { setApiToken } from './api/apiClient';
import { revokeCurrentSession } from './api/authClient';
import { nativeModules } from './nativeModules';
import { clearQueryCache, openQueryCache } from './queryCache';
import { useAccountStore } from './stores/accountStore';
import { usePaymentsStore } from './stores/paymentsStore';

const TOKEN_KEY = 'seinpan.token';

export async function startSession({ token, user }) {
  await nativeModules.secureStore.setItemAsync(TOKEN_KEY, token);
  setApiToken(token);
  await openQueryCache(user.id);
  await useAccountStore.setState({
    user: { id: user.id, msisdn: user.msisdn },
    activeMsisdn: user.msisdn,
  });
}

/** Erases the token and all that the phone holds of the account. */
export async function clearSession() {
  setApiToken(null);
  await useAccountStore.setState(useAccountStore.getInitialState());
  await usePaymentsStore.setState(usePaymentsStore.getInitialState());
  await clearQueryCache();
  await nativeModules.secureStore.deleteItemAsync(TOKEN_KEY);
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
