import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { describeTransaction } from '../../components/transactions/describeTransaction';
import { Button, IconButton, ListGroup, ListRow, Notice, Screen } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePayment } from '../../hooks/usePayment';
import { useShareView } from '../../hooks/useShareView';
import { playErrorHaptic, playSuccessHaptic } from '../../lib/haptics';
import { removePayment } from '../../lib/stores/paymentsStore';
import { spacing, useTheme } from '../../theme';
import { ReceiptDetails } from './ReceiptDetails';
import { RepeatButton } from './RepeatButton';
import { STATUS_APPEARANCES } from './statusAppearances';
import { StatusHero } from './StatusHero';

/** The server's answer to a payment. `payment` is this phone's record, if it has just sent it. */
export function Receipt({ transaction, payment, onRefresh }) {
  const format = useFormat();
  const { t } = format;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { openScreen } = useOpenScreen();
  const { viewRef, isSharing, share } = useShareView();
  const retry = usePayment({ onSent: (transactionId) => navigation.setParams({ transactionId }) });
  const [sentRequest] = useState(payment?.request);
  const { id, status, amountMMK } = transaction;
  const { successTitle, statusTexts, repeat, nextSteps } = describeTransaction(transaction, format);
  const defaultTexts = {
    success: { title: successTitle },
    pending: { title: t('payment.titles.pending'), message: t('payment.inProgress') },
    failed: { title: t('payment.titles.failed'), message: t('payment.failedMessage') },
  };
  const { title, message } = statusTexts?.[status] ?? defaultTexts[status];

  useEffect(() => {
    if (!sentRequest || status === 'pending') return;
    removePayment(id);
    if (status === 'success') playSuccessHaptic();
    else playErrorHaptic();
  }, [id, status, sentRequest]);

  const canRetry = status === 'failed' && Boolean(sentRequest);
  const footer = (
    <>
      {canRetry && (
        <Button
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={() => retry.start(sentRequest)}
        />
      )}
      <Button
        variant={canRetry ? 'outline' : 'primary'}
        label={t('common.done')}
        onPress={() => (sentRequest ? navigation.popTo('Tabs') : navigation.goBack())}
      />
    </>
  );
  const shareButton = status === 'success' && (
    <IconButton isFramed icon="share-2" label={t('payment.shareReceipt')} onPress={share} />
  );

  return (
    <Screen
      footer={footer}
      trailing={shareButton}
      onRefresh={status === 'pending' ? onRefresh : undefined}
    >
      <View
        ref={viewRef}
        collapsable={false}
        style={{
          gap: spacing.md,
          marginHorizontal: -spacing.gutter,
          marginBottom: -spacing.md,
          paddingHorizontal: spacing.gutter,
          paddingBottom: spacing.md,
          backgroundColor: colors.background,
        }}
      >
        <StatusHero key={status} status={status} title={title} amountMMK={amountMMK} />
        {message && <Notice tone={STATUS_APPEARANCES[status].tone} message={message} />}
        <ReceiptDetails transaction={transaction} hidesBalance={isSharing} />
      </View>
      {nextSteps.some(Boolean) && (
        <ListGroup>
          {nextSteps.filter(Boolean).map(({ screen, params, ...rowProps }) => (
            <ListRow
              key={rowProps.title}
              onPress={() => openScreen(screen, params)}
              {...rowProps}
            />
          ))}
        </ListGroup>
      )}
      {status === 'success' && repeat && <RepeatButton {...repeat} />}
      <PaymentSheet payment={retry} />
    </Screen>
  );
}
