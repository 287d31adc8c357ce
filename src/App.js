import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Toast } from './components/ui';
import { watchConnectivity } from './lib/connectivity';
import { queryClient } from './lib/queryCache';
import { startApp } from './lib/startApp';
import { RootNavigator } from './navigation/RootNavigator';

SplashScreen.preventAutoHideAsync();

/** The entry point passes `apiOptions` (axios defaults) and `nativeModules`, both constant. */
export function App({ apiOptions, nativeModules }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(watchConnectivity, []);
  useEffect(() => {
    startApp({ apiOptions, nativeModules }).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [apiOptions, nativeModules]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          <Toast />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
