import { useState } from 'react';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { Button } from '../../components/ui';
import { VoucherPinSheet } from '../../components/VoucherPinField';
import { useFormat } from '../../hooks/useFormat';
import { usePayment } from '../../hooks/usePayment';
import { getSecretField } from '../../lib/payments';

/** Sends `request` again after a confirmation: under the key `id` if given, else under a new one. */
export function RetryButton({ request, id, onSent }) {
  const { t } = useFormat();
  const payment = usePayment({ onSent });
  const [isAskingForPin, setIsAskingForPin] = useState(false);
  // The balance at the first attempt may have changed.
  const startPayment = (secrets) =>
    payment.start({ ...request, sourceBalanceMMK: undefined }, { id, secrets });

  function submitVoucherPin(voucherPin) {
    setIsAskingForPin(false);
    startPayment({ voucherPin });
  }

  const needsVoucherPin = getSecretField(request) === 'voucherPin';
  return (
    <>
      <Button
        icon="refresh-cw"
        label={t('common.retry')}
        onPress={() => (needsVoucherPin ? setIsAskingForPin(true) : startPayment())}
      />
      {isAskingForPin && (
        <VoucherPinSheet
          submitLabel={t('common.continue')}
          onSubmit={submitVoucherPin}
          onClose={() => setIsAskingForPin(false)}
        />
      )}
      <PaymentSheet payment={payment} />
    </>
  );
}
