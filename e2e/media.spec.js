import { getButton, getField, getText, openApp, tap, tapRow } from './support/app';
import { listMediaElements, listPlayingFiles } from './support/media';
import { getTestLogin } from './support/simulator';
import { expect, test } from './support/test';

const expectPlaying = (page, fileNames, minPositionSec) =>
  expect.poll(() => listPlayingFiles(page, minPositionSec)).toEqual(fileNames);

async function openFromHome(page, shortcutName) {
  await openApp(page, await getTestLogin('regular'));
  await tap(page, shortcutName);
}

async function playFirstTrack(page) {
  await openFromHome(page, 'Music');
  await tap(page, 'Play all');
  await expectPlaying(page, ['flame-tree.m4a']);
}

async function openPlayer(page) {
  await playFirstTrack(page);
  await tap(page, 'Now playing: Flame Tree Road');
}

test('a video plays, and a scroll moves playback and preloading one video on', async ({ page }) => {
  await openFromHome(page, 'Videos');
  await expectPlaying(page, ['bagan-balloons.mp4']);

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 844);

  await expectPlaying(page, ['light-sticks.mp4']);
  expect(await listMediaElements(page)).toMatchObject([
    { fileName: 'light-sticks.mp4' },
    { fileName: 'paper-pinwheel.mp4', isPaused: true },
  ]);
});

test('a category tab plays its first video', async ({ page }) => {
  await openFromHome(page, 'Videos');

  await page.getByRole('radio', { name: 'DIY' }).click();

  await expectPlaying(page, ['paper-pinwheel.mp4']);
});

test('a video that failed to load plays after a retry', async ({ page }) => {
  await page.route('**/*.mp4', (route) => route.abort());
  await openFromHome(page, 'Videos');
  await expect(getText(page, 'This video did not load')).toBeVisible();
  await page.unroute('**/*.mp4');

  await page.getByRole('button', { name: 'Try again' }).first().click();

  await expectPlaying(page, ['bagan-balloons.mp4']);
});

test('a track found by a Burmese search plays', async ({ page }) => {
  await openFromHome(page, 'Music');

  await getField(page, 'Search songs or artists').fill('သင\u103a\u1037အတွက်');
  await expect(getButton(page, 'Options for Night Drive')).toBeHidden();
  await tapRow(page, 'Lanterns for You');

  await expectPlaying(page, ['lanterns.m4a']);
});

test('a track keeps playing in the mini player above the tabs', async ({ page }) => {
  await playFirstTrack(page);

  await tap(page, 'Back');

  await expect(getButton(page, 'Now playing: Flame Tree Road')).toBeVisible();
  await expectPlaying(page, ['flame-tree.m4a'], 2);
});

test('another track plays after the music was stopped', async ({ page }) => {
  await playFirstTrack(page);
  await tap(page, 'Stop music');
  await expectPlaying(page, []);

  await tapRow(page, 'Slow Orbit');

  await expectPlaying(page, ['slow-orbit.m4a']);
});

test('a seek to the end of a track leads to the next one', async ({ page }) => {
  await openPlayer(page);
  const slider = page.getByRole('slider', { name: 'Position in the song' });
  const { width, height } = await slider.boundingBox();

  await slider.click({ position: { x: width * 0.95, y: height / 2 } });

  await expectPlaying(page, ['night-drive.m4a']);
});

test('an edited queue decides the next track', async ({ page }) => {
  await openPlayer(page);
  await tapRow(page, 'Queue');
  await tap(page, 'Remove Night Drive');
  await tap(page, 'Move Slow Orbit up');
  await tap(page, 'Close');

  await tap(page, 'Next song');

  await expectPlaying(page, ['slow-orbit.m4a']);
});

test('starting a video pauses the music', async ({ page }) => {
  await playFirstTrack(page);
  await tap(page, 'Back');

  await tap(page, 'Videos');

  await expectPlaying(page, ['bagan-balloons.mp4']);
});
