import { CoinPill } from '../../components/games/CoinPill';
import { Screen, SegmentedTabs } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { refreshQueries } from '../../lib/queryCache';
import { InvitePanel } from '../vip/InvitePanel';
import { VipPanel } from '../vip/VipPanel';
import { GamesPanel } from './GamesPanel';

const PANELS = { games: GamesPanel, vip: VipPanel, invite: InvitePanel };
const VIEWS = Object.keys(PANELS);

export function RewardsScreen({ route, navigation }) {
  const { t } = useFormat();
  const view = VIEWS.includes(route.params?.view) ? route.params.view : 'games';
  const Panel = PANELS[view];
  return (
    <Screen
      isTab
      eyebrow={t('rewards.eyebrow')}
      title={t('tabs.Rewards')}
      trailing={<CoinPill />}
      onRefresh={refreshQueries}
    >
      <SegmentedTabs
        options={VIEWS.map((value) => ({ value, label: t(`rewards.views.${value}`) }))}
        value={view}
        onChange={(nextView) => navigation.setParams({ view: nextView })}
      />
      <Panel />
    </Screen>
  );
}
