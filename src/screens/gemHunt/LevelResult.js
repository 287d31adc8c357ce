import { useNavigation } from '@react-navigation/native';
import { GameHero } from '../../components/games/GameHero';
import { GameScreen } from '../../components/games/GameScreen';
import { Button, Card, Column, ErrorNotice, Notice, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { Gem, getGemColor } from './Gem';
import { GemRow } from './GemRow';
import { hasFinished, useNextStep } from './useNextStep';

function HuntProgress({ hunt }) {
  const { t, formatData } = useFormat();
  return (
    <Card>
      <GemRow hunt={hunt} />
      <Text variant="strong" align="center">
        {hasFinished(hunt)
          ? t('gemHunt.inDraw', { share: formatData(hunt.shareMB) })
          : t('gemHunt.progress', { gemsFound: hunt.gemsFound, total: hunt.levels.length })}
      </Text>
    </Card>
  );
}

/** The win or loss of an ended attempt. `frame` holds the level's GameScreen props. */
export function LevelResult({ query, hunt, frame, onRestart }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const nextStep = useNextStep(hunt);
  const { gem, status } = query.data;
  const isFound = status === 'found';
  const retryStep = { label: t('common.retry'), isLoading: query.isFetching, onPress: onRestart };
  const mainStep = isFound ? nextStep : retryStep;
  const footer = (
    <>
      <ErrorNotice error={query.error} />
      {mainStep && <Button {...mainStep} />}
      <Button
        variant={mainStep ? 'outline' : 'primary'}
        label={t('gemHunt.openMap')}
        onPress={() => navigation.popTo('GemHunt')}
      />
    </>
  );
  return (
    <GameScreen {...frame} footer={footer} hasConfetti={isFound}>
      <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
        <GameHero
          glowColor={getGemColor(gem)}
          title={t(isFound ? 'gemHunt.found' : 'gemHunt.failed', {
            gem: t(`gemHunt.gems.${gem}.name`),
          })}
          message={t(isFound ? `gemHunt.gems.${gem}.fact` : 'gemHunt.failedMessage')}
        >
          {(size) => <Gem gem={gem} size={size} isMissing={!isFound} />}
        </GameHero>
        {isFound && hunt && <HuntProgress hunt={hunt} />}
        {!isFound && <Notice message={t('gemHunt.tip')} />}
      </Column>
    </GameScreen>
  );
}
