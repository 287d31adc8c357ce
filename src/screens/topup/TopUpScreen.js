import { useState } from 'react';
import { DialActions } from '../../components/DialActions';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { PhoneNumberField } from '../../components/PhoneNumberField';
import { Button, Screen } from '../../components/ui';
import { VoucherPinField } from '../../components/VoucherPinField';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useOperatorLookup } from '../../hooks/useOperatorLookup';
import { usePayment } from '../../hooks/usePayment';
import { useIsOffline } from '../../lib/stores/connectivityStore';
import { parseVoucherPin } from '../../lib/voucherPin';

export function TopUpScreen({ route, navigation }) {
  const { t, formatMsisdn } = useFormat();
  const { msisdn } = useActiveNumber();
  const isOffline = useIsOffline();
  const payment = usePayment();
  const [number, setNumber] = useState(formatMsisdn(msisdn));
  const lookup = useOperatorLookup(number);
  // The scanner and a card's link fill the PIN through the route.
  const pinText = route.params?.voucherPin ?? '';
  const voucherPin = parseVoucherPin(pinText);

  function confirmTopUp() {
    const request = {
      path: '/topups',
      body: { msisdn: lookup.recipient.msisdn, paymentSource: 'voucher' },
      title: t('topup.transactionTitle'),
      rows: [
        { label: t('payment.to'), value: formatMsisdn(lookup.recipient.msisdn) },
        { label: t('payment.operator'), value: lookup.recipient.operator },
        { label: t('payment.paidWith'), value: t('payment.sources.voucher') },
      ],
    };
    payment.start(request, { secrets: { voucherPin } });
  }

  const footer = (
    <Button
      label={t('common.continue')}
      isDisabled={!voucherPin || !lookup.recipient}
      onPress={confirmTopUp}
    />
  );
  return (
    <Screen title={t('common.topUp')} footer={footer}>
      <PhoneNumberField value={number} onChangeText={setNumber} lookup={lookup} hasContactPicker />
      <VoucherPinField
        value={pinText}
        onChangeText={(text) => navigation.setParams({ voucherPin: text })}
      />
      <Button
        variant="outline"
        icon="maximize"
        label={t('scanner.title')}
        onPress={() => navigation.navigate('Scanner')}
      />
      {isOffline && <DialActions actions={['topup']} voucherPin={voucherPin} />}
      <PaymentSheet payment={payment} />
    </Screen>
  );
}
