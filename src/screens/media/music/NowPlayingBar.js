import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { MIN_TARGET_SIZE, brand, radius, spacing, useTheme } from '../../../theme';
import { stopMusic } from './musicPlayer';
import { useCurrentTrack, useMusicStore } from './musicStore';
import { PlayButton } from './PlayButton';
import { TrackRow } from './TrackRow';

/** Subscribes to the position alone, so that the rest of the bar does not render with it. */
function PositionLine({ durationSec }) {
  const { colors } = useTheme();
  const percent = useMusicStore(({ positionSec }) =>
    Math.min(100, Math.round((100 * positionSec) / durationSec)),
  );
  return (
    <View style={[styles.positionTrack, { backgroundColor: colors.border }]}>
      <View style={[styles.positionFill, { width: `${percent}%` }]} />
    </View>
  );
}

export function NowPlayingBar() {
  const { t, localize } = useFormat();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const track = useCurrentTrack();
  const hasFailed = useMusicStore(({ status }) => status === 'error');
  if (!track) return null;

  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <TrackRow
        track={track}
        subtitle={hasFailed ? t('media.trackFailedShort') : localize(track, 'creator')}
        label={t('media.openPlayer', { title: localize(track, 'title') })}
        onPress={() => navigation.navigate('NowPlaying')}
      >
        <PlayButton size={MIN_TARGET_SIZE} />
        <IconButton icon="x" tone="secondary" label={t('media.stop')} onPress={stopMusic} />
      </TrackRow>
      <PositionLine durationSec={track.durationSec} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    margin: spacing.sm,
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  positionTrack: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: 0 },
  positionFill: { height: 2, backgroundColor: brand.orange },
});
