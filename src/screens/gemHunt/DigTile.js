import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Artwork } from '../../components/games/Artwork';
import { PopIn } from '../../components/games/Motion';
import { drawCircle, drawRoundedRect } from '../../components/games/shapes';
import { Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { brand, withOpacity } from '../../theme';
import { Gem } from './Gem';
import { SCENERIES } from './sceneries';

const SHAKE_DEGREES = 5;
const SHAKE_MS = 70;
const TONE_BY_STEP_COUNT = { 1: 'danger', 2: 'warning', 3: 'success' };

const ROCK_LAYERS = [
  ['M10 84L16 46L40 18L70 24L90 54L88 84Z', '#52525B'],
  ['M16 46L40 18L70 24L52 50Z', '#8B8B95'],
  ['M52 50L70 24L90 54L88 84H60Z', '#3A3A41'],
];

function buildSoilLayers([topColor, edgeColor], cellIndex) {
  // Coprime multipliers scatter the pebbles differently on each tile.
  const drawPebble = (seed, radius) =>
    drawCircle(
      20 + ((cellIndex * 37 + seed) % 60),
      18 + ((cellIndex * 23 + seed * 3) % 56),
      radius,
    );
  return [
    [drawRoundedRect(0, 6, 100, 94, 20), edgeColor],
    [drawRoundedRect(0, 0, 100, 92, 20), topColor],
    [drawPebble(5, 5) + drawPebble(29, 3), edgeColor, 0.7],
    [drawPebble(47, 3), brand.white, 0.25],
  ];
}

function Soil({ gem, cellIndex, size, isDigging, isDimmed }) {
  const angle = useSharedValue(0);
  useEffect(() => {
    const turnTo = (degrees) => withTiming(degrees, { duration: SHAKE_MS });
    const shake = withRepeat(withSequence(turnTo(SHAKE_DEGREES), turnTo(-SHAKE_DEGREES)), -1);
    angle.set(isDigging ? shake : 0);
  }, [angle, isDigging]);
  const soilStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDimmed ? 0.3 : 1),
    transform: [{ rotate: `${angle.get()}deg` }],
  }));
  return (
    <Animated.View style={soilStyle}>
      <Artwork layers={buildSoilLayers(SCENERIES[gem].soil, cellIndex)} size={size} />
    </Animated.View>
  );
}

function Hole({ gem, stepCount, size, isSelected }) {
  const frame = { width: size, height: size, borderRadius: size / 5 };
  return (
    <View style={[styles.hole, frame, isSelected && styles.selectedHole]}>
      <PopIn>
        {stepCount === 0 ? (
          <Gem gem={gem} size={size * 0.8} />
        ) : (
          <Text variant="title" tone={TONE_BY_STEP_COUNT[stepCount] ?? 'info'}>
            {stepCount}
          </Text>
        )}
      </PopIn>
    </View>
  );
}

/** One cell: a rock, soil, or a hole with its `stepCount`. */
export function DigTile({ isRock, row, column, onPress, ...props }) {
  const { t } = useFormat();
  if (isRock) return <Artwork layers={ROCK_LAYERS} size={props.size} />;

  const isDug = props.stepCount !== undefined;
  const soilLabelKey = props.isDimmed ? 'gemHunt.ruledOutTile' : 'gemHunt.tile';
  return (
    <Touchable
      label={t(isDug ? 'gemHunt.dugTile' : soilLabelKey, { row, column, count: props.stepCount })}
      onPress={onPress}
    >
      {isDug ? <Hole {...props} /> : <Soil {...props} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hole: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: withOpacity(brand.white, 0.14),
    backgroundColor: '#000000',
  },
  selectedHole: { borderColor: brand.gold },
});
