import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { getFillColor, useTheme } from '../../theme';
import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 6;

export function ProgressRing({ fraction, tone = 'primary', size = 76, children }) {
  const { colors } = useTheme();
  const progress = useAnimatedFraction(fraction);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE_WIDTH) / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={getFillColor(tone)}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
