import { Artwork } from '../../components/games/Artwork';
import { GameHero } from '../../components/games/GameHero';
import { GameScreen } from '../../components/games/GameScreen';
import { RuleList } from '../../components/games/RuleList';
import { Badge, Card, Section } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { GAME_COVERS } from './gameCovers';

export function GameIntro({ frame, arcade, game, playButton }) {
  const { t } = useFormat();
  const { colors, layers, ruleIcons } = GAME_COVERS[game.id];
  const rewardKey = arcade.remainingRewardCoins > 0 ? 'arcade.rewardRule' : 'arcade.dailyLimit';
  const rules = [
    ...ruleIcons.map((icon, index) => ({
      icon,
      text: t(`arcade.games.${game.id}.rules.${index}`),
    })),
    { icon: 'award', text: t(rewardKey, { ...game, limit: arcade.dailyRewardLimitCoins }) },
  ];
  return (
    <GameScreen {...frame} footer={playButton}>
      <GameHero glowColor={colors[0]} title={t(`arcade.games.${game.id}.name`)}>
        {(size) => <Artwork layers={layers} size={size} />}
      </GameHero>
      {game.bestScore > 0 && (
        <Badge
          tone="gold"
          icon="star"
          label={t('arcade.best', { score: game.bestScore })}
          style={{ alignSelf: 'center' }}
        />
      )}
      <Section title={t('rewards.howToPlay')}>
        <Card>
          <RuleList rules={rules} />
        </Card>
      </Section>
    </GameScreen>
  );
}
