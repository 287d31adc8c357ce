import { i18n } from '../i18n';
import { updateProfile } from './api/profileClient';
import { useAccountStore } from './stores/accountStore';
import { usePreferencesStore } from './stores/preferencesStore';

/** Each language under its own name. */
export const LANGUAGE_OPTIONS = [
  { value: 'my', label: 'မြန်မာ' },
  { value: 'en', label: 'English' },
];

/** Switches the interface at once, and the language of SMS if the API can be reached. */
export async function changeLanguage(language) {
  await i18n.changeLanguage(language);
  await usePreferencesStore.setState({ language });
  if (useAccountStore.getState().user) updateProfile({ language }).catch(() => {});
}
