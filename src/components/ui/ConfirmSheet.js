import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before a destructive action. `mutation` supplies the action's progress and error. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  mutation,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const isPending = mutation?.isPending;
  return (
    <Sheet title={title} isLocked={isPending} onClose={onClose}>
      <Text tone="secondary">{message}</Text>
      <ErrorNotice error={mutation?.error} />
      <Button variant="danger" label={confirmLabel} isLoading={isPending} onPress={onConfirm} />
      <Button
        variant="outline"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
