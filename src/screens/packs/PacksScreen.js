import { useNavigationState } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { IconButton, ListGroup, ListRow, Row, Screen } from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { fetchPackAdvice } from '../../lib/api/packsClient';
import { PERSISTED, queryClient } from '../../lib/queryCache';
import { AdviceCard } from './AdviceCard';
import { PackBuilder } from './PackBuilder';
import { PackCatalog } from './PackCatalog';
import { PackPurchaseSheet } from './PackPurchaseSheet';
import { listOpenOffers } from './packRules';
import { PackViewTabs } from './PackViewTabs';
import { usePackPurchase } from './usePackPurchase';

/** `route.params.msisdn` replaces the active number until the user leaves this tab. */
function useShownNumber({ route, navigation }) {
  const activeNumber = useActiveNumber();
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  useEffect(() => {
    if (!isCurrentTab) navigation.setParams({ msisdn: undefined });
  }, [isCurrentTab, navigation]);
  return route.params?.msisdn ?? activeNumber.msisdn;
}

function PersonalCatalog({ msisdn, onBuy }) {
  const offers = listOpenOffers(useHome(msisdn).data);
  const { data } = useQuery({
    queryKey: ['packAdvice', { msisdn }],
    queryFn: () => fetchPackAdvice(msisdn),
    ...PERSISTED,
  });
  const advice = data?.advice;
  return (
    <PackCatalog
      bestFit={advice?.recommendation?.pack}
      offers={offers}
      header={advice && <AdviceCard advice={advice} />}
      onBuy={onBuy}
    />
  );
}

export function PacksScreen({ route, navigation }) {
  const { t, formatMsisdn } = useFormat();
  const { openScreen } = useOpenScreen();
  const msisdn = useShownNumber({ route, navigation });
  const purchase = usePackPurchase({ msisdn });
  const isBuilding = route.params?.tab === 'builder';

  const shortcuts = (
    <Row>
      <IconButton
        isFramed
        icon="user-plus"
        label={t('packs.forAnotherNumber')}
        onPress={() => openScreen('BuyPackForNumber')}
      />
      <IconButton
        isFramed
        icon="repeat"
        label={t('packs.renewals.title')}
        onPress={() => openScreen('Renewals')}
      />
    </Row>
  );
  return (
    <Screen
      isTab
      eyebrow={t('packs.forNumber', { number: formatMsisdn(msisdn) })}
      title={t('tabs.Packs')}
      trailing={shortcuts}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <PackViewTabs isBuilding={isBuilding} onChange={(tab) => navigation.setParams({ tab })} />
      {isBuilding ? (
        <PackBuilder balanceMMK={purchase.sourceBalanceMMK} onBuy={purchase.buyPack} />
      ) : (
        <PersonalCatalog msisdn={msisdn} onBuy={purchase.buyPack} />
      )}
      <ListGroup>
        <ListRow
          icon="target"
          tone="violet"
          title={t('packs.gemHunt')}
          subtitle={t('packs.gemHuntHint')}
          onPress={() => openScreen('GemHunt')}
        />
      </ListGroup>
      <PackPurchaseSheet purchase={purchase} />
    </Screen>
  );
}
