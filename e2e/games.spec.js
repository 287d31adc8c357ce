import { getButton, getText, openApp, tap, tapRow } from './support/app';
import {
  clearPairsBoard,
  createPlayer,
  getAttempt,
  kickBall,
  solveLevel,
  startArcadeGame,
} from './support/games';
import { callApi, getBalance } from './support/simulator';
import { expect, test } from './support/test';

async function openRewards(page, options) {
  const player = await createPlayer(options);
  await openApp(page, player, { path: '/rewards' });
  return player;
}

async function getBestScore(player, gameId) {
  const { games } = await callApi(player, 'GET', '/games/arcade');
  return games.find((game) => game.id === gameId).bestScore;
}

test('Acceptance check 8: Gem hunt', async ({ page }) => {
  await openRewards(page);
  await tap(page, 'Buy a pack to unlock level 1');

  await tapRow(page, 'Daily Mini');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Pay|Buy|Confirm)/ })
    .click();
  await tapRow(page, /level 1/i);

  await expect(getText(page, 'Level 1 · Play now')).toBeVisible();
  await expect(getText(page, 'Level 2 · Buy a pack')).toBeVisible();
});

test('Acceptance check 9: Coin grant cap', async ({ page }) => {
  const player = await openRewards(page, { grantDayCount: 5 });
  await expect(getText(page, '180 of 200 collected')).toBeVisible();
  // Another phone collects the last grant, so this one still offers it.
  await callApi(player, 'POST', '/games/coins/grants');

  await tap(page, 'Collect');
  await tap(page, '200 coins');

  await expect(getText(page, '200 of 200 collected')).toBeVisible();
  await expect(getButton(page, 'Collect')).toBeHidden();
  expect((await callApi(player, 'GET', '/games/coins')).balance).toBe(200);
});

test('the first grant adds 100 coins', async ({ page }) => {
  await openRewards(page);

  await tap(page, 'Collect');

  await expect(getButton(page, '100 coins')).toBeVisible();
});

test('a found gem brings confetti and leads to the next level', async ({ page }) => {
  const player = await openRewards(page, { levelCount: 2 });
  await tap(page, 'Play level 1');

  await solveLevel(page, player, 1);

  await expect(page.getByTestId('confetti')).toBeAttached();
  await expect(getText(page, 'You found the Mogok ruby!')).toBeVisible();
  await tap(page, 'Play level 2');
  await expect(getText(page, '6 digs left')).toBeVisible();
});

test('an attempt resumes after a restart', async ({ page }) => {
  const player = await createPlayer({ levelCount: 7, gemCount: 5 });
  let attempt;
  // A first dig that finds the gem by luck ends its attempt, and the next one starts.
  do {
    const { id } = await getAttempt(player, 6);
    attempt = await callApi(player, 'POST', `/games/gem-hunt/attempts/${id}/digs`, {
      cellIndex: 2,
    });
  } while (attempt.status !== 'active');
  await openApp(page, player, { path: '/gem-hunt' });

  await tapRow(page, 'Pyaunggaung peridot');

  await expect(getText(page, '3 digs left')).toBeVisible();
  await expect(page.getByLabel(/^Row 1, column 3: \d+ steps? away$/)).toBeVisible();
});

test('the wheel stops on the prize that the server credited', async ({ page }) => {
  const player = await openRewards(page);
  await tap(page, 'Spin');

  await tap(page, 'Spin for free');
  await expect(getText(page, /^Next spin in/)).toBeVisible();

  const { dataMB, voiceMin } = await getBalance(player);
  const prizeLabel = dataMB ? `${dataMB}\u00a0MB` : `${voiceMin}\u00a0min`;
  const topLabel = await page.getByTestId('wheel-label').evaluateAll((labels) => {
    const getTop = (label) => label.getBoundingClientRect().top;
    return labels.sort((left, right) => getTop(left) - getTop(right))[0].textContent;
  });
  expect(topLabel).toBe(dataMB || voiceMin ? prizeLabel : 'No prize');
});

test('a cleared board of Pairs wins coins', async ({ page }) => {
  const player = await openRewards(page);
  await startArcadeGame(page, 'pairs');

  await clearPairsBoard(page);
  await expect(getText(page, 'Round 2')).toBeVisible();
  await tap(page, 'Pause');
  await tap(page, 'End game');

  await expect(getText(page, 'New best score!')).toBeVisible();
  const expectedCoins = Math.floor((await getBestScore(player, 'pairs')) / 20);
  expect(expectedCoins).toBeGreaterThanOrEqual(3);
  await expect(getButton(page, `${expectedCoins} coins`)).toBeVisible();
});

test('Stack ends at a miss and saves the score', async ({ page }) => {
  const player = await openRewards(page);
  await startArcadeGame(page, 'stack');

  await expect(async () => {
    await page.mouse.click(195, 150);
    await expect(getText(page, 'New best score!')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

  expect(await getBestScore(player, 'stack')).toBeGreaterThan(0);
});

test('Chinlone ends after three drops and saves the score', async ({ page }) => {
  const player = await openRewards(page);
  await startArcadeGame(page, 'chinlone');

  for (const lives of ['3 lives left', '2 lives left', '1 life left']) {
    await page.getByRole('img', { name: lives }).waitFor();
    await kickBall(page);
  }

  await expect(getText(page, 'New best score!')).toBeVisible();
  expect(await getBestScore(player, 'chinlone')).toBeGreaterThanOrEqual(3);
});
