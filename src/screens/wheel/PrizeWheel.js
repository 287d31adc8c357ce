import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Flower } from '../../components/Flower';
import { Artwork } from '../../components/games/Artwork';
import { drawCircle } from '../../components/games/shapes';
import { Icon, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { brand, spacing } from '../../theme';
import { WheelFace } from './WheelFace';
import { getSegmentAngle } from './wheelGeometry';

const MAX_SIZE = 330;
const POINTER_SIZE = 42;
const POINTER_SWING_DEGREES = 16;
const POINTER_LAYERS = [
  ['M50 98L22 48A32 32 0 1 1 78 48Z', '#DC2626'],
  [drawCircle(50, 32, 12), brand.white],
];

export function getPrizeIcon({ dataMB, voiceMin }) {
  if (dataMB > 0) return 'wifi';
  return voiceMin > 0 ? 'phone' : 'meh';
}

/** `angle` is the shared value of the wheel's clockwise rotation, in degrees. */
export function PrizeWheel({ segments, angle }) {
  const { t, formatContents } = useFormat();
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - 2 * spacing.xl);
  const sweep = getSegmentAngle(segments, 1);
  const discStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  const pointerStyle = useAnimatedStyle(() => {
    // 0 at a segment's centre and 1 at its edge, where the pointer is pushed aside.
    const edgeProximity = Math.abs(Math.sin((Math.PI * angle.get()) / sweep)) ** 6;
    return { transform: [{ rotate: `${-POINTER_SWING_DEGREES * edgeProximity}deg` }] };
  });
  return (
    <View accessible role="img" aria-label={t('wheel.wheel')} style={styles.frame}>
      <Animated.View style={discStyle}>
        <WheelFace segmentCount={segments.length} size={size} />
        {segments.map((prize, index) => (
          <View
            key={index}
            style={[
              StyleSheet.absoluteFill,
              styles.label,
              { paddingTop: size * 0.1, transform: [{ rotate: `${index * sweep}deg` }] },
            ]}
          >
            <Text variant="strong" color={brand.ink} allowFontScaling={false} testID="wheel-label">
              {formatContents(prize) || t('wheel.emptySegment')}
            </Text>
            <Icon name={getPrizeIcon(prize)} size={size * 0.07} color={brand.ink} />
          </View>
        ))}
        <View style={[StyleSheet.absoluteFill, styles.hub]}>
          <Flower size={size * 0.13} color={brand.ink} />
        </View>
      </Animated.View>
      <Animated.View style={[styles.pointer, pointerStyle]}>
        <Artwork layers={POINTER_LAYERS} size={POINTER_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingTop: spacing.lg, overflow: 'hidden' },
  label: { alignItems: 'center', gap: spacing.xs },
  hub: { alignItems: 'center', justifyContent: 'center' },
  pointer: { position: 'absolute', top: 2, transformOrigin: '50% 30%' },
});
