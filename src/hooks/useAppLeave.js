import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

/** Calls `onLeave` when the app goes to the background or the system covers it. */
export function useAppLeave(onLeave) {
  const handleLeave = useEffectEvent(onLeave);
  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state !== 'active' && handleLeave()),
    ];
    // Android stays `active` under the notification shade, and reports only the lost focus.
    if (Platform.OS === 'android') {
      subscriptions.push(AppState.addEventListener('blur', () => handleLeave()));
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}
