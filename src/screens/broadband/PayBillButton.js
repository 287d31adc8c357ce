import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { Button } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePayment } from '../../hooks/usePayment';
import { useWallet } from '../../hooks/useWallet';
import { BROADBAND_PAYMENTS_PATH } from '../../lib/api/broadbandClient';

export function PayBillButton({ account }) {
  const { t, localize, formatMoney, formatDate } = useFormat();
  const { openScreen } = useOpenScreen();
  const wallet = useWallet().data;
  const payment = usePayment();
  const { accountNo, priceMMK, nextDueDate } = account;

  if (wallet === null) {
    return (
      <Button
        icon="credit-card"
        label={t('broadband.openWalletToPay')}
        onPress={() => openScreen('OpenWallet')}
      />
    );
  }

  function confirmPayment() {
    payment.start({
      path: BROADBAND_PAYMENTS_PATH,
      body: { accountNo, expectedPriceMMK: priceMMK },
      requiresWalletPin: true,
      title: localize(account, 'plan'),
      amountMMK: priceMMK,
      rows: [
        { label: t('broadband.accountNo'), value: accountNo },
        { label: t('broadband.newDueDate'), value: formatDate(nextDueDate) },
        { label: t('payment.paidWith'), value: t('payment.sources.wallet') },
      ],
      sourceBalanceMMK: wallet?.balanceMMK,
    });
  }

  return (
    <>
      <Button
        label={t('broadband.pay', { price: formatMoney(priceMMK) })}
        onPress={confirmPayment}
      />
      <PaymentSheet payment={payment} />
    </>
  );
}
