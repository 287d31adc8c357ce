import { Button } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useWallet } from '../../hooks/useWallet';
import { useOpenScreenForNumber } from './useOpenScreenForNumber';

/** Goes straight to the confirmation if the wallet covers `amountMMK`, and otherwise to Top up. */
export function RefillButton({ msisdn, name, amountMMK, payment, ...props }) {
  const { t, formatMoney, formatMsisdn } = useFormat();
  const wallet = useWallet().data;
  const openScreenForNumber = useOpenScreenForNumber(msisdn);
  const canPayFromWallet = wallet?.status === 'active' && wallet.balanceMMK >= amountMMK;

  function startRefill() {
    payment.start({
      path: '/topups',
      body: { msisdn, amountMMK, paymentSource: 'wallet' },
      title: t('family.refillTitle', { name }),
      amountMMK,
      sourceBalanceMMK: wallet.balanceMMK,
      rows: [
        { label: t('payment.to'), value: formatMsisdn(msisdn) },
        { label: t('payment.operator'), value: t('common.appName') },
        { label: t('payment.paidWith'), value: t('payment.sources.wallet') },
      ],
    });
  }

  const amount = formatMoney(amountMMK);
  const action = canPayFromWallet
    ? {
        label: amount,
        spokenLabel: `${t('family.refill', { amount })}: ${name}`,
        onPress: startRefill,
      }
    : {
        label: t('common.topUp'),
        spokenLabel: `${t('common.topUp')}: ${name}`,
        onPress: () => openScreenForNumber('TopUp'),
      };
  return <Button isCompact icon="plus" {...action} {...props} />;
}
