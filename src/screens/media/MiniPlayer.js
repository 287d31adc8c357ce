import { useEffect } from 'react';
import { stopMusic } from './music/musicPlayer';
import { NowPlayingBar } from './music/NowPlayingBar';

/** The bar above the tabs. The tabs unmount only with the session, which also ends the music. */
export function MiniPlayer() {
  useEffect(() => stopMusic, []);
  return <NowPlayingBar />;
}
