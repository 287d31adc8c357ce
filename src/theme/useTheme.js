import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../lib/stores/preferencesStore';
import { palettes } from './tokens';

const ForcedSchemeContext = createContext(null);

/** Fixes the scheme of its children, for a surface that is dark in both themes: `value="dark"`. */
export const ForcedScheme = ForcedSchemeContext.Provider;

export function useTheme() {
  const forcedScheme = useContext(ForcedSchemeContext);
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = forcedScheme ?? (preference === 'system' ? systemScheme : preference);
  return { scheme, colors: palettes[scheme] };
}
