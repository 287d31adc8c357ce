import { captureRef } from 'react-native-view-shot';

async function downloadViewAsImage(viewRef) {
  const href = await captureRef(viewRef.current, { format: 'png', result: 'data-uri' });
  Object.assign(document.createElement('a'), { href, download: 'seinpan.png' }).click();
}

/** The browser's stand-ins for the modules that index.js hands to App. */
export const browserModules = {
  secureStore: {
    getItemAsync: async (key) => localStorage.getItem(key),
    setItemAsync: async (key, value) => localStorage.setItem(key, value),
    deleteItemAsync: async (key) => localStorage.removeItem(key),
  },
  pickContactNumber: async () => window.prompt('Contact picker: enter a phone number') ?? undefined,
  shareViewAsImage: downloadViewAsImage,
  loadStoreMap: () => require('./StoreMap'),
};
