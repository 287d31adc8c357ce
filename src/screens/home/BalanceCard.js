import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Flower } from '../../components/Flower';
import { Amount, Button, ProgressRing, Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { brand, radius, spacing, useTheme } from '../../theme';
import { VipPill } from '../vip/VipPill';
import { ALLOWANCES } from './allowances';
import { BreakdownSheet } from './BreakdownSheet';

function getValidityText({ expiresAt, isExpired }, { t, formatDate }) {
  if (!expiresAt) return t('home.neverToppedUp');
  return isExpired
    ? t('home.balanceExpired')
    : t('home.validUntil', { date: formatDate(expiresAt) });
}

function MainBalance({ home }) {
  const format = useFormat();
  const { openScreen } = useOpenScreen();
  return (
    <LinearGradient
      colors={[brand.amber, brand.orange]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 0.9 }}
      style={styles.main}
    >
      <Flower size={190} color={brand.white} opacity={0.2} style={styles.watermark} />
      <Row justify="space-between" style={styles.labelRow}>
        <Text variant="strong" color={brand.ink}>
          {format.t('common.mainBalance')}
        </Text>
        <VipPill home={home} />
      </Row>
      <Amount value={home.balance.mainMMK} color={brand.ink} />
      <Row justify="space-between">
        <Text variant="secondary" color={brand.ink}>
          {getValidityText(home.balance, format)}
        </Text>
        <Button
          variant="ink"
          isCompact
          icon="plus"
          label={format.t('common.topUp')}
          onPress={() => openScreen('TopUp')}
        />
      </Row>
    </LinearGradient>
  );
}

function AllowanceRing({ allowance: { field, tone, splitAmount }, balance, hasDivider, onPress }) {
  const { t, formatTimeLeft } = useFormat();
  const { colors } = useTheme();
  const { initialAmount, expiresAt } = balance.allowances[field];
  const { value, unit } = splitAmount(balance[field], t);
  const name = t(`common.allowances.${field}`);
  const validity = expiresAt ? formatTimeLeft(expiresAt) : t('home.noPack');
  return (
    <Touchable
      label={`${name}: ${value} ${unit}, ${validity}`}
      onPress={onPress}
      style={[styles.allowance, hasDivider && { borderLeftWidth: 1, borderColor: colors.border }]}
    >
      <ProgressRing fraction={balance[field] / initialAmount} tone={tone}>
        <Text variant={value.length > 4 ? 'rowTitle' : 'heading'} maxFontSizeMultiplier={1.1}>
          {value}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.1} style={styles.unit}>
          {unit}
        </Text>
      </ProgressRing>
      <Text variant="strong" align="center" style={styles.name}>
        {name}
      </Text>
      <Text variant="secondary" align="center">
        {validity}
      </Text>
    </Touchable>
  );
}

export function BalanceCard({ home }) {
  const { colors } = useTheme();
  const [openAllowance, setOpenAllowance] = useState(null);
  return (
    <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <MainBalance home={home} />
      <Row gap={null} align="stretch" style={styles.allowances}>
        {ALLOWANCES.map((allowance, index) => (
          <AllowanceRing
            key={allowance.field}
            allowance={allowance}
            balance={home.balance}
            hasDivider={index > 0}
            onPress={() => setOpenAllowance(allowance)}
          />
        ))}
      </Row>
      {openAllowance && (
        <BreakdownSheet allowance={openAllowance} onClose={() => setOpenAllowance(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.hero, overflow: 'hidden' },
  main: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', top: -26, right: -34 },
  labelRow: { minHeight: 44 },
  allowances: { paddingVertical: spacing.md + 2 },
  allowance: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  unit: { marginTop: -spacing.xs, fontSize: 11 },
  name: { marginTop: 6 },
});
