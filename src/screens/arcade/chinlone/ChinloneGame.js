import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { Flower } from '../../../components/Flower';
import { Artwork } from '../../../components/games/Artwork';
import { PopIn } from '../../../components/games/Motion';
import {
  buildStroke,
  drawCircle,
  drawEllipse,
  placeSilhouettes,
} from '../../../components/games/shapes';
import { Row } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { playErrorHaptic, playSuccessHaptic, playTapHaptic } from '../../../lib/haptics';
import { brand } from '../../../theme';
import { BALL_LAYERS } from '../gameCovers';
import { GameStage } from '../GameStage';
import { STAGE_VIEW_BOX } from '../stageSize';
import { useGameLoop } from '../useGameLoop';
import {
  BALL_RADIUS,
  FLOWER_RADIUS,
  GROUND_Y,
  LIFE_COUNT,
  advanceChinloneGame,
  createChinloneGame,
  getChinloneScore,
  kickBall,
} from './chinloneRules';

const SKY_COLORS = ['#082F49', '#0F766E', '#65A30D'];
const HEART_PATH = 'M50 90C10 62 4 44 4 32A23 23 0 0 1 50 28A23 23 0 0 1 96 32C96 44 90 62 50 90Z';
const SHADOW_LAYERS = [[drawEllipse(50, 50, 48, 10), '#000000']];

const VILLAGE_LAYERS = [
  [drawCircle(104, 368, 44), '#FEF9C3', 0.4],
  ['M0 392Q70 356 150 390T320 376V480H0Z', '#2F6F2A'],
  ...placeSilhouettes('pagoda', '#2F6F2A', [[214, 410, 0.68]]),
  ...placeSilhouettes('hut', '#123D1E', [[78, 424, 0.55]]),
  ...placeSilhouettes('palm', '#123D1E', [
    [22, 424, 1.5],
    [262, 424, 0.95],
    [298, 424, 1.35],
  ]),
  ['M0 420H320V480H0Z', '#9A6A33'],
  buildStroke(drawEllipse(160, 450, 138, 19), brand.white, 2, 0.45),
];

function advanceGame(game, deltaMs) {
  'worklet';
  return advanceChinloneGame(game, deltaMs, Math.random());
}

function Ball({ game, scale }) {
  const size = 2 * BALL_RADIUS * scale;
  const toOffset = (position) => {
    'worklet';
    return (position - BALL_RADIUS) * scale;
  };
  const ballStyle = useAnimatedStyle(() => {
    const { x, y, angle } = game.get().ball;
    return {
      transform: [
        { translateX: toOffset(x) },
        { translateY: toOffset(y) },
        { rotate: `${angle}rad` },
      ],
    };
  });
  const shadowStyle = useAnimatedStyle(() => {
    const { x, y } = game.get().ball;
    return {
      opacity: interpolate(y, [0, GROUND_Y], [0.05, 0.45], 'clamp'),
      transform: [{ translateX: toOffset(x) }, { translateY: toOffset(GROUND_Y) }],
    };
  });
  return (
    <>
      <Animated.View style={[styles.sprite, shadowStyle]}>
        <Artwork layers={SHADOW_LAYERS} size={size} />
      </Animated.View>
      <Animated.View testID="chinlone-ball" style={[styles.sprite, ballStyle]}>
        <Artwork layers={BALL_LAYERS} size={size} />
      </Animated.View>
    </>
  );
}

function BonusFlower({ flower, scale }) {
  const position = {
    left: (flower.x - FLOWER_RADIUS) * scale,
    top: (flower.y - FLOWER_RADIUS) * scale,
  };
  return (
    <PopIn style={[styles.sprite, position]}>
      <Flower size={2 * FLOWER_RADIUS * scale} color={brand.gold} />
    </PopIn>
  );
}

function Lives({ lifeCount }) {
  const { t } = useFormat();
  return (
    <Row gap="xs" accessible role="img" aria-label={t('arcade.lives', { count: lifeCount })}>
      {Array.from({ length: LIFE_COUNT }, (_, index) => (
        <Artwork
          key={index}
          size={24}
          layers={[index < lifeCount ? [HEART_PATH, '#FB7185'] : [HEART_PATH, brand.white, 0.2]]}
        />
      ))}
    </Row>
  );
}

/** The ball moves on the UI thread. React renders only at a kick, a flower or a lost life. */
export function ChinloneGame({ isRunning, onScore, onGameOver }) {
  const { t } = useFormat();
  const [snapshot, setSnapshot] = useState(() => createChinloneGame(Math.random()));
  const game = useSharedValue(snapshot);
  useGameLoop(game, advanceGame, isRunning);

  const handleEvent = useCallback(
    (current, previous) => {
      setSnapshot(current);
      onScore(getChinloneScore(current));
      if (current.lifeCount === 0) onGameOver();
      else if (current.lifeCount < previous.lifeCount) playErrorHaptic();
      else if (current.flowerCount > previous.flowerCount) playSuccessHaptic();
      else playTapHaptic();
    },
    [onScore, onGameOver],
  );
  useAnimatedReaction(
    () => game.get(),
    (current, previous) => {
      if (!previous) return;
      const hasScored = getChinloneScore(current) !== getChinloneScore(previous);
      if (hasScored || current.lifeCount !== previous.lifeCount) {
        scheduleOnRN(handleEvent, current, previous);
      }
    },
  );

  function handleTap(tap) {
    if (isRunning) scheduleOnUI(() => game.set(kickBall(game.get(), tap, Math.random())));
  }

  return (
    <GameStage
      label={t('arcade.games.chinlone.action')}
      description={t(
        snapshot.isBallWaiting ? 'arcade.games.chinlone.waiting' : 'arcade.games.chinlone.flying',
      )}
      hint={isRunning && snapshot.isBallWaiting && t('arcade.games.chinlone.action')}
      skyColors={SKY_COLORS}
      overlay={<Lives lifeCount={snapshot.lifeCount} />}
      onTap={handleTap}
      onActivate={() => handleTap(game.get().ball)}
    >
      {(scale) => (
        <>
          <Artwork layers={VILLAGE_LAYERS} viewBox={STAGE_VIEW_BOX} />
          <BonusFlower key={snapshot.flowerCount} flower={snapshot.flower} scale={scale} />
          {snapshot.lifeCount > 0 && <Ball game={game} scale={scale} />}
        </>
      )}
    </GameStage>
  );
}

const styles = StyleSheet.create({ sprite: { position: 'absolute', top: 0, left: 0 } });
