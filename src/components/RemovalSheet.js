import { useMutation } from '@tanstack/react-query';
import { ConfirmSheet } from './ui';

/**
 * Confirms and sends a removal, then calls `onRemoved` and closes. An item that is already gone, as
 * after a retry whose first response was lost, counts as removed. Other props go to ConfirmSheet.
 */
export function RemovalSheet({ onRemove, onRemoved, onClose, ...props }) {
  const removal = useMutation({
    mutationFn: () =>
      onRemove().catch((error) => {
        if (!(error.isRefusal && error.status === 404)) throw error;
      }),
    async onSuccess() {
      onClose();
      await onRemoved();
    },
  });
  return (
    <ConfirmSheet mutation={removal} onConfirm={removal.mutate} onClose={onClose} {...props} />
  );
}
