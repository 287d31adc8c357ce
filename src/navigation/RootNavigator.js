import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useAccountStore } from '../lib/stores/accountStore';
import { usePreferencesStore } from '../lib/stores/preferencesStore';
import { authRoutes } from '../screens/auth/routes';
import { useTheme } from '../theme';
import { linking } from './linking';
import { stackRoutes } from './stackRoutes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator();

const SIGNED_IN_ROUTES = { Tabs: () => Tabs, ...stackRoutes };
const LANGUAGE_ROUTES = {
  Language: () => require('../screens/auth/LanguageScreen').LanguageScreen,
};
const LINKING_AFTER_SIGN_OUT = { ...linking, getInitialURL: () => null };
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = { formatter: () => 'Seinpan' };

function useRoutes() {
  const hasLanguage = usePreferencesStore((state) => state.language !== null);
  const isSignedIn = useAccountStore((state) => state.user !== null);
  if (isSignedIn) return SIGNED_IN_ROUTES;
  return hasLanguage ? authRoutes : LANGUAGE_ROUTES;
}

function useSignOutCount() {
  const [signOutCount, setSignOutCount] = useState(0);
  useEffect(
    () =>
      useAccountStore.subscribe((state, previousState) => {
        if (previousState.user && !state.user) setSignOutCount((count) => count + 1);
      }),
    [],
  );
  return signOutCount;
}

/** A sign-out replaces the container, so that no screen of the account stays for a transition. */
export function RootNavigator() {
  const signOutCount = useSignOutCount();
  const { scheme, colors } = useTheme();
  const routes = useRoutes();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer
      key={signOutCount}
      linking={signOutCount > 0 ? LINKING_AFTER_SIGN_OUT : linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {/* A link that arrives before sign-in, such as an invitation, opens after it. */}
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {Object.entries(routes).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
