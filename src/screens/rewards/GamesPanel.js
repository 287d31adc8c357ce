import { Button, Card, ListRow, QueryView, Section } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useArcade, useCoins, useGemHunt, useWheel } from '../../hooks/useGames';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { ArcadeTiles } from '../arcade/ArcadeTiles';
import { CoinGrantCard } from '../arcade/CoinGrantCard';
import { GemHuntCard } from '../gemHunt/GemHuntCard';
import { useNextStep } from '../gemHunt/useNextStep';
import { WheelFace } from '../wheel/WheelFace';

/** Presents several queries as one, whose data is the list of theirs once each has some. */
function combineQueries(queries) {
  const error = queries.find((query) => query.isError)?.error;
  const hasData = queries.every((query) => query.data !== undefined);
  return {
    data: hasData ? queries.map((query) => query.data) : undefined,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    error,
    isError: Boolean(error),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

function SpinCard({ canSpin }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const openWheel = () => openScreen('Wheel');
  return (
    <Card style={{ paddingVertical: 0 }}>
      <ListRow
        leading={<WheelFace segmentCount={8} size={56} />}
        title={t('wheel.title')}
        subtitle={t(canSpin ? 'wheel.ready' : 'wheel.nextSpinAtMidnight')}
        onPress={canSpin ? undefined : openWheel}
        trailing={canSpin ? <Button isCompact label={t('wheel.spin')} onPress={openWheel} /> : null}
      />
    </Card>
  );
}

export function GamesPanel() {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const huntQuery = useGemHunt();
  const query = combineQueries([huntQuery, useWheel(), useArcade(), useCoins()]);
  const nextStep = useNextStep(huntQuery.data);
  return (
    <QueryView query={query} skeletonHeights={[250, 82, 150]}>
      {([hunt, wheel, arcade, coins]) => (
        <>
          <GemHuntCard
            hunt={hunt}
            title={t('gemHunt.title')}
            onPress={() => openScreen('GemHunt')}
            action={nextStep}
          />
          <SpinCard canSpin={wheel.canSpin} />
          <Section title={t('arcade.title')}>
            <ArcadeTiles games={arcade.games} />
          </Section>
          {coins.grant.nextCoins > 0 && <CoinGrantCard grant={coins.grant} />}
        </>
      )}
    </QueryView>
  );
}
