import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter } from '../lib/formatter';

/** Returns `t` and the formatting functions of the current language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatter(t, i18n.language), [t, i18n.language]);
}
