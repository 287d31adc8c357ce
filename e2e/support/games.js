import { chooseDig } from '../../server/dev/gem-solver';
import { i18n } from '../../src/i18n';
import { tap, tapRow } from './app';
import { callApi, createSubscriber, runAction } from './simulator';

/** `grantDayCount` is the number of past days on which the player collected free coins. */
export async function createPlayer({ levelCount = 0, gemCount = 0, grantDayCount = 0 } = {}) {
  const player = await createSubscriber({ mainMMK: 5000 });
  const { msisdn } = player;
  await runAction('advanceGemHunt', { msisdn, levelCount, gemCount });
  if (grantDayCount > 0)
    await runAction('claimPastCoinGrants', { msisdn, dayCount: grantDayCount });
  return player;
}

export const getAttempt = (player, level) =>
  callApi(player, 'POST', '/games/gem-hunt/attempts', { level });

/** Taps a tile, whether it is bright or dimmed, and resolves to the attempt after that dig. */
export async function digTile(page, { columnCount }, cellIndex, t = i18n.t) {
  const position = {
    row: Math.floor(cellIndex / columnCount) + 1,
    column: (cellIndex % columnCount) + 1,
  };
  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/digs') && candidate.request().method() === 'POST',
  );
  await page.getByRole('button', { name: t('gemHunt.tile', position) }).click();
  const attempt = await (await response).json();
  const { stepCount } = attempt.digs.at(-1);
  await page.getByLabel(t('gemHunt.dugTile', { ...position, count: stepCount })).waitFor();
  return attempt;
}

/** Wins the open level by reasoning from what the screen shows. */
export async function solveLevel(page, player, level, t) {
  let attempt = await getAttempt(player, level);
  while (attempt.status === 'active') attempt = await digTile(page, attempt, chooseDig(attempt), t);
}

export async function startArcadeGame(page, gameId, t = i18n.t) {
  await tapRow(page, t(`arcade.games.${gameId}.name`));
  await tap(page, t('arcade.playFree'));
  await page.getByRole('button', { name: t('arcade.pause') }).waitFor();
}

/** Looks at each card of the first board once, and then turns the pairs. */
export async function clearPairsBoard(page, t = i18n.t, cardCount = 12) {
  const getCard = (number) =>
    page.getByRole('button', { name: new RegExp(`^${t('arcade.card', { number })}(:|$)`) });
  const numberByMotif = new Map();
  async function flipCard(number) {
    await getCard(number).dispatchEvent('click');
    return (await getCard(number).getAttribute('aria-label')).split(': ')[1];
  }

  const pairs = [];
  for (let number = 1; number <= cardCount; number += 1) {
    const motif = await flipCard(number);
    if (numberByMotif.has(motif)) pairs.push([numberByMotif.get(motif), number]);
    numberByMotif.set(motif, number);
  }
  for (const number of pairs.flat()) await getCard(number).dispatchEvent('click');
}

export async function kickBall(page) {
  const { x, y, width, height } = await page.getByTestId('chinlone-ball').boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}
