import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { getSecretField } from '../../lib/payments';
import { Amount, Button, Card, Column, DetailRows, ErrorNotice, Notice, Sheet, Text } from '../ui';
import { WalletPinEntry } from './WalletPinEntry';

const TOPUP_ERROR_CODES = ['INSUFFICIENT_FUNDS', 'BALANCE_EXPIRED'];
const PIN_ERROR_CODES = ['WALLET_PIN_INCORRECT', 'WALLET_LOCKED'];

/** NaN if the request has no amount or no known balance. */
const getBalanceAfter = ({ sourceBalanceMMK, amountMMK }) => sourceBalanceMMK - amountMMK;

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

function Details({ request }) {
  const { t, formatMoney } = useFormat();
  const balanceAfterMMK = getBalanceAfter(request);
  const balanceRow = balanceAfterMMK >= 0 && {
    label: t('payment.balanceAfter'),
    value: formatMoney(balanceAfterMMK),
  };
  return (
    <Card>
      <DetailRows rows={[...(request.rows ?? []), balanceRow]} />
    </Card>
  );
}

function Problem({ request, error }) {
  const { t, formatMoney } = useFormat();
  const shortfallMMK = -getBalanceAfter(request);
  if (error?.isRefusal) return <ErrorNotice error={error} />;
  if (error) return <Notice tone="danger" icon="wifi-off" message={t('payment.notSent')} />;
  // The cached balance can be out of date, so a shortfall only warns and the server decides.
  if (shortfallMMK > 0)
    return (
      <Notice
        tone="warning"
        message={t('payment.shortfall', { amount: formatMoney(shortfallMMK) })}
      />
    );
  return request.warning ? <Notice tone="warning" message={request.warning} /> : null;
}

function Actions({ request, attempt: { error, isPending }, onConfirm, onClose }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const lacksFunds = getBalanceAfter(request) < 0 || TOPUP_ERROR_CODES.includes(error?.code);
  const needsTopUp = request.body.paymentSource === 'main' && lacksFunds;
  const isRetry = error && error.code !== 'PRICE_CHANGED';

  function openTopUp() {
    onClose();
    openScreen('TopUp');
  }

  return (
    <>
      <Problem request={request} error={error} />
      {needsTopUp && (
        <Button label={t('common.topUp')} icon="plus" isDisabled={isPending} onPress={openTopUp} />
      )}
      <Button
        variant={needsTopUp ? 'outline' : 'primary'}
        label={isRetry ? t('common.retry') : (request.confirmLabel ?? t('common.confirm'))}
        isLoading={isPending}
        onPress={onConfirm}
      />
    </>
  );
}

function OpenPaymentSheet({ payment: { draft, attempt, close }, children }) {
  const { t } = useFormat();
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const { request } = draft;
  const sheetProps = { isLocked: attempt.isPending, onClose: close };

  function submitPin(walletPin) {
    // A refusal that is not about the PIN returns to the confirmation.
    const onError = (error) => setIsEnteringPin(PIN_ERROR_CODES.includes(error.code));
    attempt.mutate({ walletPin }, { onError });
  }

  function confirm() {
    if (getSecretField(request) !== 'walletPin') return attempt.mutate();
    attempt.reset();
    setIsEnteringPin(true);
  }

  if (isEnteringPin) {
    return (
      <Sheet title={t('payment.enterPin')} {...sheetProps}>
        <Summary request={request} />
        <WalletPinEntry attempt={attempt} onComplete={submitPin} onClose={close} />
      </Sheet>
    );
  }

  const actions = (
    <Actions request={request} attempt={attempt} onConfirm={confirm} onClose={close} />
  );
  return (
    <Sheet title={t('payment.confirmTitle')} footer={actions} {...sheetProps}>
      <Summary request={request} />
      <Details request={request} />
      {children && (
        <Column gap="md" style={{ pointerEvents: attempt.isPending ? 'none' : 'auto' }}>
          {children}
        </Column>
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
