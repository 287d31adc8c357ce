import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { getSecretField } from '../../lib/payments';
import { Amount, Button, Card, Column, DetailRows, ErrorNotice, Notice, Sheet, Text } from '../ui';
import { WalletPinEntry } from './WalletPinEntry';

const TOPUP_ERROR_CODES = ['INSUFFICIENT_FUNDS', 'BALANCE_EXPIRED'];
const PIN_ERROR_CODES = ['WALLET_PIN_INCORRECT', 'WALLET_LOCKED'];

function Summary({ request: { title, amountMMK } }) {
  return (
    <Column align="center">
      <Text tone="secondary" align="center">
        {title}
      </Text>
      {amountMMK !== undefined && <Amount value={amountMMK} />}
    </Column>
  );
}

function Confirmation({ request, attempt, onConfirm, onClose, children }) {
  const { t, formatMoney } = useFormat();
  const { openScreen } = useOpenScreen();
  const {
    rows = [],
    amountMMK,
    sourceBalanceMMK,
    warning,
    confirmLabel = t('common.confirm'),
  } = request;
  const { error } = attempt;
  const balanceAfterMMK = sourceBalanceMMK - amountMMK;
  const balanceRow = balanceAfterMMK >= 0 && {
    label: t('payment.balanceAfter'),
    value: formatMoney(balanceAfterMMK),
  };
  // The cached balance can be out of date, so a shortfall warns and the server decides.
  const isShort = balanceAfterMMK < 0;
  const needsTopUp =
    request.body.paymentSource === 'main' && (isShort || TOPUP_ERROR_CODES.includes(error?.code));
  const isRetry = error && error.code !== 'PRICE_CHANGED';

  function openTopUp() {
    onClose();
    openScreen('TopUp');
  }

  return (
    <>
      <Card>
        <DetailRows rows={[...rows, balanceRow]} />
      </Card>
      {children && (
        <Column gap="md" style={{ pointerEvents: attempt.isPending ? 'none' : 'auto' }}>
          {children}
        </Column>
      )}
      {Boolean(warning) && <Notice tone="warning" message={warning} />}
      {isShort && !error && (
        <Notice
          tone="warning"
          message={t('payment.shortfall', { amount: formatMoney(-balanceAfterMMK) })}
        />
      )}
      <PaymentError error={error} />
      {needsTopUp && (
        <Button
          label={t('common.topUp')}
          icon="plus"
          isDisabled={attempt.isPending}
          onPress={openTopUp}
        />
      )}
      <Button
        variant={needsTopUp ? 'outline' : 'primary'}
        label={isRetry ? t('common.retry') : confirmLabel}
        isLoading={attempt.isPending}
        onPress={onConfirm}
      />
    </>
  );
}

function PaymentError({ error }) {
  const { t } = useFormat();
  if (error && !error.isRefusal)
    return <Notice tone="danger" icon="wifi-off" message={t('payment.notSent')} />;
  return <ErrorNotice error={error} />;
}

function OpenPaymentSheet({ payment: { draft, attempt, close }, children }) {
  const { t } = useFormat();
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const needsPin = getSecretField(draft.request) === 'walletPin';

  function submitPin(walletPin) {
    // A refusal that is not about the PIN returns to the confirmation.
    attempt.mutate(
      { walletPin },
      { onError: (error) => setIsEnteringPin(PIN_ERROR_CODES.includes(error.code)) },
    );
  }

  function confirm() {
    if (!needsPin) return attempt.mutate();
    attempt.reset();
    setIsEnteringPin(true);
  }

  return (
    <Sheet
      title={t(isEnteringPin ? 'payment.enterPin' : 'payment.confirmTitle')}
      isLocked={attempt.isPending}
      onClose={close}
    >
      <Summary request={draft.request} />
      {isEnteringPin ? (
        <WalletPinEntry attempt={attempt} onComplete={submitPin} onClose={close} />
      ) : (
        <Confirmation request={draft.request} attempt={attempt} onConfirm={confirm} onClose={close}>
          {children}
        </Confirmation>
      )}
    </Sheet>
  );
}

/**
 * The confirmation, and the PIN if the wallet pays, of the payment that usePayment started.
 * `children` are options of the purchase, shown below its details.
 */
export function PaymentSheet({ payment, children }) {
  if (!payment.draft) return null;
  return (
    <OpenPaymentSheet key={payment.draft.id} payment={payment}>
      {children}
    </OpenPaymentSheet>
  );
}
