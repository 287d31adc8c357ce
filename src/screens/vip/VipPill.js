import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { brand, radius, spacing } from '../../theme';
import { TIER_APPEARANCES } from './appearances';

/** The tier on Home's balance card. A linked number has none. */
export function VipPill({ home: { vipTier } }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  if (!vipTier) return null;

  const tierName = t(`vip.tiers.${vipTier}`);
  const [color] = TIER_APPEARANCES[vipTier].gradient;
  return (
    <Touchable
      label={t('vip.tierLabel', { tier: tierName })}
      onPress={() => openScreen('Rewards', { view: 'vip' })}
      style={styles.target}
    >
      <Row gap="xs" style={styles.pill}>
        <Icon name="award" size={14} color={color} />
        <Text variant="caption" color={color}>
          {tierName}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 28,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: brand.ink,
  },
});
