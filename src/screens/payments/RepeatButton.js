import { useMutation } from '@tanstack/react-query';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { Button, ErrorNotice } from '../../components/ui';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePayment } from '../../hooks/usePayment';

/**
 * Opens the confirmation of a new payment, whose `request` is a PaymentRequest or a function that
 * resolves to one. A payment that needs more input opens its `screen` with `params` instead.
 */
export function RepeatButton({ label, request, screen, params }) {
  const { openScreen } = useOpenScreen();
  const payment = usePayment();
  const preparation = useMutation({
    mutationFn: async () => (typeof request === 'function' ? request() : request),
    onSuccess: (loadedRequest) => payment.start(loadedRequest),
  });

  return (
    <>
      <ErrorNotice error={preparation.error} />
      <Button
        variant="outline"
        icon="repeat"
        label={label}
        isLoading={preparation.isPending}
        onPress={request ? preparation.mutate : () => openScreen(screen, params)}
      />
      <PaymentSheet payment={payment} />
    </>
  );
}
