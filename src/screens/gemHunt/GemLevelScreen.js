import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glow } from '../../components/games/Artwork';
import { GameScreen } from '../../components/games/GameScreen';
import { Floating } from '../../components/games/Motion';
import { useIsShortScreen } from '../../components/games/useIsShortScreen';
import { Card, Column, ErrorNotice, QueryView, Row, Text } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import { useGemHunt } from '../../hooks/useGames';
import { brand, radius, withOpacity } from '../../theme';
import { DigBoard, LAST_GUIDED_LEVEL } from './DigBoard';
import { Gem, getGemColor } from './Gem';
import { LevelResult } from './LevelResult';
import { RulesButton } from './RulesButton';
import { Scenery } from './Scenery';
import { useGemAttempt } from './useGemAttempt';

/** How long the last dig stays in view before the result replaces the board. */
const RESULT_DELAY_MS = 900;
const HORIZON_HEIGHT = 180;

function DigCounter({ attempt: { digLimit, digs } }) {
  const { t } = useFormat();
  const remainingCount = digLimit - digs.length;
  return (
    <Card style={styles.counter}>
      <Text variant="rowTitle" aria-live="polite">
        {t('gemHunt.digsLeft', { count: remainingCount })}
      </Text>
      <Row>
        {Array.from({ length: digLimit }, (_, index) => (
          <View key={index} style={[styles.dot, index < remainingCount && styles.remainingDot]} />
        ))}
      </Row>
    </Card>
  );
}

function LevelHeading({ attempt: { gem, level, digs } }) {
  const { t } = useFormat();
  const isShortScreen = useIsShortScreen();
  const laterHintKey = level <= LAST_GUIDED_LEVEL ? 'gemHunt.guidedHint' : 'gemHunt.holeHint';
  return (
    <Column align="center">
      {!isShortScreen && (
        <>
          <View style={styles.halo}>
            <Glow color={getGemColor(gem)} opacity={0.5} />
            <Floating>
              <Gem gem={gem} size={68} />
            </Floating>
          </View>
          <Text variant="title" align="center">
            {t(`gemHunt.gems.${gem}.name`)}
          </Text>
        </>
      )}
      <Text align="center" style={styles.hint}>
        {t(digs.length === 0 ? 'gemHunt.firstHint' : laterHintKey)}
      </Text>
    </Column>
  );
}

function GemLevel({ level }) {
  const { t } = useFormat();
  const insets = useSafeAreaInsets();
  const hunt = useGemHunt().data;
  const { query, dig, restart } = useGemAttempt(level);
  const attempt = query.data;
  const delayedAttempt = useDebouncedValue(attempt, RESULT_DELAY_MS);
  const gem = attempt?.gem ?? hunt?.levels[level - 1].gem;
  const frame = {
    title: t('gemHunt.level', { level }),
    trailing: <RulesButton hunt={hunt} />,
    backdrop: gem && <Scenery gem={gem} horizon={insets.top + HORIZON_HEIGHT} />,
  };
  if (attempt && attempt.status !== 'active' && attempt === delayedAttempt) {
    return <LevelResult query={query} hunt={hunt} frame={frame} onRestart={restart} />;
  }

  const recovery = dig.error?.isRefusal
    ? { label: t('common.restart'), onPress: restart }
    : { label: t('common.retry'), onPress: () => dig.mutate(dig.variables) };
  const footer = attempt && (
    <>
      <ErrorNotice error={dig.error} action={recovery} />
      <DigCounter attempt={attempt} />
    </>
  );
  return (
    <GameScreen {...frame} footer={footer}>
      <QueryView query={query} skeletonHeights={[150, 320]} hasStaleNotice={false}>
        {() => (
          <>
            <LevelHeading attempt={attempt} />
            <DigBoard
              key={attempt.id}
              attempt={attempt}
              diggingCell={dig.isPending ? dig.variables : undefined}
              onDig={dig.mutate}
            />
          </>
        )}
      </QueryView>
    </GameScreen>
  );
}

export function GemLevelScreen({ route }) {
  return <GemLevel key={route.params.level} level={route.params.level} />;
}

const styles = StyleSheet.create({
  halo: { width: 130, height: 96, alignItems: 'center', justifyContent: 'center' },
  // Two lines, so that a change of hint does not move the board under a finger.
  hint: { minHeight: 52 },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: withOpacity(brand.ink, 0.6),
  },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    backgroundColor: withOpacity(brand.white, 0.16),
  },
  remainingDot: { backgroundColor: brand.amber },
});
