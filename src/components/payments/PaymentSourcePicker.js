import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useWallet } from '../../hooks/useWallet';
import { useIsBalanceHidden } from '../../lib/balanceVisibility';
import { RadioGroup } from '../ui';

const APPEARANCE_BY_SOURCE = {
  wallet: { icon: 'credit-card', tone: 'gold' },
  main: { icon: 'smartphone', tone: 'primary' },
  voucher: { icon: 'hash', tone: 'info' },
  cash: { icon: 'truck', tone: 'success' },
};

function describeWalletSource(wallet, isBalanceHidden, { t, formatMoney }) {
  if (wallet === null) return t('wallet.sources.notOpen');
  if (!wallet) return undefined;
  if (wallet.status !== 'active') return t(`wallet.statuses.${wallet.status}`);
  return isBalanceHidden ? t('wallet.balanceHidden') : formatMoney(wallet.balanceMMK);
}

/**
 * Chooses among `sources` and shows their balances; `msisdn` is the number whose main balance pays.
 * Without a wallet, its row leads to opening one, after `onLeave`, with which a sheet closes itself.
 */
export function PaymentSourcePicker({ sources, value, onChange, msisdn, onLeave }) {
  const format = useFormat();
  const { t, formatMoney } = format;
  const { openScreen } = useOpenScreen();
  const wallet = useWallet().data;
  const home = useHome(msisdn, { enabled: sources.includes('main') }).data;
  const isBalanceHidden = useIsBalanceHidden();

  const subtitleBySource = {
    wallet: describeWalletSource(wallet, isBalanceHidden, format),
    main: home && formatMoney(home.balance.mainMMK),
    voucher: t('wallet.sources.voucher'),
    cash: t('wallet.sources.cash'),
  };

  function selectSource(source) {
    onChange(source);
    if (source !== 'wallet' || wallet !== null) return;
    onLeave?.();
    openScreen('OpenWallet');
  }

  const options = sources.map((source) => ({
    ...APPEARANCE_BY_SOURCE[source],
    value: source,
    label: t(`payment.sources.${source}`),
    subtitle: subtitleBySource[source],
  }));
  return (
    <RadioGroup
      label={t('wallet.payWith')}
      options={options}
      value={value}
      onChange={selectSource}
    />
  );
}
