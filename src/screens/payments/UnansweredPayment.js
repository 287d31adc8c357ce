import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import {
  Button,
  Card,
  DetailRows,
  ErrorNotice,
  Notice,
  Screen,
  showToast,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { usePayment } from '../../hooks/usePayment';
import { cancelPayment } from '../../lib/payments';
import { StatusHero } from './StatusHero';

/** A payment that has had no answer: still unknown, or known not to have arrived. */
export function UnansweredPayment({ tracking: { payment, status, isPolling, query } }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { id, request } = payment;
  // A retry makes the status `pending`, so its sheet is rendered outside the footer.
  const retry = usePayment({ onSent: () => query.refetch() });
  const cancellation = useMutation({
    mutationFn: () => cancelPayment(id),
    onSuccess(isCancelled) {
      if (!isCancelled) return;
      showToast(t('payment.cancelled'));
      navigation.goBack();
    },
  });

  const pendingMessage = t(isPolling ? 'payment.checking' : 'payment.stillUnknown');
  const footer =
    status === 'notReceived' ? (
      <>
        <Button
          icon="refresh-cw"
          label={t('common.retry')}
          isDisabled={cancellation.isPending}
          onPress={() => retry.start(request, { id })}
        />
        <Button
          variant="outline"
          label={t('payment.cancel')}
          isLoading={cancellation.isPending}
          onPress={cancellation.mutate}
        />
      </>
    ) : (
      <>
        {!isPolling && (
          <Button
            label={t('payment.checkAgain')}
            isLoading={query.isFetching}
            onPress={query.refetch}
          />
        )}
        <Button
          variant="outline"
          label={t('payment.goHome')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </>
    );

  return (
    <Screen footer={footer}>
      <StatusHero
        status={status}
        title={t(`payment.titles.${status}`)}
        amountMMK={request.amountMMK}
      />
      <Notice
        tone="warning"
        message={status === 'notReceived' ? t('payment.notReceived') : pendingMessage}
      />
      <ErrorNotice error={cancellation.error} />
      <Card>
        <DetailRows
          rows={[{ label: t('payment.payment'), value: request.title }, ...(request.rows ?? [])]}
        />
      </Card>
      <PaymentSheet payment={retry} />
    </Screen>
  );
}
