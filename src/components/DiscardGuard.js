import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormat } from '../hooks/useFormat';
import { ConfirmSheet } from './ui';

/**
 * Asks before the user goes back from a form with input. A sent form leaves without the question,
 * by replacing itself or by being popped from a later screen. Other props override ConfirmSheet's.
 */
export function DiscardGuard({ hasInput, ...sheetProps }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasInput && isFocused, ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function discardInput() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
      {...sheetProps}
    />
  );
}
