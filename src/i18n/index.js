import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as my from './my';

export const i18n = createInstance();

// English plurals have `_one` and `_other` keys. Burmese has no plural, so its keys have no suffix.
i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, my: { translation: { ...my } } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
