import { useState } from 'react';
import { EmptyState, GroupedRow, QueryList, Screen, getQueryItems } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { ClaimBadge } from './ClaimBadge';
import { ClaimDetails } from './ClaimDetails';
import { DiscountRow } from './DiscountRow';
import { DiscountSheet } from './DiscountSheet';
import { useClaims } from './vipQueries';

export function RewardClaimsScreen() {
  const { t, formatDate } = useFormat();
  const { openScreen } = useOpenScreen();
  const query = useClaims();
  const claims = getQueryItems(query);
  const [openClaimId, setOpenClaimId] = useState(null);
  const openClaim = claims.find((claim) => claim.id === openClaimId);

  const renderClaim = ({ item: claim, index }) => (
    <GroupedRow isFirst={index === 0} isLast={index === claims.length - 1}>
      <DiscountRow
        discount={claim}
        subtitle={t('vip.claimedOn', { date: formatDate(claim.claimedAt) })}
        badge={<ClaimBadge claim={claim} />}
        onPress={() => setOpenClaimId(claim.id)}
      />
    </GroupedRow>
  );

  return (
    <Screen title={t('vip.myClaims')} isScrollable={false}>
      <QueryList
        query={query}
        renderItem={renderClaim}
        empty={
          <EmptyState
            icon="gift"
            title={t('vip.noClaimsTitle')}
            message={t('vip.noClaimsMessage')}
            action={{
              label: t('vip.seePartners'),
              onPress: () => openScreen('Rewards', { view: 'vip' }),
            }}
          />
        }
      />
      {openClaim && (
        <DiscountSheet discount={openClaim} onClose={() => setOpenClaimId(null)}>
          <ClaimDetails claim={openClaim} />
        </DiscountSheet>
      )}
    </Screen>
  );
}
