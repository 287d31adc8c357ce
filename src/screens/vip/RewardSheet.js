import { Button, ErrorNotice, Notice, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { ClaimDetails } from './ClaimDetails';
import { DiscountSheet } from './DiscountSheet';
import { useClaimReward } from './vipQueries';

function LockedReward({ reward, status, onClose }) {
  const { t, formatMoney } = useFormat();
  const { openScreen } = useOpenScreen();
  const { thresholdMMK } = status.tiers.find(({ tier }) => tier === reward.tierRequired);
  const message = t('vip.lockedMessage', {
    tier: t(`vip.tiers.${reward.tierRequired}`),
    amount: formatMoney(thresholdMMK - status.spentMMK),
  });

  function openPacks() {
    onClose();
    openScreen('Packs');
  }

  return (
    <>
      <Notice icon="lock" message={message} />
      <Button label={t('vip.seePacks')} onPress={openPacks} />
    </>
  );
}

function ClaimForm({ reward }) {
  const { t } = useFormat();
  const mutation = useClaimReward();
  return (
    <>
      <Text tone="secondary">{t('vip.claimTerms')}</Text>
      <ErrorNotice error={mutation.error} />
      <Button
        label={t('vip.claim')}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(reward.id)}
      />
    </>
  );
}

export function RewardSheet({ reward, status, onClose }) {
  const { t } = useFormat();
  const { claim, isUnlocked } = reward;
  return (
    <DiscountSheet discount={claim ?? reward} onClose={onClose}>
      {claim && <ClaimDetails claim={claim} />}
      {claim && claim.status !== 'active' && (
        <Text tone="secondary">{t('vip.claimNextMonth')}</Text>
      )}
      {!claim && isUnlocked && <ClaimForm reward={reward} />}
      {!claim && !isUnlocked && <LockedReward reward={reward} status={status} onClose={onClose} />}
    </DiscountSheet>
  );
}
