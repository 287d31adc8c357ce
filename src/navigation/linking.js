import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { LINK_PREFIX, SCREEN_PATHS } from '../lib/contract';

export const TAB_NAMES = ['Home', 'Packs', 'Wallet', 'Rewards', 'Account'];

function selectPaths(isTab) {
  return Object.fromEntries(
    Object.entries(SCREEN_PATHS).filter(([name]) => TAB_NAMES.includes(name) === isTab),
  );
}

export const linking = {
  prefixes: [LINK_PREFIX],
  config: {
    // A link that starts the app still has Home behind its back button.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: selectPaths(true) }, ...selectPaths(false) },
  },
};

/** Returns the `{name, params}` that a `seinpan://` link opens, or undefined for any other text. */
export function resolveLink(link) {
  if (!link.toLowerCase().startsWith(LINK_PREFIX)) return undefined;
  try {
    const state = getStateFromPath(link.slice(LINK_PREFIX.length), linking.config);
    return state && findFocusedRoute(state);
  } catch {
    // The link has a malformed percent escape.
    return undefined;
  }
}
