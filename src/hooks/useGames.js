import { useQuery } from '@tanstack/react-query';
import { fetchArcade, fetchCoins, fetchGemHunt, fetchWheel } from '../lib/api/gamesClient';
import { PERSISTED, queryClient } from '../lib/queryCache';

// Games belong to the signed-in number, whichever number is active.
export const GEM_HUNT_KEY = ['gemHunt'];
export const COINS_KEY = ['coins'];
export const COIN_ENTRIES_KEY = [...COINS_KEY, 'entries'];
const ARCADE_KEY = [...COINS_KEY, 'arcade'];

export const useGemHunt = () =>
  useQuery({ queryKey: GEM_HUNT_KEY, queryFn: fetchGemHunt, ...PERSISTED });

export const useCoins = () => useQuery({ queryKey: COINS_KEY, queryFn: fetchCoins, ...PERSISTED });

export const useArcade = () =>
  useQuery({ queryKey: ARCADE_KEY, queryFn: fetchArcade, ...PERSISTED });

export const useWheel = () => useQuery({ queryKey: ['wheel'], queryFn: fetchWheel, ...PERSISTED });

/** Refreshes the coin balance, the coin history and the arcade's costs and scores. */
export function refreshCoinQueries() {
  queryClient.invalidateQueries({ queryKey: COINS_KEY });
}
