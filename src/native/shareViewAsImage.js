import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/** Opens the share sheet with a picture of a view, which needs `collapsable={false}` on Android. */
export async function shareViewAsImage(viewRef) {
  const fileUri = await captureRef(viewRef, { format: 'png' });
  await shareAsync(fileUri, { mimeType: 'image/png', UTI: 'public.png' });
}
