import { useNavigation } from '@react-navigation/native';
import { Artwork } from '../../components/games/Artwork';
import { GameHero } from '../../components/games/GameHero';
import { GameScreen } from '../../components/games/GameScreen';
import { buildStroke, drawRoundedRect, drawSparkle } from '../../components/games/shapes';
import { Amount, Button, Card, Column, DetailRows, ErrorNotice, Notice } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { brand } from '../../theme';
import { GAME_COVERS } from './gameCovers';

const TROPHY_LAYERS = [
  buildStroke('M26 20H10C10 38 18 46 32 48M74 20H90C90 38 82 46 68 48', brand.darkGold, 6),
  ['M44 58H56V80H44Z', brand.darkGold],
  ['M24 8H76V34C76 52 64 64 50 64S24 52 24 34Z', brand.gold],
  ['M62 8H76V34C76 52 64 64 50 64C58 56 62 46 62 34Z', brand.darkGold, 0.45],
  [drawRoundedRect(28, 78, 44, 15, 4), '#9A3412'],
  [drawSparkle(48, 32, 14), brand.white],
];

/** A settled play is a win if it beats the best score or earns back the price of a play. */
export const isWin = (play, arcade) => play.isBestScore || play.rewardCoins >= arcade.playCostCoins;

export function GameResult({ frame, arcade, game, settlement, playButton }) {
  const { t, formatNumber, formatSignedNumber } = useFormat();
  const navigation = useNavigation();
  const { data: play, variables, error, isPending } = settlement;
  const hasWon = Boolean(play) && isWin(play, arcade);
  const score = play?.score ?? variables.score;
  const winTitleKey = play?.isBestScore ? 'arcade.newBest' : 'arcade.wellPlayed';
  const saveButton = (
    <Button
      label={t('arcade.saveScore')}
      isLoading={isPending}
      onPress={() => settlement.mutate(variables)}
    />
  );
  const footer = (
    <>
      <ErrorNotice error={error} />
      {play ? playButton : saveButton}
      <Button variant="outline" label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
  const rows = [
    play && {
      label: t('arcade.coinsWon'),
      value: formatSignedNumber(play.rewardCoins),
      tone: 'gold',
    },
    { label: t('arcade.bestScore'), value: formatNumber(Math.max(game.bestScore, score)) },
  ];
  const { layers, colors } = GAME_COVERS[game.id];
  return (
    <GameScreen {...frame} footer={footer} hasConfetti={hasWon}>
      <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <GameHero
          key={hasWon}
          glowColor={hasWon ? brand.gold : colors[0]}
          title={t(hasWon ? winTitleKey : 'arcade.gameOver')}
        >
          {(size) => <Artwork layers={hasWon ? TROPHY_LAYERS : layers} size={size} />}
        </GameHero>
        <Amount value={score} unit={t('arcade.points', { count: score })} justify="center" />
        <Card>
          <DetailRows rows={rows} />
        </Card>
        {play && arcade.remainingRewardCoins === 0 && (
          <Notice message={t('arcade.dailyLimit', { limit: arcade.dailyRewardLimitCoins })} />
        )}
      </Column>
    </GameScreen>
  );
}
