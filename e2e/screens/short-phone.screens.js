import { tap, tapRow } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createPlayer, startArcadeGame } from '../support/games';

/** A scene on the shortest supported screen, where a board must fit without scrolling. */
const captureShortScreen = (name, scene) =>
  captureScreen(`short-${name}`, { path: '/rewards', height: 568, ...scene });

const arrangeArcadePlayer = () => createPlayer({ grantDayCount: 1 });

captureShortScreen('gem-level', {
  arrange: () => createPlayer({ levelCount: 7, gemCount: 6 }),
  act: (page, t) => tap(page, t('gemHunt.playLevel', { level: 7 })),
});

captureShortScreen('wheel', { path: '/wheel', arrange: () => createPlayer() });

captureShortScreen('arcade-intro', {
  act: (page, t) => tapRow(page, t('arcade.games.stack.name')),
});

for (const gameId of ['pairs', 'stack', 'chinlone']) {
  captureShortScreen(gameId, {
    arrange: arrangeArcadePlayer,
    act: (page, t) => startArcadeGame(page, gameId, t),
  });
}

captureShortScreen('arcade-result', {
  arrange: arrangeArcadePlayer,
  async act(page, t) {
    await startArcadeGame(page, 'stack', t);
    await tap(page, t('arcade.pause'));
    await tap(page, t('arcade.endGame'));
    await page.getByText(t('arcade.coinsWon')).waitFor();
  },
});
