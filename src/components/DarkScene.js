import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ForcedScheme } from '../theme';

/** Makes a screen and its status bar dark in both themes. */
export function DarkScene({ children }) {
  const isFocused = useIsFocused();
  return (
    <ForcedScheme value="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ForcedScheme>
  );
}
