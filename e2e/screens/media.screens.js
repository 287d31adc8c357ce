import { getField, getText, tap, tapRow } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { getTestLogin } from '../support/simulator';

const arrangeRoute = (urlPattern, handleRoute) => async (page) => {
  await page.route(urlPattern, handleRoute);
  return getTestLogin('regular');
};

const arrangeEmptyCatalog = arrangeRoute(`${API_URL}/media?*`, (route) =>
  route.fulfill({ json: { items: [] } }),
);

const playAll = (page, t) => tap(page, t('media.playAll'));

async function openPlayer(page, t) {
  await playAll(page, t);
  await page
    .getByRole('button', { name: t('media.nowPlaying') })
    .last()
    .click();
}

captureScreen('videos', { path: '/videos', states: ['loading', 'error'] });

captureScreen('videos-paused', {
  path: '/videos',
  async act(page, t) {
    await page.getByRole('radio', { name: t('media.categories.diy') }).click();
    await tap(page, t('media.pause'));
  },
});

captureScreen('videos-buffering', { path: '/videos', arrange: arrangeRoute('**/*.mp4', () => {}) });

captureScreen('videos-failed', {
  path: '/videos',
  arrange: arrangeRoute('**/*.mp4', (route) => route.abort()),
  act: (page, t) => getText(page, t('media.videoFailedTitle')).waitFor(),
});

captureScreen('videos-empty', { path: '/videos', arrange: arrangeEmptyCatalog });

captureScreen('music', { path: '/music', states: ['loading', 'error', 'offline'] });

captureScreen('music-playing', { path: '/music', act: playAll });

captureScreen('music-empty', { path: '/music', arrange: arrangeEmptyCatalog });

captureScreen('music-no-match', {
  path: '/music',
  async act(page, t) {
    await getField(page, t('media.searchLabel')).fill('zzz');
    await getText(page, t('media.noMatchTitle')).waitFor();
  },
});

captureScreen('music-track-options', {
  path: '/music',
  act: (page, t) =>
    page
      .getByRole('button', { name: t('media.trackOptions', { title: '' }).trim() })
      .first()
      .click(),
});

captureScreen('music-player', {
  path: '/music',
  async act(page, t) {
    await openPlayer(page, t);
    await tap(page, t('media.repeatModes.off'));
    await tap(page, t('media.repeatModes.all'));
  },
});

captureScreen('short-music-player', { path: '/music', height: 568, act: openPlayer });

captureScreen('music-player-failed', {
  path: '/music',
  height: 640,
  arrange: arrangeRoute('**/*.m4a', (route) => route.abort()),
  act: openPlayer,
});

captureScreen('music-queue', {
  path: '/music',
  async act(page, t) {
    await openPlayer(page, t);
    await tapRow(page, t('media.queue'));
  },
});

captureScreen('music-mini-player', {
  path: '/music',
  async act(page, t) {
    await playAll(page, t);
    await tap(page, t('common.back'));
  },
});
