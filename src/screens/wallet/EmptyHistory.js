import { EmptyState } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export function EmptyHistory() {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  return (
    <EmptyState
      icon="list"
      tone="gold"
      title={t('wallet.history.emptyTitle')}
      message={t('wallet.history.emptyMessage')}
      action={{ label: t('wallet.addMoney.title'), onPress: () => openScreen('AddMoney') }}
    />
  );
}
