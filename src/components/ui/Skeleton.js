import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, spacing, useTheme } from '../../theme';

const MIN_OPACITY = 0.45;
const PULSE_MS = 800;

/** Pulsing blocks in the shape of the content: one for each of `heights`. */
export function Skeleton({ heights }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: radius.card, backgroundColor: colors.border }}
        />
      ))}
    </Animated.View>
  );
}
