import { Button } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useWallet } from '../../hooks/useWallet';
import { ON_NET_OPERATOR, buildTopUpRequest } from '../../lib/walletRequests';
import { useOpenScreenForNumber } from './useOpenScreenForNumber';

/** Goes straight to the confirmation if the wallet covers `amountMMK`, and otherwise to Top up. */
export function RefillButton({ msisdn, name, amountMMK, payment, ...props }) {
  const format = useFormat();
  const { t, formatMoney } = format;
  const wallet = useWallet().data;
  const openScreenForNumber = useOpenScreenForNumber(msisdn);
  const canPayFromWallet = wallet?.status === 'active' && wallet.balanceMMK >= amountMMK;

  function startRefill() {
    const order = { msisdn, amountMMK, operator: ON_NET_OPERATOR, paymentSource: 'wallet' };
    payment.start({
      ...buildTopUpRequest(order, format),
      title: t('family.refillTitle', { name }),
      sourceBalanceMMK: wallet.balanceMMK,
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
