import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Artwork } from '../../../components/games/Artwork';
import { PopIn } from '../../../components/games/Motion';
import { drawCircle, drawSparkle, placeSilhouettes } from '../../../components/games/shapes';
import { Text } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { playSuccessHaptic, playTapHaptic } from '../../../lib/haptics';
import { brand, withOpacity } from '../../../theme';
import { GameStage } from '../GameStage';
import { STAGE_VIEW_BOX } from '../stageSize';
import { useGameLoop } from '../useGameLoop';
import { createStackGame, dropBlock, getSliderLeft, getTopWidthPercent } from './stackRules';

const FLOOR_HEIGHT = 30;
const GROUND_HEIGHT = 40;
/** The view scrolls to keep this many floors below the sliding block. */
const VISIBLE_FLOOR_COUNT = 10;
const FLOOR_COLORS = [
  '#C2410C',
  '#EA580C',
  '#F97316',
  '#FB923C',
  '#FBBF24',
  '#FDE047',
  '#FBBF24',
  '#FB923C',
  '#F97316',
  '#EA580C',
];
const SKY_COLORS = ['#2E1065', '#86198F', '#E1507A'];

const SKY_LAYERS = [
  [
    drawSparkle(30, 60, 4) +
      drawSparkle(130, 24, 3) +
      drawSparkle(196, 84, 3) +
      drawSparkle(296, 30, 4),
    brand.white,
    0.6,
  ],
  ...placeSilhouettes('balloon', withOpacity('#FECDD3', 0.45), [
    [44, 190, 0.42],
    [272, 120, 0.3],
    [226, 250, 0.2],
  ]),
];

const BAGAN_LAYERS = [
  [drawCircle(236, 372, 58), '#FED7AA', 0.45],
  ...placeSilhouettes('pagoda', '#8F1D55', [
    [92, 432, 0.6],
    [176, 432, 0.44],
    [240, 432, 0.7],
  ]),
  ['M0 428H320V480H0Z', '#8F1D55'],
  ...placeSilhouettes('pagoda', '#4A0824', [
    [26, 442, 1.05],
    [298, 442, 0.85],
  ]),
  ['M0 440H320V480H0Z', '#4A0824'],
];

function addTime(elapsedMs, deltaMs) {
  'worklet';
  return elapsedMs + deltaMs;
}

function getBlockStyle({ left, width, floorIndex }, scale) {
  return {
    ...styles.block,
    left: left * scale,
    bottom: (GROUND_HEIGHT + floorIndex * FLOOR_HEIGHT) * scale,
    width: width * scale,
    height: FLOOR_HEIGHT * scale,
    backgroundColor: FLOOR_COLORS[floorIndex % FLOOR_COLORS.length],
  };
}

function SlidingBlock({ floorIndex, width, elapsedMs, startMs, scale }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getSliderLeft(floorIndex, width, elapsedMs.get() - startMs) * scale },
    ],
  }));
  return (
    <Animated.View style={[getBlockStyle({ left: 0, width, floorIndex }, scale), slideStyle]} />
  );
}

function FallingOffcut({ offcut, scale }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 700, easing: Easing.quad })), [progress]);
  const fallStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [
      { translateX: progress.get() * offcut.direction * 40 },
      { translateY: progress.get() * 320 },
      { rotate: `${progress.get() * offcut.direction * 70}deg` },
    ],
  }));
  return <Animated.View style={[getBlockStyle(offcut, scale), fallStyle]} />;
}

function Tower({ game: { floors, offcut, isOver }, elapsedMs, startMs, scale }) {
  const hiddenCount = Math.max(0, floors.length - VISIBLE_FLOOR_COUNT);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(hiddenCount * FLOOR_HEIGHT * scale) }],
  }));
  // Three more floors fill the height of the ground while the view scrolls.
  const drawnFloors = floors
    .map((floor, floorIndex) => ({ ...floor, floorIndex }))
    .slice(-VISIBLE_FLOOR_COUNT - 3);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
      <Artwork layers={BAGAN_LAYERS} viewBox={STAGE_VIEW_BOX} />
      {drawnFloors.map((floor) => (
        <View key={floor.floorIndex} style={getBlockStyle(floor, scale)} />
      ))}
      {offcut && (
        <FallingOffcut key={`offcut-${offcut.floorIndex}`} offcut={offcut} scale={scale} />
      )}
      {!isOver && (
        <SlidingBlock
          key={`slider-${floors.length}`}
          floorIndex={floors.length}
          width={floors.at(-1).width}
          elapsedMs={elapsedMs}
          startMs={startMs}
          scale={scale}
        />
      )}
    </Animated.View>
  );
}

export function StackGame({ isRunning, onScore, onGameOver }) {
  const { t } = useFormat();
  const [game, setGame] = useState(createStackGame);
  const [sliderStartMs, setSliderStartMs] = useState(0);
  const elapsedMs = useSharedValue(0);
  useGameLoop(elapsedMs, addTime, isRunning);

  function handleTap() {
    if (!isRunning) return;
    const tapMs = elapsedMs.get();
    const left = getSliderLeft(game.floors.length, game.floors.at(-1).width, tapMs - sliderStartMs);
    const nextGame = dropBlock(game, left);
    setSliderStartMs(tapMs);
    setGame(nextGame);
    onScore(nextGame.score);
    if (nextGame.isOver) onGameOver();
    else if (nextGame.perfectStreak > 0) playSuccessHaptic();
    else playTapHaptic();
  }

  const streakLabel = game.perfectStreak > 0 && (
    <PopIn key={game.perfectStreak}>
      <Text variant="title" tone="gold">
        {t('arcade.perfect', { count: game.perfectStreak })}
      </Text>
    </PopIn>
  );
  return (
    <GameStage
      label={t('arcade.games.stack.action')}
      description={t('arcade.games.stack.state', {
        count: game.floors.length,
        percent: getTopWidthPercent(game),
      })}
      hint={game.score === 0 && t('arcade.games.stack.action')}
      skyColors={SKY_COLORS}
      overlay={streakLabel}
      onTap={handleTap}
      onActivate={handleTap}
    >
      {(scale) => (
        <>
          <Artwork layers={SKY_LAYERS} viewBox={STAGE_VIEW_BOX} />
          <Tower game={game} elapsedMs={elapsedMs} startMs={sliderStartMs} scale={scale} />
        </>
      )}
    </GameStage>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    borderRadius: 3,
    borderTopWidth: 4,
    borderBottomWidth: 3,
    borderTopColor: withOpacity(brand.white, 0.35),
    borderBottomColor: withOpacity(brand.ink, 0.22),
  },
});
