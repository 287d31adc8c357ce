import { livePlayers } from './expoVideoMock';

/** Makes `GET /media` answer with one item for each title, of the requested kind. */
export function respondWithMedia(api, titles) {
  api.respond('GET /media', ({ query: { kind } }) => ({
    items: titles.map((title) => ({
      id: `${kind}-${title}`,
      kind,
      title,
      url: `/media-files/${kind}-${title}`,
      durationSec: 60,
    })),
  }));
}

const getFileName = (player) => player.source.uri.split('/').at(-1);

export const listLoadedFiles = () => [...livePlayers].map(getFileName);

export const listPlayingFiles = () =>
  [...livePlayers].filter((player) => player.playing).map(getFileName);

export const getFirstPlayer = () => [...livePlayers][0];
