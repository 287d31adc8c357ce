import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import { brand, getFillColor } from '../../theme';

// Each piece is a view, and a low-end phone drops frames above about a hundred.
const PIECE_COUNT = 70;
const COLORS = [brand.orange, brand.gold, ...['success', 'info', 'violet'].map(getFillColor)];

/** Fires once over its parent. */
export function Confetti() {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [hasEnded, setHasEnded] = useState(false);
  if (isMotionReduced || hasEnded) return null;
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.layer]}>
      <ConfettiCannon
        count={PIECE_COUNT}
        colors={COLORS}
        origin={{ x: width / 2, y: 0 }}
        fadeOut
        onAnimationEnd={() => setHasEnded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none', overflow: 'hidden' } });
