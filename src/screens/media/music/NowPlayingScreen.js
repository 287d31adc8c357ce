import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkScene } from '../../../components/DarkScene';
import { Card, Column, EmptyState, ListRow, Notice, Screen, Text } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { brand, radius, spacing, withOpacity } from '../../../theme';
import { CoverImage } from '../CoverImage';
import { getCurrentTrack, getUpcomingTracks } from './musicQueue';
import { useMusicStore } from './musicStore';
import { PlayerControls } from './PlayerControls';
import { QueueSheet } from './QueueSheet';
import { SeekBar } from './SeekBar';

const BACKDROP_BLUR_RADIUS = 60;
const BACKDROP_SHADES = [withOpacity(brand.ink, 0.5), withOpacity(brand.ink, 0.86), brand.ink];
const MIN_COVER_SIZE = 112;
/** The height of everything on the screen but the cover and the safe areas. */
const RESERVED_HEIGHT = 450;

function Backdrop({ track }) {
  return (
    <>
      <CoverImage item={track} blurRadius={BACKDROP_BLUR_RADIUS} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={BACKDROP_SHADES} style={StyleSheet.absoluteFill} />
    </>
  );
}

function useCoverSize() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  return Math.max(MIN_COVER_SIZE, Math.min(width - 2 * spacing.xxl, freeHeight));
}

function Player({ queue, onBrowse }) {
  const { t, localize } = useFormat();
  const coverSize = useCoverSize();
  const hasFailed = useMusicStore(({ status }) => status === 'error');
  const [isQueueOpen, setIsQueueOpen] = useState(false);
  const track = getCurrentTrack(queue);
  const [nextTrack] = getUpcomingTracks(queue);

  function browseFromQueue() {
    setIsQueueOpen(false);
    onBrowse();
  }

  return (
    <Screen title={t('media.nowPlaying')} backdrop={<Backdrop track={track} />}>
      <Column align="center" justify="center" style={styles.coverArea}>
        <CoverImage
          item={track}
          style={{ width: coverSize, height: coverSize, borderRadius: radius.hero }}
        />
      </Column>
      <Column>
        <Text variant="title" role="heading" numberOfLines={2}>
          {localize(track, 'title')}
        </Text>
        <Text tone="secondary" numberOfLines={1}>
          {localize(track, 'creator')}
        </Text>
      </Column>
      {hasFailed && <Notice tone="danger" message={t('media.trackFailed')} />}
      <SeekBar durationSec={track.durationSec} />
      <PlayerControls />
      <Card onPress={() => setIsQueueOpen(true)} style={styles.queueCard}>
        <ListRow
          icon="list"
          title={t('media.queue')}
          subtitle={
            nextTrack
              ? t('media.nextTrack', { title: localize(nextTrack, 'title') })
              : t('media.queueEmptyTitle')
          }
        />
      </Card>
      {isQueueOpen && (
        <QueueSheet
          queue={queue}
          onBrowse={browseFromQueue}
          onClose={() => setIsQueueOpen(false)}
        />
      )}
    </Screen>
  );
}

export function NowPlayingScreen({ navigation }) {
  const { t } = useFormat();
  const queue = useMusicStore((state) => state.queue);
  const browseMusic = () => navigation.popTo('Music');

  // The default back gesture of iOS starts far enough from the edge to take over the seek thumb.
  useEffect(() => navigation.setOptions({ gestureResponseDistance: spacing.gutter }), [navigation]);

  return (
    <DarkScene>
      {queue ? (
        <Player queue={queue} onBrowse={browseMusic} />
      ) : (
        <Screen title={t('media.nowPlaying')}>
          <EmptyState
            icon="music"
            title={t('media.nothingPlaying')}
            action={{ label: t('media.browseMusic'), onPress: browseMusic }}
          />
        </Screen>
      )}
    </DarkScene>
  );
}

const styles = StyleSheet.create({
  coverArea: { flexGrow: 1 },
  queueCard: { marginTop: spacing.sm, paddingVertical: 0 },
});
