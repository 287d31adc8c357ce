import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';

/** Asks before the user leaves a form with input. The form replaces itself once it is sent. */
export function DiscardGuard({ hasInput }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasInput, ({ data: { action } }) => {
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
      title={t('simOrders.discardTitle')}
      message={t('simOrders.discardMessage')}
      confirmLabel={t('simOrders.discard')}
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
}
