import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getFillColor, radius, useTheme } from '../../theme';
import { useAnimatedFraction } from './useAnimatedFraction';

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, tone = 'primary', height = 8 }) {
  const { colors } = useTheme();
  const progress = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  const barStyle = { height, borderRadius: radius.pill };
  return (
    <View aria-hidden style={[barStyle, { backgroundColor: colors.border }]}>
      <Animated.View style={[barStyle, { backgroundColor: getFillColor(tone) }, widthStyle]} />
    </View>
  );
}
