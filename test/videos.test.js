import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { emitAppStateEvent } from './support/appState';
import {
  getFirstPlayer,
  listLoadedFiles,
  listPlayingFiles,
  respondWithMedia,
} from './support/media';
import { press, setUpPhone, settleApp } from './support/renderApp';

const phone = setUpPhone();

const TITLES = ['One', 'Two', 'Three', 'Four'];

async function openVideos() {
  respondWithMedia(phone.api, TITLES);
  await phone.launch({ link: 'seinpan://videos' });
}

/** Jest has no layout, so the list gets its sizes from these events. */
async function scrollToPage(pageIndex) {
  const feed = screen.getByLabelText('Video feed');
  const layout = Dimensions.get('window');
  fireEvent(feed, 'layout', { nativeEvent: { layout } });
  fireEvent(feed, 'contentSizeChange', layout.width, TITLES.length * layout.height);
  fireEvent.scroll(feed, {
    nativeEvent: {
      contentOffset: { x: 0, y: pageIndex * layout.height },
      contentSize: { width: layout.width, height: TITLES.length * layout.height },
      layoutMeasurement: layout,
    },
  });
  await settleApp();
}

test('only the visible video plays', async () => {
  await openVideos();

  await scrollToPage(1);

  expect(listPlayingFiles()).toEqual(['video-Two']);
});

test('only the visible video and the next one are loaded', async () => {
  await openVideos();

  await scrollToPage(1);

  expect(listLoadedFiles()).toEqual(['video-Two', 'video-Three']);
});

test('a tap pauses the video', async () => {
  await openVideos();

  await press('Pause');

  expect(listPlayingFiles()).toEqual([]);
});

test('leaving the app pauses the video', async () => {
  await openVideos();

  await emitAppStateEvent('change', 'background');

  expect(listPlayingFiles()).toEqual([]);
});

test("a muted video does not interrupt another app's audio", async () => {
  await openVideos();

  await press('Mute');

  expect(getFirstPlayer()).toMatchObject({ muted: true, audioMixingMode: 'auto' });
});

test('muting lasts for the next video', async () => {
  await openVideos();
  await press('Mute');

  await scrollToPage(1);

  expect(getFirstPlayer().muted).toBe(true);
});

test('a failed video plays after a retry', async () => {
  await openVideos();
  act(() => {
    getFirstPlayer().pause();
    getFirstPlayer().setStatus('error');
  });

  await press('Try again');

  expect(listPlayingFiles()).toEqual(['video-One']);
});

test('leaving the feed releases its players', async () => {
  await openVideos();

  await press('Back');

  expect(listLoadedFiles()).toEqual([]);
});

test('starting a video pauses the music', async () => {
  respondWithMedia(phone.api, TITLES);
  await phone.launch({ link: 'seinpan://music' });
  await press('Play all');
  await press('Back');

  await press('Videos');

  expect(listPlayingFiles()).toEqual(['video-One']);
});
