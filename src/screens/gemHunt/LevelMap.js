import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Floating } from '../../components/games/Motion';
import { Column, Icon, Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { ForcedScheme, brand, radius, spacing, withOpacity } from '../../theme';
import { Gem } from './Gem';
import { Scenery } from './Scenery';

const MARKER_SIZE = 68;
const TRAIL_HEIGHT = 26;

const STATES = {
  found: { icon: 'check-circle', tone: 'success' },
  current: { icon: 'play-circle', tone: 'gold' },
  waiting: { icon: 'unlock', tone: 'text' },
  locked: { icon: 'lock', tone: 'text' },
};

function getLevelState(hunt, level) {
  if (level <= hunt.gemsFound) return 'found';
  if (level > hunt.unlockedLevels) return 'locked';
  return level === hunt.level ? 'current' : 'waiting';
}

/** The dashed path from one marker down to the next, which is at the other side. */
function Trail({ isMirrored, isWalked }) {
  return (
    <View aria-hidden style={styles.trail}>
      <Svg width="100%" height="100%" viewBox="0 0 250 52" preserveAspectRatio="none">
        <Path
          d={isMirrored ? 'M248 0C248 50 2 2 2 52' : 'M2 0C2 50 248 2 248 52'}
          fill="none"
          stroke={isWalked ? brand.gold : withOpacity(brand.white, 0.4)}
          strokeWidth={3}
          strokeDasharray="1 8"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

function LevelStop({ level, gem, state, isMirrored, onPress }) {
  const { t } = useFormat();
  const isFocused = useIsFocused();
  const { icon, tone } = STATES[state];
  return (
    <Touchable
      isDisabled={state === 'waiting'}
      onPress={onPress}
      style={[styles.stop, isMirrored && styles.mirrored]}
    >
      <View style={[styles.marker, state === 'current' && styles.currentMarker]}>
        <Floating isActive={isFocused && state === 'current'}>
          <Gem gem={gem} size={44} isMissing={state === 'locked' || state === 'waiting'} />
        </Floating>
      </View>
      <Column align={isMirrored ? 'flex-end' : 'flex-start'} style={styles.label}>
        <Text variant="rowTitle">{t(`gemHunt.gems.${gem}.name`)}</Text>
        <Row gap="xs">
          <Icon name={icon} size={13} tone={tone} />
          <Text variant="caption" tone={tone}>
            {t(`gemHunt.states.${state}`, { level })}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

/** The levels as a trail through their landscapes. A locked level leads to Packs. */
export function LevelMap({ hunt }) {
  const { openScreen } = useOpenScreen();
  return (
    <ForcedScheme value="dark">
      <View style={styles.map}>
        {hunt.levels.map(({ level, gem }, index) => {
          const state = getLevelState(hunt, level);
          const isMirrored = index % 2 === 1;
          return (
            <View key={gem} style={styles.band}>
              <Scenery gem={gem} />
              {index > 0 && <Trail isMirrored={!isMirrored} isWalked={level <= hunt.level} />}
              <LevelStop
                {...{ level, gem, state, isMirrored }}
                onPress={() =>
                  state === 'locked' ? openScreen('Packs') : openScreen('GemLevel', { level })
                }
              />
            </View>
          );
        })}
      </View>
    </ForcedScheme>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.hero, overflow: 'hidden' },
  band: { paddingVertical: TRAIL_HEIGHT, paddingHorizontal: spacing.md },
  trail: {
    position: 'absolute',
    top: -TRAIL_HEIGHT,
    height: 2 * TRAIL_HEIGHT,
    left: spacing.md + MARKER_SIZE / 2,
    right: spacing.md + MARKER_SIZE / 2,
    pointerEvents: 'none',
  },
  stop: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, opacity: 1 },
  mirrored: { flexDirection: 'row-reverse' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: withOpacity(brand.white, 0.25),
    backgroundColor: brand.ink,
  },
  currentMarker: { borderWidth: 3, borderColor: brand.gold },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: withOpacity(brand.ink, 0.55),
  },
});
