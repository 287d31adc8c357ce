import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppLeave } from '../../hooks/useAppLeave';

/** Returns `[isPaused, setIsPaused]`. Leaving the app or the screen, or going back, pauses. */
export function usePause() {
  const navigation = useNavigation();
  const [isPaused, setIsPaused] = useState(false);
  usePreventRemove(true, () => setIsPaused(true));
  useEffect(() => navigation.addListener('blur', () => setIsPaused(true)), [navigation]);
  useAppLeave(() => setIsPaused(true));
  return [isPaused, setIsPaused];
}
