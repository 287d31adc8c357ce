import { useCallback, useSyncExternalStore } from 'react';
import { SECOND_MS, getSecondsUntil } from '../lib/contract';

/** Returns the whole seconds until `endTime`, or 0 without one, and renders again each second. */
export function useCountdown(endTime) {
  const subscribe = useCallback(
    (onChange) => {
      const interval = endTime ? setInterval(onChange, SECOND_MS) : undefined;
      return () => clearInterval(interval);
    },
    [endTime],
  );
  return useSyncExternalStore(subscribe, () =>
    endTime ? getSecondsUntil(endTime, Date.now()) : 0,
  );
}
