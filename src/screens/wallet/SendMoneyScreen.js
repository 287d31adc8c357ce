import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { PhoneNumberField } from '../../components/PhoneNumberField';
import { Button, ErrorNotice, IconButton, Screen, TextField } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useParamsChange } from '../../hooks/useParamsChange';
import { usePayment } from '../../hooks/usePayment';
import { loadTransferRequest } from '../../lib/walletRequests';
import { AvailableBalance } from './AvailableBalance';
import { OutgoingAmountField, parseOutgoingAmount } from './OutgoingAmountField';
import { readPaymentLink } from './paymentLink';
import { RecentRecipients } from './RecentRecipients';
import { WalletGate } from './WalletGate';

const PRESETS_MMK = [5000, 10_000, 50_000];
const NUMBER_ERROR_CODES = ['MSISDN_INVALID', 'RECIPIENT_WALLET_NOT_FOUND', 'TRANSFER_TO_SELF'];

function SendMoney({ title, wallet, config, params }) {
  const format = useFormat();
  const { t } = format;
  const { openScreen } = useOpenScreen();
  const payment = usePayment();
  const [form, setForm] = useState({ ...readPaymentLink(params), note: '' });
  const updateForm = (fields) => setForm((currentForm) => ({ ...currentForm, ...fields }));
  const [typedAmountText, setTypedAmountText] = useState('');
  useParamsChange(params, (nextParams) => {
    const link = readPaymentLink(nextParams);
    updateForm({ number: link.number, amountText: link.amountText || typedAmountText });
  });

  function changeAmount(text) {
    setTypedAmountText(text);
    updateForm({ amountText: text });
  }

  const { number, amountText, note } = form;
  const amountMMK = parseOutgoingAmount(amountText, wallet);
  const preview = useMutation({
    mutationFn: (order) => loadTransferRequest(order, format),
    onSuccess: (request) => payment.start({ ...request, sourceBalanceMMK: wallet.balanceMMK }),
  });
  const error = preview.variables?.toMsisdn === number ? preview.error : null;
  const isNumberError = NUMBER_ERROR_CODES.includes(error?.code);

  const footer = (
    <>
      {!isNumberError && <ErrorNotice error={error} />}
      <Button
        label={t('common.continue')}
        isDisabled={!number.trim() || !amountMMK}
        isLoading={preview.isPending}
        onPress={() =>
          preview.mutate({ toMsisdn: number, amountMMK, note: note.trim() || undefined })
        }
      />
    </>
  );
  const scanButton = (
    <IconButton
      isFramed
      icon="maximize"
      label={t('scanner.title')}
      onPress={() => openScreen('Scanner')}
    />
  );
  return (
    <Screen title={title} trailing={scanButton} footer={footer}>
      <AvailableBalance wallet={wallet} />
      <PhoneNumberField
        label={t('wallet.send.recipient')}
        hasContactPicker
        value={number}
        onChangeText={(text) => updateForm({ number: text })}
        error={isNumberError ? error.message : undefined}
      />
      <RecentRecipients typedNumber={number} onSelect={(text) => updateForm({ number: text })} />
      <OutgoingAmountField
        wallet={wallet}
        presetsMMK={PRESETS_MMK}
        value={amountText}
        onChangeText={changeAmount}
      />
      <TextField
        label={t('wallet.send.note')}
        icon="message-square"
        maxLength={config.transfer.maxNoteLength}
        value={note}
        onChangeText={(text) => updateForm({ note: text })}
      />
      <PaymentSheet payment={payment} />
      <DiscardGuard hasInput={Boolean(typedAmountText || note)} />
    </Screen>
  );
}

export function SendMoneyScreen({ route }) {
  const { t } = useFormat();
  return (
    <WalletGate title={t('wallet.send.title')}>
      {(props) => <SendMoney {...props} params={route.params} />}
    </WalletGate>
  );
}
