import { createVideoPlayer } from 'expo-video';
import { i18n } from '../../../i18n';
import { toApiUrl } from '../../../lib/api/apiClient';
import { createFormatter } from '../../../lib/formatter';
import {
  createQueue,
  findAdjacentTrack,
  getCurrentTrack,
  insertTrack,
  shuffleQueue,
  unshuffleQueue,
} from './musicQueue';
import { useMusicStore } from './musicStore';

const TIME_UPDATE_INTERVAL_SEC = 0.5;
const RESTART_THRESHOLD_SEC = 3;
const NEXT_REPEAT_MODES = { off: 'all', all: 'one', one: 'off' };

const { getState, setState } = useMusicStore;

let pendingReplacementCount = 0;

function buildSource(track) {
  const { localize } = createFormatter(i18n.t, i18n.language);
  const metadata = {
    title: localize(track, 'title'),
    artist: localize(track, 'creator'),
    artwork: toApiUrl(track.artworkUrl),
  };
  return { uri: toApiUrl(track.url), useCaching: true, metadata };
}

function handleTrackEnd() {
  // iOS plays a skipped track on until the next one has loaded.
  if (pendingReplacementCount > 0) return;

  const { queue, repeatMode } = getState();
  const nextTrack =
    repeatMode === 'one'
      ? getCurrentTrack(queue)
      : findAdjacentTrack(queue, 1, repeatMode === 'all');
  if (nextTrack) {
    playQueuedTrack(nextTrack);
  } else {
    pauseMusic();
    seekTo(0);
  }
}

function createPlayer(source) {
  const player = createVideoPlayer(source);
  player.staysActiveInBackground = true;
  player.showNowPlayingNotification = true;
  player.keepScreenOnWhilePlaying = false;
  player.audioMixingMode = 'doNotMix';
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;

  const listeners = {
    statusChange: ({ status }) => setState({ status }),
    playToEnd: handleTrackEnd,
    timeUpdate({ currentTime }) {
      // A player that loads or has failed reports 0, which would lose the position for a retry.
      if (getState().status === 'readyToPlay') setState({ positionSec: currentTime });
    },
    playingChange({ isPlaying }) {
      // The lock screen and phone calls pause too. A stop to buffer or to change tracks is no pause.
      const isWaiting = player.status !== 'readyToPlay' || pendingReplacementCount > 0;
      if (isPlaying || !isWaiting) setState({ isPaused: !isPlaying });
    },
  };
  for (const [eventName, listener] of Object.entries(listeners)) {
    // An event can still arrive after stopMusic.
    player.addListener(eventName, (event) => getState().player === player && listener(event));
  }
  return player;
}

async function replaceTrack(player, track, positionSec) {
  const isStillCurrent = () =>
    getState().player === player && getState().queue.currentId === track.id;
  pendingReplacementCount += 1;
  try {
    await player.replaceAsync(buildSource(track));
  } catch {
    if (isStillCurrent()) setState({ status: 'error' });
    return;
  } finally {
    pendingReplacementCount -= 1;
  }
  if (!isStillCurrent()) return;
  if (positionSec > 0) player.currentTime = positionSec;
  if (!getState().isPaused) player.play();
}

/** The player exists only from the first track on, so that starting the app does not pay for it. */
function playQueue(queue, positionSec = 0) {
  const { player } = getState();
  const track = getCurrentTrack(queue);
  setState({ queue, positionSec, isPaused: false });
  if (player) {
    replaceTrack(player, track, positionSec);
  } else {
    setState({ player: createPlayer(buildSource(track)) });
    getState().player.play();
  }
}

/** Replaces the queue with `tracks` and plays `firstTrack`. */
export function playTracks(tracks, firstTrack = tracks[0]) {
  playQueue(createQueue(tracks, firstTrack.id));
}

export function playTracksShuffled(tracks) {
  const firstTrack = tracks[Math.floor(Math.random() * tracks.length)];
  playQueue(shuffleQueue(createQueue(tracks, firstTrack.id)));
}

export function playQueuedTrack(track) {
  playQueue({ ...getState().queue, currentId: track.id });
}

export function playNextTrack() {
  playQueuedTrack(findAdjacentTrack(getState().queue, 1, true));
}

/** Restarts the current track, unless it has just started. */
export function playPreviousTrack() {
  const { queue, repeatMode, positionSec } = getState();
  const previousTrack = findAdjacentTrack(queue, -1, repeatMode === 'all');
  if (previousTrack && positionSec < RESTART_THRESHOLD_SEC) playQueuedTrack(previousTrack);
  else seekTo(0);
}

/** After an error, loads the track again at the position where it stopped. */
export function resumeMusic() {
  const { player, queue, status, positionSec } = getState();
  if (status === 'error') {
    playQueue(queue, positionSec);
  } else {
    setState({ isPaused: false });
    player.play();
  }
}

export function pauseMusic() {
  setState({ isPaused: true });
  getState().player?.pause();
}

export function seekTo(positionSec) {
  setState({ positionSec });
  getState().player.currentTime = positionSec;
}

/** Empties the queue and frees the player, which removes its notification. */
export function stopMusic() {
  const { player } = getState();
  if (!player) return;

  setState(useMusicStore.getInitialState());
  player.timeUpdateEventInterval = 0;
  player.pause();
  player.release();
}

/** Applies a function of musicQueue, such as removeTrack, without changing what plays. */
export function editQueue(applyEdit, ...args) {
  setState(({ queue }) => ({ queue: applyEdit(queue, ...args) }));
}

/** Adds `track` at the `position` `next` or `last`. With an empty queue, plays it. */
export function enqueueTrack(track, position) {
  if (getState().queue) editQueue(insertTrack, track, position);
  else playTracks([track]);
}

export function toggleShuffle() {
  editQueue(getState().queue.unshuffledIds ? unshuffleQueue : shuffleQueue);
}

export function cycleRepeatMode() {
  setState(({ repeatMode }) => ({ repeatMode: NEXT_REPEAT_MODES[repeatMode] }));
}
