import { EmptyState } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export function NoLinksState() {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  return (
    <EmptyState
      icon="users"
      title={t('family.emptyTitle')}
      message={t('family.emptyMessage')}
      action={{ label: t('family.addLink'), icon: 'plus', onPress: () => openScreen('AddLink') }}
    />
  );
}
