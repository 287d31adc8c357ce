import * as Clipboard from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

/** iOS refuses to dial a code with `*` or `#` for an app, so there the user pastes it. */
export const canDialShortCodes = () => Platform.OS !== 'ios';

export async function dialOrCopyShortCode(shortCode) {
  if (canDialShortCodes()) await Linking.openURL(`tel:${encodeURIComponent(shortCode)}`);
  else await Clipboard.setStringAsync(shortCode);
}
