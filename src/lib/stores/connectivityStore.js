import { create } from 'zustand';

/** Drives the offline notices only. No request depends on it. */
export const useConnectivityStore = create(() => ({ isOffline: false }));

export function setIsOffline(isOffline) {
  useConnectivityStore.setState({ isOffline });
}

export const useIsOffline = () => useConnectivityStore((state) => state.isOffline);
