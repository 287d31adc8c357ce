import { VideoView } from 'expo-video';
import { memo, useEffect } from 'react';
import { useMusicStore } from '../../src/screens/media/music/musicStore';

const PLAY_REJECTION_NAMES = ['AbortError', 'NotAllowedError', 'NotSupportedError'];

/** expo-video's browser player leaves a refused or interrupted `play()` unhandled. */
function ignorePlayRejection(event) {
  const { reason } = event;
  const isPlayRejection =
    PLAY_REJECTION_NAMES.includes(reason?.name) && /play\(\)|source/.test(reason.message);
  if (!isPlayRejection) return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

window.addEventListener('unhandledrejection', ignorePlayRejection, { capture: true });

/**
 * A phone plays audio without a view; a browser needs a media element. This component renders only
 * when the player changes, since a further render would make the element load its source again.
 */
export const MusicOutput = memo(function MusicOutput() {
  const player = useMusicStore((state) => state.player);
  useEffect(() => player?.play(), [player]);
  return player && <VideoView player={player} nativeControls={false} style={{ display: 'none' }} />;
});
