import { tap, tapRow } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import {
  clearPairsBoard,
  createPlayer,
  digTile,
  getAttempt,
  kickBall,
  solveLevel,
  startArcadeGame,
} from '../support/games';
import { callApi, getTestLogin, runAction } from '../support/simulator';

const states = ['loading', 'error', 'offline'];
const waitForText = (page, text) => page.getByText(text).first().waitFor();

captureScreen('rewards', { path: '/rewards', states });

captureScreen('rewards-new-player', { path: '/rewards', arrange: () => getTestLogin('fresh') });

captureScreen('gem-hunt', { path: '/gem-hunt', states, height: 1250 });

captureScreen('gem-hunt-rules', {
  path: '/gem-hunt',
  act: (page, t) => tap(page, t('rewards.howToPlay')),
});

let drawWinner;
captureScreen('gem-hunt-draw', {
  path: '/gem-hunt',
  async arrange() {
    // A campaign is drawn once, so both languages show the same winner.
    if (drawWinner) return drawWinner;
    drawWinner = await createPlayer({ levelCount: 7, gemCount: 7 });
    await runAction('winLastGemHunt', { msisdn: drawWinner.msisdn });
    return drawWinner;
  },
});

function captureLevel(name, level, play) {
  captureScreen(name, {
    path: '/gem-hunt',
    arrange: () => createPlayer({ levelCount: 7, gemCount: level - 1 }),
    async act(page, t, player) {
      await tap(page, t('gemHunt.playLevel', { level }));
      await play(page, t, player, await getAttempt(player, level));
    },
  });
}

for (const level of [1, 4, 7]) {
  captureLevel(`gem-level-${level}`, level, (page, t, player, attempt) =>
    digTile(page, attempt, 1, t),
  );
}

captureLevel('gem-level-won', 3, async (page, t, player) => {
  await solveLevel(page, player, 3, t);
  await waitForText(page, t('gemHunt.openMap'));
});

captureLevel('gem-level-lost', 5, async (page, t, player, attempt) => {
  // A real dig can find the gem by luck.
  const json = { ...attempt, status: 'failed', digs: [{ cellIndex: 1, stepCount: 4 }] };
  await page.route(`${API_URL}/**/digs`, (route) => route.fulfill({ json }));
  await digTile(page, attempt, 1, t);
  await waitForText(page, t('gemHunt.failed'));
});

captureScreen('wheel', { path: '/wheel', states, height: 1300 });

captureScreen('wheel-result', {
  path: '/wheel',
  arrange: () => createPlayer(),
  async act(page, t) {
    await tap(page, t('wheel.spinFree'));
    await page.getByRole('button', { name: /\d:\d\d/ }).waitFor();
  },
});

const openCoins = (page) =>
  page.getByRole('button', { name: /^(\d+ coins|ဒင်္ဂါး \d+ ပြား)$/ }).click();

captureScreen('coins', { path: '/rewards', act: openCoins, states: ['offline'] });

captureScreen('coins-empty', {
  path: '/rewards',
  arrange: () => getTestLogin('fresh'),
  act: openCoins,
});

captureScreen('arcade-intro', {
  path: '/rewards',
  act: (page, t) => tapRow(page, t('arcade.games.stack.name')),
});

captureScreen('arcade-no-coins', {
  path: '/rewards',
  async arrange() {
    const player = await createPlayer();
    await callApi(player, 'POST', '/games/arcade/plays', { gameId: 'stack' });
    return player;
  },
  act: (page, t) => tapRow(page, t('arcade.games.chinlone.name')),
});

function captureGame(name, gameId, play) {
  captureScreen(name, {
    path: '/rewards',
    arrange: () => createPlayer({ grantDayCount: 1 }),
    async act(page, t) {
      await startArcadeGame(page, gameId, t);
      await play?.(page, t);
    },
  });
}

async function endGame(page, t) {
  await tap(page, t('arcade.pause'));
  await tap(page, t('arcade.endGame'));
  await waitForText(page, t('arcade.coinsWon'));
}

captureGame('arcade-pairs', 'pairs', async (page, t) => {
  await clearPairsBoard(page, t);
  await waitForText(page, t('arcade.board', { number: 2 }));
  await tap(page, t('arcade.card', { number: 6 }));
});

captureGame('arcade-stack', 'stack', (page, t) => tap(page, t('arcade.games.stack.action')));

captureGame('arcade-chinlone', 'chinlone');

captureGame('arcade-paused', 'chinlone', (page, t) => tap(page, t('arcade.pause')));

captureGame('arcade-lost', 'stack', endGame);

captureGame('arcade-won', 'chinlone', async (page, t) => {
  await kickBall(page);
  await endGame(page, t);
});
