import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildTransaction } from '../dev/fakeApi/fixtures';
import { LEVELS } from '../server/src/modules/gem-hunt/levels';
import { emitAppStateEvent } from './support/appState';
import { advanceTime, press, settleApp, setUpPhone } from './support/renderApp';

const phone = setUpPhone();

const DIG_ROUTE = 'POST /games/gem-hunt/attempts/{id}/digs';
const SETTLE_ROUTE = 'POST /games/arcade/plays/{id}/settle';
const PRIZE = { id: 'data-20', dataMB: 20, voiceMin: 0, validityDays: 3 };
const ATTEMPT = { id: 'attempt-1', ...LEVELS[0], status: 'active', digs: [] };
const PLAY = { id: 'play-1', gameId: 'pairs', costCoins: 10 };

async function openRewards({ coinBalance = 50, costCoins = 10 } = {}) {
  const game = { id: 'pairs', pointsPerCoin: 20, maxRewardCoins: 15, costCoins };
  const hunt = { levels: LEVELS, level: 1, unlockedLevels: 1, endsAt: '2027-01-31T17:30:00Z' };
  phone.api.respond('GET /games/gem-hunt', hunt);
  phone.api.respond('GET /games/wheel', {
    canSpin: true,
    odds: [{ oddsPercent: 100, prize: PRIZE }],
  });
  phone.api.respond('GET /games/coins', { balance: coinBalance });
  phone.api.respond('GET /games/arcade', {
    playCostCoins: 10,
    remainingRewardCoins: 100,
    games: [game],
  });
  phone.api.respond('POST /games/gem-hunt/attempts', ATTEMPT);
  phone.api.respond('POST /games/arcade/plays', PLAY);
  phone.api.respond(SETTLE_ROUTE, { ...PLAY, score: 0, rewardCoins: 0, isBestScore: false });
  await phone.launch({ link: 'seinpan://rewards' });
}

async function startPairs() {
  await openRewards();
  await press(/Pairs/);
  await press('Play for 10 coins');
}

describe('the gem hunt', () => {
  test('dims the tiles that a dig rules out on a guided level', async () => {
    await openRewards();
    phone.api.respond(DIG_ROUTE, { ...ATTEMPT, digs: [{ cellIndex: 0, stepCount: 3 }] });
    await press('Play level 1');

    await press('Row 1, column 1');

    const brightTiles = screen.getAllByRole('button', { name: /^Row \d, column \d$/ });
    expect(brightTiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
      'Row 2, column 3',
      'Row 3, column 2',
    ]);
  });

  test('retries a dig that got no answer on the same tile', async () => {
    await openRewards();
    await press('Play level 1');
    phone.api.disconnect(DIG_ROUTE);
    await press('Row 2, column 2');

    await press('Try again');

    expect(phone.api.listRequests(DIG_ROUTE).map(({ body }) => body.cellIndex)).toEqual([4, 4]);
  });

  test('sends one dig at a time', async () => {
    await openRewards();
    await press('Play level 1');
    phone.api.delay(DIG_ROUTE, 5000);

    await press('Row 1, column 1');
    await press('Row 1, column 2');

    expect(phone.api.listRequests(DIG_ROUTE)).toHaveLength(1);
  });

  test('offers a new attempt after a failed one', async () => {
    await openRewards();
    phone.api.respond(DIG_ROUTE, { ...ATTEMPT, status: 'failed' });
    await press('Play level 1');
    await press('Row 1, column 1');
    await settleApp();

    await press('Try again');

    expect(screen.getByText('6 digs left')).toBeOnTheScreen();
  });
});

describe('an arcade game', () => {
  test('cannot start without enough coins', async () => {
    await openRewards({ coinBalance: 9 });

    await press(/Pairs/);

    expect(screen.getByRole('button', { name: 'Play for 10 coins' })).toBeDisabled();
  });

  test('ends when its time is up', async () => {
    await startPairs();

    await advanceTime(61_000);
    await settleApp();
    await settleApp();

    expect(screen.getByText('Game over')).toBeOnTheScreen();
  });

  test('stays paused for as long as the app is in the background', async () => {
    await startPairs();

    await emitAppStateEvent('change', 'background');
    await advanceTime(61_000);
    await settleApp();

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test("pauses under Android's notification shade", async () => {
      await startPairs();

      await emitAppStateEvent('blur');

      expect(screen.getByText('Paused')).toBeOnTheScreen();
    });
  }

  test('never offers the next play at the cost of the finished one', async () => {
    await openRewards({ costCoins: 0 });
    await press(/Pairs/);
    await press('Play for free');
    phone.api.disconnect('GET /games/arcade');

    await press('Pause');
    await press('End game');

    expect(screen.getByRole('button', { name: 'Play for 10 coins' })).toBeOnTheScreen();
  });

  test('keeps a score that could not be saved, and saves it on request', async () => {
    await startPairs();
    phone.api.disconnect(SETTLE_ROUTE);
    await press('Pause');
    await press('End game');
    phone.api.recover(SETTLE_ROUTE);

    await press('Save my score');

    expect(screen.getByText('Coins won')).toBeOnTheScreen();
  });
});

describe('the wheel', () => {
  test('names the prize only after it has stopped', async () => {
    await openRewards();
    const prizeFields = { kind: 'game', prize: PRIZE, prizeExpiresAt: '2027-01-14T03:11:00Z' };
    phone.api.respond('POST /games/spin', ({ key }) => buildTransaction(key, prizeFields));
    await press('Spin');

    await press('Spin for free');
    expect(screen.queryByText(/You won/)).toBeNull();
    await advanceTime(5000);

    expect(screen.getByText('You won 20 MB')).toBeOnTheScreen();
  });

  test('shows why a spin was refused', async () => {
    await openRewards();
    phone.api.refuse('POST /games/spin', 409, { code: 'SPIN_USED', message: 'Already spun.' });
    await press('Spin');

    await press('Spin for free');

    expect(screen.getByText('Already spun.')).toBeOnTheScreen();
  });
});
