import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Column, Icon, Row, Text } from '../../components/ui';
import { useAnimatedFraction } from '../../components/ui/useAnimatedFraction';
import { useFormat } from '../../hooks/useFormat';
import { addDays } from '../../lib/contract';
import { brand, radius, withOpacity } from '../../theme';
import { TIER_APPEARANCES } from './appearances';
import { HeroCard } from './HeroCard';

function InkProgressBar({ fraction }) {
  const progress = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

export function TierCard({ status: { tier, tierExpiresAt, spentMMK, windowDays, tiers } }) {
  const { t, formatMoney, formatDate, formatDays } = useFormat();
  const nextTier = tiers.find(({ thresholdMMK }) => thresholdMMK > spentMMK);

  return (
    <HeroCard gradient={TIER_APPEARANCES[tier].gradient}>
      <Column>
        <Row gap="xs">
          <Icon name="award" size={16} color={brand.ink} />
          <Text variant="strong" color={brand.ink}>
            {t('vip.programName')}
          </Text>
        </Row>
        <Text variant="amount" color={brand.ink} role="heading">
          {t(`vip.tiers.${tier}`)}
        </Text>
        <Text variant="secondary" color={brand.ink}>
          {tierExpiresAt
            ? t('vip.keptUntil', { date: formatDate(addDays(tierExpiresAt, -1)) })
            : t('vip.howToJoin')}
        </Text>
      </Column>
      <Column gap="sm">
        <Text variant="rowTitle" color={brand.ink}>
          {nextTier
            ? t('vip.amountToNextTier', {
                amount: formatMoney(nextTier.thresholdMMK - spentMMK),
                tier: t(`vip.tiers.${nextTier.tier}`),
              })
            : t('vip.topTier')}
        </Text>
        <InkProgressBar fraction={nextTier ? spentMMK / nextTier.thresholdMMK : 1} />
        <Text variant="secondary" color={brand.ink}>
          {t('vip.spent', { amount: formatMoney(spentMMK), days: formatDays(windowDays) })}
        </Text>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: withOpacity(brand.ink, 0.18) },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: brand.ink },
});
