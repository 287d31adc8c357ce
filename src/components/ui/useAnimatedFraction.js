import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 700;

/** Returns a shared value that moves from 0 to `fraction`, limited to the range 0 to 1. */
export function useAnimatedFraction(fraction) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(Math.min(1, Math.max(0, fraction || 0)), { duration: DURATION_MS }));
  }, [progress, fraction]);
  return progress;
}
