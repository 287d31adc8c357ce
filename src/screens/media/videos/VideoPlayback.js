import { useEvent, useEventListener } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Column, EmptyState, Touchable } from '../../../components/ui';
import { useAppLeave } from '../../../hooks/useAppLeave';
import { useFormat } from '../../../hooks/useFormat';
import { toApiUrl } from '../../../lib/api/apiClient';
import { brand, radius, withOpacity } from '../../../theme';
import { CoverImage } from '../CoverImage';
import { pauseMusic } from '../music/musicPlayer';
import { TransportIcon } from '../TransportIcon';

export const TIME_UPDATE_INTERVAL_MS = 250;

// Limits the data that a skipped or preloaded video costs.
const FORWARD_BUFFER_SEC = 6;

function configurePlayer(player) {
  player.loop = true;
  // With the default of iOS, even a muted video stops another app's audio.
  player.audioMixingMode = 'auto';
  player.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SEC };
}

function setMuted(player, isMuted) {
  player.muted = isMuted;
}

function startPlayer(player) {
  pauseMusic();
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / 1000;
  player.play();
}

function pausePlayer(player) {
  player.timeUpdateEventInterval = 0;
  player.pause();
}

/** The whole picture is the play and pause button. */
function PlaybackToggle({ player, isLoading }) {
  const { t } = useFormat();
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  return (
    <Touchable
      label={t(isPlaying ? 'media.pause' : 'media.play')}
      aria-busy={isLoading}
      onPress={() => (isPlaying ? pausePlayer(player) : startPlayer(player))}
      style={styles.overlay}
    >
      {(isLoading || !isPlaying) && (
        <View style={styles.indicator}>
          {isLoading ? (
            <ActivityIndicator size="large" color={brand.white} aria-hidden />
          ) : (
            <TransportIcon name="play" size={36} color={brand.white} />
          )}
        </View>
      )}
    </Touchable>
  );
}

/** Loads `video` while it is mounted, and plays it while `isActive`. */
export function VideoPlayback({ video, isActive, isMuted, onProgress, onRetry }) {
  const { t } = useFormat();
  const player = useVideoPlayer({ uri: toApiUrl(video.url), useCaching: true }, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasFirstFrame, setHasFirstFrame] = useState(false);

  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    onProgress(currentTime / video.durationSec),
  );
  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  useEffect(() => (isActive ? startPlayer(player) : pausePlayer(player)), [player, isActive]);
  // Android pauses only a video that is playing, so one that buffers would start in the background.
  useAppLeave(() => pausePlayer(player));

  return (
    <>
      <VideoView
        player={player}
        contentFit="cover"
        nativeControls={false}
        playsInline
        // Android's default surface is drawn wrongly where several videos with `cover` meet.
        surfaceType="textureView"
        onFirstFrameRender={() => setHasFirstFrame(true)}
        style={styles.video}
      />
      {!hasFirstFrame && <CoverImage item={video} style={StyleSheet.absoluteFill} />}
      {isActive && status !== 'error' && (
        <PlaybackToggle player={player} isLoading={status !== 'readyToPlay'} />
      )}
      {status === 'error' && (
        <Column style={[styles.overlay, styles.errorShade]}>
          <EmptyState
            icon="wifi-off"
            tone="warning"
            title={t('media.videoFailedTitle')}
            message={t('media.videoFailedMessage')}
            action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  errorShade: { backgroundColor: withOpacity(brand.ink, 0.86) },
  indicator: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: withOpacity(brand.ink, 0.55),
  },
});
