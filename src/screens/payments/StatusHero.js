import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Amount, Column, Icon, Text } from '../../components/ui';
import { brand, getFillColor, getTint, radius, spacing } from '../../theme';
import { STATUS_APPEARANCES } from './statusAppearances';

const ENTRY_SCALE = 0.6;

export function StatusHero({ status, title, amountMMK }) {
  const { icon, tone } = STATUS_APPEARANCES[status];
  const hasAmount = amountMMK > 0;
  const scale = useSharedValue(ENTRY_SCALE);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, { duration: 400, dampingRatio: 0.55 })), [scale]);

  return (
    <Column align="center">
      <Animated.View style={[styles.halo, { backgroundColor: getTint(tone) }, entryStyle]}>
        <View style={[styles.disc, { backgroundColor: getFillColor(tone) }]}>
          <Icon name={icon} size={34} color={brand.ink} />
        </View>
      </Animated.View>
      <Text
        variant={hasAmount ? 'rowTitle' : 'heading'}
        tone={hasAmount ? 'secondary' : 'text'}
        role="heading"
        align="center"
        aria-live="polite"
      >
        {title}
      </Text>
      {hasAmount && <Amount value={amountMMK} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  halo: { marginBottom: spacing.md, padding: 14, borderRadius: radius.pill },
  disc: { padding: 16, borderRadius: radius.pill },
});
