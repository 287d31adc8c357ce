import { Button, Card, ListRow, QueryView, Screen } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useGemHunt } from '../../hooks/useGames';
import { GemHuntCard } from './GemHuntCard';
import { LevelMap } from './LevelMap';
import { RulesButton } from './RulesButton';
import { useNextStep } from './useNextStep';

function DrawResult({ draw }) {
  const { t, formatData, formatNumber, formatShortDate } = useFormat();
  const { isWinner, winnerCount, shareMB, drawnAt } = draw;
  const prize = formatData(shareMB);
  const subtitle = isWinner
    ? t('gemHunt.drawCredited', { date: formatShortDate(drawnAt) })
    : t('gemHunt.drawWinners', { count: winnerCount, winners: formatNumber(winnerCount), prize });
  return (
    <Card tone={isWinner ? 'success' : undefined} style={{ paddingVertical: 0 }}>
      <ListRow
        icon="award"
        tone={isWinner ? 'success' : 'violet'}
        title={isWinner ? t('rewards.youWon', { prize }) : t('gemHunt.lastDraw')}
        subtitle={subtitle}
      />
    </Card>
  );
}

export function GemHuntScreen() {
  const { t } = useFormat();
  const query = useGemHunt();
  const nextStep = useNextStep(query.data);
  return (
    <Screen
      title={t('gemHunt.title')}
      trailing={<RulesButton hunt={query.data} />}
      footer={nextStep && <Button {...nextStep} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeletonHeights={[180, 480]}>
        {(hunt) => (
          <>
            {hunt.lastDraw && <DrawResult draw={hunt.lastDraw} />}
            <GemHuntCard
              hunt={hunt}
              title={t('gemHunt.progress', {
                gemsFound: hunt.gemsFound,
                total: hunt.levels.length,
              })}
            />
            <LevelMap hunt={hunt} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
