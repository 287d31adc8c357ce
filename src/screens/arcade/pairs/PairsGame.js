import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Column, Icon, Row, Text } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { SECOND_MS } from '../../../lib/contract';
import { playTapHaptic } from '../../../lib/haptics';
import { brand, getFillColor, radius, spacing, withOpacity } from '../../../theme';
import { useGameLoop } from '../useGameLoop';
import { useMeasuredSize } from '../useMeasuredSize';
import { PairsCard } from './PairsCard';
import {
  START_TIME_MS,
  addBoardBonus,
  createPairsGame,
  dealNextBoard,
  flipCard,
  hasMismatch,
  hideMismatch,
  isBoardCleared,
  subtractTime,
} from './pairsRules';

const REVEAL_MS = 750;
const LOW_TIME_MS = 10_000;
/** The time bar's label for screen readers changes, and renders, only at this interval. */
const TIME_LABEL_STEP_MS = 10_000;
const MAX_CARD_ASPECT_RATIO = 1.3;
const LOW_TIME_COLOR = getFillColor('danger');

function TimeBar({ remainingMs }) {
  const { t } = useFormat();
  const [labelMs, setLabelMs] = useState(START_TIME_MS);
  useAnimatedReaction(
    () => Math.ceil(remainingMs.get() / TIME_LABEL_STEP_MS) * TIME_LABEL_STEP_MS,
    (roundedMs, previousMs) => roundedMs !== previousMs && scheduleOnRN(setLabelMs, roundedMs),
  );
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: remainingMs.get() < LOW_TIME_MS ? LOW_TIME_COLOR : brand.gold,
    transform: [{ scaleX: remainingMs.get() / START_TIME_MS }],
  }));
  return (
    <Row
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('arcade.timeLeft', { seconds: labelMs / SECOND_MS })}
    >
      <Icon name="clock" size={16} />
      <View style={styles.timeTrack}>
        <Animated.View style={[styles.timeFill, fillStyle]} />
      </View>
    </Row>
  );
}

function Board({ game, onFlip }) {
  const [size, measureSize] = useMeasuredSize();
  const fitCards = (length, count) => Math.floor((length + spacing.sm) / count) - spacing.sm;
  const width = size && fitCards(size.width, game.columnCount);
  const height =
    size && Math.min(fitCards(size.height, game.rowCount), width * MAX_CARD_ASPECT_RATIO);
  return (
    <View testID="game-area" style={styles.board} onLayout={measureSize}>
      {width > 0 && (
        <Row key={game.boardIndex} canWrap justify="center">
          {game.cards.map((motif, cardIndex) => (
            <PairsCard
              key={cardIndex}
              {...{ cardIndex, motif, width, height, onFlip }}
              isOpen={game.openIndexes.includes(cardIndex)}
              isMatched={game.matchedIndexes.includes(cardIndex)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

export function PairsGame({ isRunning, onScore, onGameOver }) {
  const { t } = useFormat();
  const [game, setGame] = useState(() => createPairsGame(Math.random));
  const remainingMs = useSharedValue(START_TIME_MS);
  const isCleared = isBoardCleared(game);
  useGameLoop(remainingMs, subtractTime, isRunning && !isCleared);
  useAnimatedReaction(
    () => remainingMs.get() === 0,
    (isTimeUp) => isTimeUp && scheduleOnRN(onGameOver),
  );

  useEffect(() => {
    onScore(game.score);
    if (game.score > 0) playTapHaptic();
  }, [game.score, onScore]);

  useEffect(() => {
    if (!isCleared && !hasMismatch(game)) return undefined;
    const timeout = setTimeout(() => {
      if (isCleared) remainingMs.set(addBoardBonus(remainingMs.get()));
      setGame(isCleared ? dealNextBoard(game, Math.random) : hideMismatch);
    }, REVEAL_MS);
    return () => clearTimeout(timeout);
  }, [game, isCleared, remainingMs]);

  const handleFlip = useCallback(
    (cardIndex) => isRunning && setGame((current) => flipCard(current, cardIndex)),
    [isRunning],
  );
  return (
    <Column gap="md" isFlexible style={styles.frame}>
      <TimeBar remainingMs={remainingMs} />
      <Row justify="space-between">
        <Text variant="strong">{t('arcade.board', { number: game.boardIndex + 1 })}</Text>
        {game.streak > 1 && (
          <Text variant="strong" tone="gold">
            {t('arcade.streak', { streak: game.streak })}
          </Text>
        )}
      </Row>
      <Board game={game} onFlip={handleFlip} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  board: { flex: 1, justifyContent: 'center' },
  timeTrack: {
    flex: 1,
    height: 10,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: withOpacity(brand.white, 0.16),
  },
  timeFill: { flex: 1, transformOrigin: 'left' },
});
