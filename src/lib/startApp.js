import { loadAsync as loadFonts } from 'expo-font';
import { i18n } from '../i18n';
import { fontAssets } from '../theme/fonts';
import { configureApi } from './api/apiClient';
import { setNativeModules } from './nativeModules';
import { clearSession, restoreSession } from './session';
import { usePreferencesStore } from './stores/preferencesStore';

async function restoreLanguage() {
  await usePreferencesStore.persist.rehydrate();
  await i18n.changeLanguage(usePreferencesStore.getState().language ?? 'en');
}

/** Loads all that the first screen needs from the phone. It makes no request. */
export async function startApp({ apiOptions, nativeModules }) {
  setNativeModules(nativeModules);
  configureApi(apiOptions, clearSession);
  // A part that fails leaves its defaults, with which the app still starts.
  await Promise.allSettled([loadFonts(fontAssets), restoreLanguage(), restoreSession()]);
}
