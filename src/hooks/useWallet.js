import { useQuery } from '@tanstack/react-query';
import { fetchWallet } from '../lib/api/walletClient';
import { PERSISTED, queryClient } from '../lib/queryCache';

const WALLET_KEY = ['wallet'];

/** The user's own wallet, whichever number is active. `data` is null until it is opened. */
export function useWallet(options) {
  return useQuery({ queryKey: WALLET_KEY, queryFn: fetchWallet, ...PERSISTED, ...options });
}

/** Caches the wallet that a mutation answered with. */
export function setCachedWallet(wallet) {
  queryClient.setQueryData(WALLET_KEY, wallet);
}
