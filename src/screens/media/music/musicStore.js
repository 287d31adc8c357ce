import { create } from 'zustand';
import { getCurrentTrack } from './musicQueue';

/**
 * `player` and `queue` are null while no track is loaded. `status` is the player's. `isPaused` is the
 * listener's choice, so it stays false while the player buffers.
 */
export const useMusicStore = create(() => ({
  player: null,
  queue: null,
  repeatMode: 'off',
  status: 'loading',
  isPaused: false,
  positionSec: 0,
}));

export const useCurrentTrack = () => useMusicStore(({ queue }) => queue && getCurrentTrack(queue));
