import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../lib/contract';

const CHECK_INTERVAL_MS = 5000;

function subscribe(onChange) {
  const interval = setInterval(onChange, CHECK_INTERVAL_MS);
  return () => clearInterval(interval);
}

const getStartOfMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** Returns the start of the current minute in milliseconds, and renders again when it changes. */
export function useCurrentMinute() {
  return useSyncExternalStore(subscribe, getStartOfMinute);
}
