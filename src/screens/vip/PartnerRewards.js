import { useState } from 'react';
import { Badge, EmptyState, ListGroup, Section } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { ClaimBadge } from './ClaimBadge';
import { DiscountRow } from './DiscountRow';
import { RewardSheet } from './RewardSheet';

function RewardBadge({ reward: { claim, isUnlocked, tierRequired } }) {
  const { t } = useFormat();
  if (claim) return <ClaimBadge claim={claim} />;
  if (isUnlocked) return <Badge label={t('vip.readyToClaim')} icon="gift" />;
  const label = t('vip.tierNeeded', { tier: t(`vip.tiers.${tierRequired}`) });
  return <Badge label={label} icon="lock" tone="secondary" />;
}

/** The largest discounts that can be claimed come first, then locked ones from the nearest tier. */
function sortRewards(rewards, tiers) {
  const unlockedRewards = rewards
    .filter((reward) => reward.isUnlocked)
    .sort((left, right) => right.discountPercent - left.discountPercent);
  const lockedRewards = tiers.flatMap(({ tier }) =>
    rewards.filter((reward) => !reward.isUnlocked && reward.tierRequired === tier),
  );
  return [...unlockedRewards, ...lockedRewards];
}

export function PartnerRewards({ status, rewards }) {
  const { t, localize } = useFormat();
  const { openScreen } = useOpenScreen();
  const [openRewardId, setOpenRewardId] = useState(null);
  const openReward = rewards.find((reward) => reward.id === openRewardId);

  return (
    <Section
      title={t('vip.partnerShops')}
      action={{ label: t('vip.myClaims'), onPress: () => openScreen('RewardClaims') }}
    >
      {rewards.length === 0 ? (
        <EmptyState
          icon="shopping-bag"
          title={t('vip.noRewardsTitle')}
          message={t('vip.noRewardsMessage')}
          action={{ label: t('vip.seePacks'), onPress: () => openScreen('Packs') }}
        />
      ) : (
        <ListGroup>
          {sortRewards(rewards, status.tiers).map((reward) => (
            <DiscountRow
              key={reward.id}
              discount={reward.claim ?? reward}
              subtitle={localize(reward, 'description')}
              badge={<RewardBadge reward={reward} />}
              onPress={() => setOpenRewardId(reward.id)}
            />
          ))}
        </ListGroup>
      )}
      {openReward && (
        <RewardSheet reward={openReward} status={status} onClose={() => setOpenRewardId(null)} />
      )}
    </Section>
  );
}
