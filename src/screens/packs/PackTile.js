import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { splitDataAmount } from '../../lib/contract';
import { getTint, radius } from '../../theme';

const TONE_BY_TYPE = { data: 'primary', voice: 'success', combo: 'violet' };

/** A pack's main amount on a square in the colour of its type. */
export function PackTile({ pack }) {
  const { t, formatNumber } = useFormat();
  const tone = TONE_BY_TYPE[pack.type];
  const { value, unit } =
    pack.dataMB > 0
      ? splitDataAmount(pack.dataMB)
      : { value: formatNumber(pack.voiceMin), unit: t('common.minuteUnit') };
  return (
    <View style={[styles.tile, { backgroundColor: getTint(tone) }]}>
      <Text variant="heading" tone={tone} maxFontSizeMultiplier={1.1}>
        {value}
      </Text>
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.1} style={styles.unit}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  unit: { marginTop: -3 },
});
