import { FactList } from '../../components/FactList';
import { ListGroup, ListRow, QueryView, Screen, Section } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useWallet } from '../../hooks/useWallet';
import { Devices, useSessions } from './Devices';

const ICON_BY_ADVICE = { signOut: 'log-out', freeze: 'pause-circle', replaceSim: 'map-pin' };

export function SecurityScreen({ navigation }) {
  const { t } = useFormat();
  const query = useSessions();
  const wallet = useWallet().data;
  const advice = Object.entries(ICON_BY_ADVICE).map(([key, icon]) => ({
    icon,
    tone: 'primary',
    text: t(`security.advice.${key}`),
  }));
  return (
    <Screen title={t('account.links.Security')} onRefresh={query.refetch}>
      <QueryView query={query} skeletonHeights={[92, 136]}>
        {({ items }) => <Devices sessions={items} />}
      </QueryView>
      <Section title={t('security.protection')}>
        <ListGroup>
          {wallet !== null && (
            <ListRow
              icon={wallet?.isFrozen ? 'lock' : 'pause-circle'}
              tone="gold"
              title={t(wallet?.isFrozen ? 'security.walletFrozen' : 'security.freezeWallet')}
              subtitle={t(
                wallet?.isFrozen ? 'security.walletFrozenHint' : 'security.freezeWalletHint',
              )}
              onPress={() => navigation.navigate('WalletFreeze')}
            />
          )}
          <ListRow
            icon="users"
            tone="info"
            title={t('family.managers')}
            subtitle={t('security.managersHint')}
            onPress={() => navigation.navigate('LinkedNumbers')}
          />
        </ListGroup>
      </Section>
      <Section title={t('security.lostPhone')}>
        <FactList facts={advice} />
      </Section>
    </Screen>
  );
}
