import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns `[isPaused, setIsPaused]`. Leaving the app or the screen, or going back, pauses. */
export function usePause() {
  const navigation = useNavigation();
  const [isPaused, setIsPaused] = useState(false);
  usePreventRemove(true, () => setIsPaused(true));
  useEffect(() => navigation.addListener('blur', () => setIsPaused(true)), [navigation]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setIsPaused(true);
    });
    return () => subscription.remove();
  }, []);
  return [isPaused, setIsPaused];
}
