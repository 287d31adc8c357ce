import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useWallet } from '../../hooks/useWallet';
import { useIsBalanceHidden } from '../../lib/balanceVisibility';
import { getSecretField, isSamePayment } from '../../lib/payments';
import { usePaymentsStore } from '../../lib/stores/paymentsStore';
import { parseVoucherPin } from '../../lib/voucherPin';
import { Amount, Button, Card, Column, DetailRows, ErrorNotice, Notice, Sheet, Text } from '../ui';
import { VoucherPinField } from '../VoucherPinField';
import { WalletPinEntry } from './WalletPinEntry';

const TOPUP_ERROR_CODES = ['INSUFFICIENT_FUNDS', 'BALANCE_EXPIRED'];
const PIN_ERROR_CODES = ['WALLET_PIN_INCORRECT', 'WALLET_LOCKED'];

/** NaN if the request has no amount or no known balance. */
const getBalanceAfter = ({ sourceBalanceMMK, amountMMK }) => sourceBalanceMMK - amountMMK;

/** Returns the id of a stored payment that `draft` would repeat under another key, or undefined. */
function useRepeatedPaymentId(draft) {
  const payments = usePaymentsStore((state) => state.payments);
  if (draft.id in payments) return undefined;
  return Object.values(payments).find(({ request }) => isSamePayment(request, draft.request))?.id;
}

function Summary({ request: { title, amountMMK } }) {
  if (amountMMK === undefined)
    return (
      <Text variant="title" align="center">
        {title}
      </Text>
    );
  return (
    <Column align="center">
      <Text tone="secondary" align="center">
        {title}
      </Text>
      <Amount value={amountMMK} />
    </Column>
  );
}

function Details({ request }) {
  const { t, formatMoney } = useFormat();
  const balanceAfterMMK = getBalanceAfter(request);
  const isHidden = useIsBalanceHidden() && getSecretField(request) === 'walletPin';
  const balanceRow = !isHidden &&
    balanceAfterMMK >= 0 && {
      label: t('payment.balanceAfter'),
      value: formatMoney(balanceAfterMMK),
    };
  return (
    <Card>
      <DetailRows rows={[...(request.rows ?? []), balanceRow]} />
    </Card>
  );
}

function Problem({ request, error, isRepeat }) {
  const { t, formatMoney } = useFormat();
  const shortfallMMK = -getBalanceAfter(request);
  if (error?.code === 'NETWORK_ERROR')
    return <Notice tone="danger" icon="wifi-off" message={t('payment.notSent')} />;
  if (error) return <ErrorNotice error={error} />;
  if (isRepeat) return <Notice tone="warning" message={t('payment.repeatsUnresolved')} />;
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

function Actions({ payment: { draft, attempt, close }, canConfirm, onConfirm }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const { request } = draft;
  const { error, isPending } = attempt;
  const repeatedId = useRepeatedPaymentId(draft);
  const lacksFunds = getBalanceAfter(request) < 0 || TOPUP_ERROR_CODES.includes(error?.code);
  const isRetry = error && error.code !== 'PRICE_CHANGED';

  const buildAction = (label, screenName, params) => ({
    label,
    onPress() {
      close();
      openScreen(screenName, params);
    },
  });

  /** Returns the step that is advised instead of confirming, if there is one. */
  function findAdvisedAction() {
    if (repeatedId)
      return buildAction(t('payment.viewEarlier'), 'Receipt', { transactionId: repeatedId });
    if (request.body.paymentSource === 'main' && lacksFunds)
      return {
        ...buildAction(t('common.topUp'), 'TopUp', { msisdn: request.body.msisdn }),
        icon: 'plus',
      };
    return undefined;
  }

  const advisedAction = findAdvisedAction();
  return (
    <>
      <Problem request={request} error={error} isRepeat={Boolean(repeatedId)} />
      {advisedAction && <Button {...advisedAction} isDisabled={isPending} />}
      <Button
        variant={advisedAction ? 'outline' : 'primary'}
        label={isRetry ? t('common.retry') : (request.confirmLabel ?? t('common.confirm'))}
        isLoading={isPending}
        isDisabled={!canConfirm}
        onPress={onConfirm}
      />
    </>
  );
}

function OpenPaymentSheet({ payment, children }) {
  const { t } = useFormat();
  const { draft, attempt, submit, close } = payment;
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const wallet = useWallet({ enabled: isEnteringPin }).data;
  const [voucherPinText, setVoucherPinText] = useState('');
  const { request } = draft;
  const secretField = getSecretField(request);
  // A card PIN is never stored, so a retry asks for it again.
  const needsVoucherPin = secretField === 'voucherPin' && !draft.secrets;
  const voucherPin = parseVoucherPin(voucherPinText);
  const sheetProps = { isLocked: attempt.isPending, onClose: close };

  function submitPin(walletPin) {
    // A refusal that is not about the PIN returns to the confirmation.
    const onError = (error) => setIsEnteringPin(PIN_ERROR_CODES.includes(error.code));
    submit({ walletPin }, { onError });
  }

  function confirm() {
    if (needsVoucherPin) return submit({ voucherPin });
    if (secretField !== 'walletPin') return submit();
    attempt.reset();
    setIsEnteringPin(true);
  }

  if (isEnteringPin) {
    const canEnterPin = wallet === undefined || wallet?.status === 'active';
    return (
      <Sheet title={t(canEnterPin ? 'payment.enterPin' : 'payment.payment')} {...sheetProps}>
        <Summary request={request} />
        <WalletPinEntry attempt={attempt} onComplete={submitPin} onClose={close} />
      </Sheet>
    );
  }

  const actions = (
    <Actions
      payment={payment}
      canConfirm={!needsVoucherPin || Boolean(voucherPin)}
      onConfirm={confirm}
    />
  );
  return (
    <Sheet title={t('payment.confirmTitle')} footer={actions} {...sheetProps}>
      <Summary request={request} />
      {needsVoucherPin && (
        <VoucherPinField value={voucherPinText} onChangeText={setVoucherPinText} />
      )}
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
