import { act, screen } from '@testing-library/react-native';
import { signOut } from '../src/lib/session';
import {
  getFirstPlayer,
  listLoadedFiles,
  listPlayingFiles,
  respondWithMedia,
} from './support/media';
import { press, setUpPhone, settleApp, typeText } from './support/renderApp';

const phone = setUpPhone();

async function openMusic() {
  respondWithMedia(phone.api, ['One', 'Two', 'Three']);
  await phone.launch({ link: 'seinpan://music' });
}

async function startPlaying() {
  await openMusic();
  await press('Play all');
  await updatePlayer((player) => player.setStatus('readyToPlay'));
}

async function openPlayer() {
  await startPlaying();
  await press('Now playing: One');
}

async function updatePlayer(applyUpdate) {
  await act(async () => applyUpdate(getFirstPlayer()));
  await settleApp();
}

const finishTrack = () => updatePlayer((player) => player.emit('playToEnd'));
const advanceTrackTo = (currentTime) =>
  updatePlayer((player) => player.emit('timeUpdate', { currentTime }));

test('no player exists before a track is chosen', async () => {
  await openMusic();

  expect(listLoadedFiles()).toEqual([]);
});

test('a track plays in the background, with its title on the lock screen', async () => {
  await startPlaying();

  expect(getFirstPlayer()).toMatchObject({
    playing: true,
    staysActiveInBackground: true,
    showNowPlayingNotification: true,
    source: { uri: 'https://api.test/media-files/track-One', metadata: { title: 'One' } },
  });
});

test('a pause from the lock screen shows in the mini player', async () => {
  await startPlaying();

  await updatePlayer((player) => player.pause());

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('a stop to buffer is not shown as a pause', async () => {
  await startPlaying();

  await updatePlayer((player) => {
    player.setStatus('loading');
    player.setPlaying(false);
  });

  expect(screen.getByRole('button', { name: 'Pause', busy: true })).toBeOnTheScreen();
});

test('the next track starts when one ends', async () => {
  await startPlaying();

  await finishTrack();

  expect(listPlayingFiles()).toEqual(['track-Two']);
});

test('the next track starts although the player reports its stop after the end', async () => {
  await startPlaying();

  await updatePlayer((player) => {
    player.emit('playToEnd');
    player.setPlaying(false);
  });

  expect(listPlayingFiles()).toEqual(['track-Two']);
});

test.each([
  ['off', [], []],
  ['all', ['Repeat: off'], ['track-One']],
  ['one', ['Repeat: off', 'Repeat: all songs'], ['track-Three']],
])('the end of the last track with repeat %s', async (_mode, buttonNames, expectedFiles) => {
  await openPlayer();
  for (const name of ['Next song', 'Next song', ...buttonNames]) await press(name);

  await finishTrack();

  expect(listPlayingFiles()).toEqual(expectedFiles);
});

test.each([
  [1, 'track-One'],
  [20, 'track-Two'],
])('Previous at %i s of the second track plays %s', async (positionSec, expectedFile) => {
  await openPlayer();
  await press('Next song');
  await advanceTrackTo(positionSec);

  await press('Previous song');

  expect(listPlayingFiles()).toEqual([expectedFile]);
});

test('"Play next" puts a track after the current one', async () => {
  await startPlaying();
  await press('Options for Three');
  await press('Play next');

  await finishTrack();

  expect(listPlayingFiles()).toEqual(['track-Three']);
});

test('a skipped track that ends while the next one loads skips no further', async () => {
  await openPlayer();
  let finishLoading;
  const loading = new Promise((resolve) => (finishLoading = resolve));
  const replaceAsync = jest.spyOn(getFirstPlayer(), 'replaceAsync').mockReturnValue(loading);
  await press('Next song');

  await finishTrack();
  await act(async () => finishLoading());

  expect(replaceAsync).toHaveBeenCalledTimes(1);
});

test('a retry after an error continues where the track stopped', async () => {
  await startPlaying();
  await advanceTrackTo(25);
  await updatePlayer((player) => player.setStatus('error'));
  await advanceTrackTo(0);

  await press('Try again');

  expect(getFirstPlayer()).toMatchObject({ playing: true, currentTime: 25 });
});

test('signing out releases the player', async () => {
  await startPlaying();

  await act(signOut);
  await settleApp();

  expect(listLoadedFiles()).toEqual([]);
});

test('a search is sent to the server with the chosen category', async () => {
  await openMusic();
  await press(/^Local/);

  await typeText('Search songs or artists', ' rain ');

  expect(phone.api.listRequests('GET /media').at(-1).query).toEqual({
    kind: 'track',
    category: 'local',
    search: 'rain',
  });
});
