import { useState } from 'react';
import { AmountField } from '../../components/AmountField';
import { DialActions } from '../../components/DialActions';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { PaymentSourcePicker } from '../../components/payments/PaymentSourcePicker';
import { PhoneNumberField } from '../../components/PhoneNumberField';
import { Button, IconButton, Notice, QueryView, Screen } from '../../components/ui';
import { VoucherPinField } from '../../components/VoucherPinField';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useParamsChange } from '../../hooks/useParamsChange';
import { usePayment } from '../../hooks/usePayment';
import { useWallet } from '../../hooks/useWallet';
import { parseAmount } from '../../lib/amounts';
import { useIsOffline } from '../../lib/stores/connectivityStore';
import { parseVoucherPin } from '../../lib/voucherPin';
import { ON_NET_OPERATOR, buildTopUpRequest } from '../../lib/walletRequests';
import { useTopUpRecipient } from './useTopUpRecipient';

const SOURCES = ['wallet', 'voucher'];
const PRESETS_MMK = [1000, 3000, 5000, 10_000, 20_000, 50_000];

function LoanNotice({ msisdn }) {
  const { t, formatMoney } = useFormat();
  const home = useHome().data;
  if (!home?.loanOwedMMK || home.msisdn !== msisdn) return null;
  return <Notice message={t('topup.loanNotice', { amount: formatMoney(home.loanOwedMMK) })} />;
}

/** `route.params.voucherPin`, from the scanner or a card's link, selects the card as the source. */
export function TopUpScreen({ route, navigation }) {
  const format = useFormat();
  const { t, formatMsisdn } = format;
  const { msisdn: activeMsisdn } = useActiveNumber();
  const isOffline = useIsOffline();
  const configQuery = useAppConfig();
  const wallet = useWallet().data;
  const payment = usePayment();
  const { params = {} } = route;
  const [number, setNumber] = useState(formatMsisdn(String(params.msisdn ?? activeMsisdn)));
  const [paymentSource, setPaymentSource] = useState(
    params.voucherPin === undefined ? 'wallet' : 'voucher',
  );
  const [amountText, setAmountText] = useState('');
  const [pinText, setPinText] = useState(params.voucherPin ?? '');
  const lookup = useTopUpRecipient(number);

  useParamsChange(route.params, ({ voucherPin }) => {
    if (voucherPin === undefined) return;
    setPaymentSource('voucher');
    setPinText(voucherPin);
  });

  const { recipient } = lookup;
  const isCard = paymentSource === 'voucher';
  const isOffNet = Boolean(recipient) && recipient.operator !== ON_NET_OPERATOR;
  const voucherPin = parseVoucherPin(pinText);
  const amountMMK = configQuery.data && parseAmount(amountText, configQuery.data.topup).amountMMK;
  const isComplete = recipient && (isCard ? voucherPin && !isOffNet : amountMMK);
  const openScanner = () => navigation.navigate('Scanner');

  function confirmTopUp() {
    const order = { ...recipient, paymentSource };
    if (isCard) {
      payment.start(buildTopUpRequest(order, format), { secrets: { voucherPin } });
    } else if (wallet === null) {
      navigation.navigate('OpenWallet');
    } else {
      const request = buildTopUpRequest({ ...order, amountMMK }, format);
      payment.start({ ...request, sourceBalanceMMK: wallet?.balanceMMK });
    }
  }

  return (
    <Screen
      title={t('common.topUp')}
      trailing={
        !isCard && (
          <IconButton isFramed icon="maximize" label={t('scanner.title')} onPress={openScanner} />
        )
      }
      footer={
        <Button label={t('common.continue')} isDisabled={!isComplete} onPress={confirmTopUp} />
      }
    >
      <PhoneNumberField value={number} onChangeText={setNumber} lookup={lookup} hasContactPicker />
      <PaymentSourcePicker sources={SOURCES} value={paymentSource} onChange={setPaymentSource} />
      {isCard && isOffNet && (
        <Notice tone="warning" message={t('topup.cardOnNetOnly', recipient)} />
      )}
      {isCard ? (
        <>
          <VoucherPinField value={pinText} onChangeText={setPinText} />
          <Button
            variant="outline"
            icon="maximize"
            label={t('scanner.title')}
            onPress={openScanner}
          />
        </>
      ) : (
        <QueryView query={configQuery} skeletonHeights={[76, 96]} hasStaleNotice={false}>
          {(config) => (
            <AmountField
              value={amountText}
              onChangeText={setAmountText}
              range={config.topup}
              presetsMMK={PRESETS_MMK}
            />
          )}
        </QueryView>
      )}
      <LoanNotice msisdn={recipient?.msisdn} />
      {isOffline && <DialActions actions={['topup']} voucherPin={voucherPin} />}
      <PaymentSheet payment={payment} />
    </Screen>
  );
}
