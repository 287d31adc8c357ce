import { Button, Card, ListRow, Notice, ProgressBar } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';

/** The progress toward the gift of a user who has entered a friend's code. */
export function OwnReferralCard({ summary: { ownReferral, terms } }) {
  const { t, formatData, formatMoney } = useFormat();
  const { openScreen } = useOpenScreen();
  const data = formatData(terms.rewardDataMB);
  const missingMMK = terms.requiredSpendingMMK - ownReferral.spentMMK;

  if (ownReferral.status === 'rewarded') {
    return <Notice tone="success" message={t('referral.giftReceived', { data })} />;
  }
  if (missingMMK <= 0)
    return <Notice tone="success" message={t('referral.giftOnItsWay', { data })} />;
  return (
    <Card>
      <ListRow
        icon="gift"
        tone="success"
        title={t('referral.codeAccepted')}
        subtitle={t('referral.amountToGift', { amount: formatMoney(missingMMK), data })}
        style={{ paddingVertical: 0 }}
      />
      <ProgressBar fraction={ownReferral.spentMMK / terms.requiredSpendingMMK} tone="success" />
      <Button
        variant="outline"
        isCompact
        label={t('vip.seePacks')}
        onPress={() => openScreen('Packs')}
      />
    </Card>
  );
}
