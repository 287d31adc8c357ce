import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { EmptyState } from '../ui';

/** Leads to opening a wallet, after `onLeave`. */
export function MissingWallet({ onLeave }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();

  function startOpening() {
    onLeave?.();
    openScreen('OpenWallet');
  }

  return (
    <EmptyState
      icon="credit-card"
      tone="gold"
      title={t('wallet.notOpen')}
      message={t('wallet.welcome.message')}
      action={{ label: t('wallet.open.action'), onPress: startOpening }}
    />
  );
}
