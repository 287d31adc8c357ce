import { Screen } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { refreshQueries } from '../../lib/queryCache';
import { InvitePanel } from './InvitePanel';

export function InviteScreen({ route }) {
  const { t } = useFormat();
  return (
    <Screen title={t('referral.title')} onRefresh={refreshQueries}>
      <InvitePanel linkedCode={route.params?.referralCode} />
    </Screen>
  );
}
