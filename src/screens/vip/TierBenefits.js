import { Badge, Column, IconBadge, ListGroup, Row, Section, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { TIER_APPEARANCES } from './appearances';

function TierRow({ tier, thresholdMMK, rewards, isCurrent }) {
  const { t, formatMoney } = useFormat();
  const percent = Math.max(...rewards.map((reward) => reward.discountPercent));
  return (
    <Row gap="md" style={{ paddingVertical: spacing.md }}>
      <IconBadge icon="award" tone={TIER_APPEARANCES[tier].tone} isSolid />
      <Column isFlexible>
        <Row canWrap>
          <Text variant="rowTitle">{t(`vip.tiers.${tier}`)}</Text>
          {isCurrent && <Badge label={t('vip.yourTier')} tone="success" />}
        </Row>
        <Text variant="secondary">
          {t('vip.fromAmount', { amount: formatMoney(thresholdMMK) })}
        </Text>
        {rewards.length > 0 && (
          <Text variant="secondary">{t('vip.benefits', { count: rewards.length, percent })}</Text>
        )}
      </Column>
    </Row>
  );
}

/** Each tier has the rewards of the tiers below it too. */
export function TierBenefits({ status, rewards }) {
  const { t, formatDays } = useFormat();
  const tierNames = status.tiers.map(({ tier }) => tier);
  return (
    <Section title={t('vip.benefitsTitle')}>
      <ListGroup>
        {status.tiers.map(({ tier, thresholdMMK }, index) => (
          <TierRow
            key={tier}
            tier={tier}
            thresholdMMK={thresholdMMK}
            rewards={rewards.filter((reward) => tierNames.indexOf(reward.tierRequired) <= index)}
            isCurrent={tier === status.tier}
          />
        ))}
      </ListGroup>
      <Text variant="secondary">
        {t('vip.whatCounts', { days: formatDays(status.windowDays) })}
      </Text>
    </Section>
  );
}
