import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Coin } from '../../components/games/Coin';
import { GameScreen } from '../../components/games/GameScreen';
import { PopIn } from '../../components/games/Motion';
import { Button, Column, IconButton, Row, Sheet, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { calculateRewardCoins } from '../../lib/contract';
import { playErrorHaptic } from '../../lib/haptics';
import { ChinloneGame } from './chinlone/ChinloneGame';
import { PairsGame } from './pairs/PairsGame';
import { StackGame } from './stack/StackGame';
import { usePause } from './usePause';

/** Each takes `isRunning`, and calls `onScore(score)` and `onGameOver()`, which are stable. */
const GAME_COMPONENTS = { pairs: PairsGame, stack: StackGame, chinlone: ChinloneGame };

/** How long the last move stays in view before the result. */
const END_DELAY_MS = 900;

function ScoreHeader({ score, bestScore, rewardCoins, onPause }) {
  const { t } = useFormat();
  return (
    <Row>
      <Row isFlexible>
        <IconButton isFramed icon="pause" label={t('arcade.pause')} onPress={onPause} />
      </Row>
      <Column align="center" accessible role="img" aria-label={t('arcade.score', { score })}>
        <PopIn key={score}>
          <Text variant="amount">{score}</Text>
        </PopIn>
        <Text variant="caption" tone={score > bestScore ? 'gold' : 'text'}>
          {t('arcade.best', { score: Math.max(score, bestScore) })}
        </Text>
      </Column>
      <Row
        isFlexible
        gap="xs"
        justify="flex-end"
        accessible
        role="img"
        aria-label={t('arcade.coins', { count: rewardCoins })}
      >
        <Coin size={20} />
        <Text variant="rowTitle" tone="gold">
          +{rewardCoins}
        </Text>
      </Row>
    </Row>
  );
}

/** Runs one game with its score and pause, and calls `onEnd(score)` once. */
export function GameRound({ frame, arcade, game, onEnd }) {
  const { t } = useFormat();
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = usePause();
  const [score, setScore] = useState(0);
  const [isOver, setIsOver] = useState(false);
  const handleGameOver = useCallback(() => setIsOver(true), []);
  const reportEnd = useEffectEvent(() => onEnd(score));
  useEffect(() => {
    if (!isOver) return undefined;
    playErrorHaptic();
    const timeout = setTimeout(() => reportEnd(), END_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isOver]);

  const Game = GAME_COMPONENTS[game.id];
  const resume = () => setIsPaused(false);
  const header = (
    <ScoreHeader
      score={score}
      bestScore={game.bestScore}
      rewardCoins={Math.min(calculateRewardCoins(game, score), arcade.remainingRewardCoins)}
      onPause={() => setIsPaused(true)}
    />
  );
  return (
    <GameScreen backdrop={frame.backdrop} header={header} isScrollable={false}>
      <Game isRunning={!isPaused && !isOver} onScore={setScore} onGameOver={handleGameOver} />
      {isPaused && isFocused && !isOver && (
        <Sheet title={t('arcade.paused')} onClose={resume}>
          <Text tone="secondary">{t('arcade.pausedMessage')}</Text>
          <Button icon="play" label={t('arcade.resume')} onPress={resume} />
          <Button variant="outline" label={t('arcade.endGame')} onPress={() => onEnd(score)} />
        </Sheet>
      )}
    </GameScreen>
  );
}
