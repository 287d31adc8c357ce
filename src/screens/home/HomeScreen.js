import { useIsFocused } from '@react-navigation/native';
import { DialActions } from '../../components/DialActions';
import { QueryView, Screen, StaleNotice, TileGrid } from '../../components/ui';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { refreshQueries } from '../../lib/queryCache';
import { useIsOffline } from '../../lib/stores/connectivityStore';
import { BroadbandCard } from '../broadband/BroadbandCard';
import { LoanCard } from '../credit/LoanCard';
import { OfferCards } from '../packs/OfferCards';
import { BalanceCard } from './BalanceCard';
import { HomeHeader } from './HomeHeader';
import { UnresolvedPayments } from './UnresolvedPayments';

const OFFLINE_RETRY_MS = 15_000;

const ICON_BY_SHORTCUT = {
  TopUp: 'zap',
  Packs: 'package',
  Wallet: 'credit-card',
  Rewards: 'target',
  Videos: 'play',
  Music: 'music',
  EmergencyCredit: 'life-buoy',
  Stores: 'map-pin',
};

export function HomeScreen() {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const query = useHome(undefined, { refetchInterval: isOffline && OFFLINE_RETRY_MS });
  const home = query.data;
  // Caches the short codes while there is a connection.
  useAppConfig();

  const tiles = Object.entries(ICON_BY_SHORTCUT).map(([screenName, icon]) => ({
    icon,
    label: t(`home.shortcuts.${screenName}`),
    onPress: () => openScreen(screenName),
  }));

  return (
    <Screen isTab header={<HomeHeader home={home} />} onRefresh={refreshQueries}>
      <StaleNotice query={query} />
      {isFocused && <UnresolvedPayments />}
      <QueryView query={query} skeletonHeights={[296]} hasStaleNotice={false}>
        {() => <BalanceCard home={home} />}
      </QueryView>
      {isOffline && <DialActions />}
      {home && <LoanCard home={home} />}
      <TileGrid tiles={tiles} />
      {home && <OfferCards home={home} />}
      {home && <BroadbandCard home={home} />}
    </Screen>
  );
}
