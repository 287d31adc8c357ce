import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/Toast';

/** Returns a function that copies text and confirms it. */
export function useCopyText() {
  const { t } = useTranslation();
  return async (text) => {
    await Clipboard.setStringAsync(text);
    showToast(t('common.copied'));
  };
}
