import { useMutation } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { CoinPill } from '../../components/games/CoinPill';
import { GameScreen } from '../../components/games/GameScreen';
import { QueryPlaceholder } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { refreshCoinQueries, useArcade } from '../../hooks/useGames';
import { openArcadePlay, settleArcadePlay } from '../../lib/api/gamesClient';
import { playSuccessHaptic } from '../../lib/haptics';
import { brand } from '../../theme';
import { GAME_COVERS } from './gameCovers';
import { GameIntro } from './GameIntro';
import { GameResult, isWin } from './GameResult';
import { GameRound } from './GameRound';
import { PlayButton } from './PlayButton';

/** Leads from the introduction through a round to its result. The server opens and settles it. */
export function ArcadeGameScreen({ route }) {
  const { gameId } = route.params;
  const { t } = useFormat();
  const query = useArcade();
  const [activePlayId, setActivePlayId] = useState(null);
  const settlement = useMutation({
    mutationFn: ({ playId, score }) => settleArcadePlay(playId, score),
    onSuccess(play) {
      if (isWin(play, query.data)) playSuccessHaptic();
      refreshCoinQueries();
    },
  });
  const opening = useMutation({
    mutationFn: () => openArcadePlay(gameId),
    onSuccess: (play) => setActivePlayId(play.id),
    onSettled: refreshCoinQueries,
  });

  function endRound(score) {
    settlement.mutate({ playId: activePlayId, score });
    setActivePlayId(null);
  }

  const frame = {
    title: t('arcade.title'),
    trailing: <CoinPill />,
    backdrop: (
      <LinearGradient colors={[GAME_COVERS[gameId].colors[1], brand.ink]} style={{ flex: 1 }} />
    ),
  };
  const arcade = query.data;
  if (!arcade) {
    return (
      <GameScreen {...frame}>
        <QueryPlaceholder query={query} skeletonHeights={[240, 200]} />
      </GameScreen>
    );
  }

  const game = arcade.games.find(({ id }) => id === gameId);
  const shared = { frame, arcade, game };
  if (activePlayId) return <GameRound {...shared} onEnd={endRound} />;

  // Until the refetch after a settlement arrives, the cached cost is that of the finished play.
  const isCostStale =
    settlement.isSuccess && (game.hasOpenPlay || query.dataUpdatedAt < settlement.submittedAt);
  const offer = isCostStale ? { costCoins: arcade.playCostCoins, hasOpenPlay: false } : game;
  const playButton = <PlayButton offer={offer} opening={opening} />;
  if (settlement.isIdle) return <GameIntro {...shared} playButton={playButton} />;
  return <GameResult {...shared} settlement={settlement} playButton={playButton} />;
}
