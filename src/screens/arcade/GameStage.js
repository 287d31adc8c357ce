import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { brand, radius, spacing, withOpacity } from '../../theme';
import { STAGE_HEIGHT, STAGE_WIDTH } from './stageSize';
import { useMeasuredSize } from './useMeasuredSize';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * The playing field of a timed game. `children(scale)` draws in stage units times `scale`; extra
 * height becomes sky. `onTap({x, y})` fires in stage units as the finger lands, not as it lifts.
 * A screen reader reads `description`, and its activation, which has no position, calls `onActivate`.
 */
export function GameStage({
  label,
  description,
  skyColors,
  hint,
  overlay,
  onTap,
  onActivate,
  children,
}) {
  const [size, measureSize] = useMeasuredSize();
  const scale = size && Math.min(size.width / STAGE_WIDTH, size.height / STAGE_HEIGHT);

  function handleTouch({ nativeEvent: { locationX, locationY } }) {
    onTap({ x: locationX / scale, y: STAGE_HEIGHT - (size.height - locationY) / scale });
  }

  return (
    <View testID="game-area" style={styles.area} onLayout={measureSize}>
      {scale > 0 && (
        <LinearGradient colors={skyColors} style={[styles.sky, { width: STAGE_WIDTH * scale }]}>
          <View style={{ height: STAGE_HEIGHT * scale }}>{children(scale)}</View>
          <View style={styles.overlay}>
            {overlay}
            {Boolean(hint) && (
              <Text variant="strong" align="center" style={styles.hint}>
                {hint}
              </Text>
            )}
          </View>
          <View
            accessible
            role="button"
            aria-label={label}
            accessibilityValue={{ text: description }}
            aria-live="polite"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onActivate}
            onAccessibilityTap={onActivate}
            onStartShouldSetResponder={() => true}
            onResponderGrant={handleTouch}
            style={StyleSheet.absoluteFill}
          />
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', margin: spacing.md, marginTop: 0 },
  sky: { flex: 1, justifyContent: 'flex-end', borderRadius: radius.hero, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    gap: spacing.sm,
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: withOpacity(brand.ink, 0.6),
  },
});
