import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { queryClient } from './queryCache';
import { setIsOffline } from './stores/connectivityStore';

/** Refetches after a network change or a return to the app. Returns a function that stops this. */
export function watchConnectivity() {
  // The probe would call a host other than the API, and it fails behind many VPNs.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let wasConnected = true;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === wasConnected) return;
    wasConnected = isConnected;
    setIsOffline(!isConnected);
    // The API has the last word: any response clears the offline state.
    queryClient.refetchQueries({ type: 'active' });
  });
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  return () => {
    stopNetInfo();
    appStateSubscription.remove();
  };
}
