import { shuffleItems } from '../../../lib/shuffleItems';

/**
 * @typedef {object} Queue A track occurs at most once.
 * @property {object[]} tracks In playing order.
 * @property {string} currentId
 * @property {string[] | null} unshuffledIds The order before shuffling; null while not shuffled.
 */

const findTrackIndex = (tracks, trackId) => tracks.findIndex((track) => track.id === trackId);
const omitTrack = (tracks, trackId) => tracks.filter((track) => track.id !== trackId);
const insertAt = (tracks, index, track) => [
  ...tracks.slice(0, index),
  track,
  ...tracks.slice(index),
];

export const createQueue = (tracks, currentId) => ({ tracks, currentId, unshuffledIds: null });

const getCurrentIndex = (queue) => findTrackIndex(queue.tracks, queue.currentId);

export const getCurrentTrack = (queue) => queue.tracks[getCurrentIndex(queue)];

export const getUpcomingTracks = (queue) => queue.tracks.slice(getCurrentIndex(queue) + 1);

/** Returns the next (`offset` 1) or previous (-1) track. Past an end, `canWrap` decides. */
export function findAdjacentTrack(queue, offset, canWrap) {
  const index = getCurrentIndex(queue) + offset;
  return queue.tracks[canWrap ? (index + queue.tracks.length) % queue.tracks.length : index];
}

/** Puts the current track first and the others in random order. */
export function shuffleQueue(queue, getRandom = Math.random) {
  const otherTracks = shuffleItems(omitTrack(queue.tracks, queue.currentId), getRandom);
  return {
    ...queue,
    tracks: [getCurrentTrack(queue), ...otherTracks],
    unshuffledIds: queue.tracks.map((track) => track.id),
  };
}

/** Restores the order before shuffling. Tracks that were added since come last. */
export function unshuffleQueue({ tracks, currentId, unshuffledIds }) {
  const restoredTracks = unshuffledIds.flatMap((id) => tracks.filter((track) => track.id === id));
  const addedTracks = tracks.filter((track) => !unshuffledIds.includes(track.id));
  return createQueue([...restoredTracks, ...addedTracks], currentId);
}

/** Adds or moves `track` to the `position` `next` or `last`. The current track stays in place. */
export function insertTrack(queue, track, position) {
  if (track.id === queue.currentId) return queue;

  const tracks = omitTrack(queue.tracks, track.id);
  const index = position === 'next' ? findTrackIndex(tracks, queue.currentId) + 1 : tracks.length;
  return { ...queue, tracks: insertAt(tracks, index, track) };
}

export function moveTrackUp(queue, track) {
  const index = Math.max(0, findTrackIndex(queue.tracks, track.id) - 1);
  return { ...queue, tracks: insertAt(omitTrack(queue.tracks, track.id), index, track) };
}

/** The current track cannot be removed. */
export function removeTrack(queue, track) {
  if (track.id === queue.currentId) return queue;
  return { ...queue, tracks: omitTrack(queue.tracks, track.id) };
}
