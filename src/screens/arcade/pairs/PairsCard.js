import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Flower } from '../../../components/Flower';
import { Artwork } from '../../../components/games/Artwork';
import { Touchable } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { brand, radius, withOpacity } from '../../../theme';
import { MOTIF_LAYERS } from './motifLayers';

const FLIP_MS = 220;

/** Each side is visible for half of the turn, and narrows to nothing at its middle. */
function getSideStyle(facing) {
  'worklet';
  return { opacity: facing > 0 ? 1 : 0, transform: [{ scaleX: Math.max(0.01, facing) }] };
}

export const PairsCard = memo(function PairsCard(props) {
  const { cardIndex, motif, width, height, isOpen, isMatched, onFlip } = props;
  const { t } = useFormat();
  const isFaceUp = isOpen || isMatched;
  const facing = useSharedValue(-1);
  useEffect(
    () => facing.set(withTiming(isFaceUp ? 1 : -1, { duration: FLIP_MS })),
    [facing, isFaceUp],
  );
  const faceStyle = useAnimatedStyle(() => getSideStyle(facing.get()));
  const backStyle = useAnimatedStyle(() => getSideStyle(-facing.get()));
  const artworkSize = Math.min(width, height) * 0.76;
  return (
    <Touchable
      label={t(isFaceUp ? 'arcade.openCard' : 'arcade.card', {
        number: cardIndex + 1,
        motif: t(`arcade.motifs.${motif}`),
      })}
      onPress={() => onFlip(cardIndex)}
      style={{ width, height }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.side, styles.back, backStyle]}>
        <Flower size={artworkSize * 0.7} color={brand.white} opacity={0.3} />
      </Animated.View>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.side,
          isMatched ? styles.matchedFace : styles.face,
          faceStyle,
        ]}
      >
        <Artwork layers={MOTIF_LAYERS[motif]} size={artworkSize} />
      </Animated.View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  side: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.control,
  },
  back: { backgroundColor: '#0E7490', borderColor: withOpacity(brand.white, 0.18) },
  face: { backgroundColor: brand.white, borderColor: brand.white },
  matchedFace: { backgroundColor: '#FEF3C7', borderColor: brand.gold },
});
