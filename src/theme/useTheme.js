import { createContext, useContext } from 'react';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { usePreferencesStore } from '../lib/stores/preferencesStore';
import { palettes } from './tokens';

// One system listener serves every component that reads the theme.
const useSystemAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemAppearance.setState({ colorScheme }));

const ForcedSchemeContext = createContext(null);

/** Fixes the scheme of its children, for a surface that is dark in both themes: `value="dark"`. */
export const ForcedScheme = ForcedSchemeContext.Provider;

export function useTheme() {
  const forcedScheme = useContext(ForcedSchemeContext);
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useSystemAppearance(({ colorScheme }) =>
    colorScheme === 'light' ? 'light' : 'dark',
  );
  const scheme = forcedScheme ?? (preference === 'system' ? systemScheme : preference);
  return { scheme, colors: palettes[scheme] };
}
