import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { selectPrize } from '../src/modules/wheel/wheel.service.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

/** Spins for new subscribers until the prize is empty, or not empty, as `isWin` asks. */
async function spinUntil({ isWin }) {
  const player = await server.createSubscriber();
  const { prize } = (await player.pay('/games/spin')).body;
  return (prize.id !== 'nothing') === isWin ? { player, prize } : spinUntil({ isWin });
}

const listPrizeEntries = async (player) =>
  (await player.get('/inbox')).body.items.filter((entry) => entry.type === 'prize');

test('the day changes at midnight in Myanmar, not in UTC', async () => {
  const player = await server.createSubscriber();
  const statuses = [];

  for (const time of ['2027-01-11T17:29:59Z', '2027-01-11T17:30:00Z', '2027-01-12T00:00:00Z']) {
    server.clock.set(time);
    statuses.push((await player.pay('/games/spin')).status);
  }

  expect(statuses).toEqual([200, 200, 409]);
});

test('50 concurrent spins give one', async () => {
  const player = await server.createSubscriber();

  const responses = await runConcurrently(50, () => player.pay('/games/spin'));

  expect(countOutcomes(responses)).toEqual({ OK: 1, SPIN_USED: 49 });
});

test('a repeated Idempotency-Key replays the same prize', async () => {
  const player = await server.createSubscriber();
  const key = randomUUID();
  const first = await player.pay('/games/spin', {}, key);

  const second = await player.pay('/games/spin', {}, key);

  expect(second.body).toEqual(first.body);
});

test('a prize is credited for 3 days', async () => {
  const { player, prize } = await spinUntil({ isWin: true });

  expect(await player.getBalance()).toMatchObject({
    dataMB: prize.dataMB,
    voiceMin: prize.voiceMin,
  });
  server.clock.advance(3 * DAY_MS);
  expect(await player.getBalance()).toMatchObject({ dataMB: 0, voiceMin: 0 });
});

test.each([
  [true, 1],
  [false, 0],
])('a spin with isWin %s adds %i inbox entries', async (isWin, expectedCount) => {
  const { player } = await spinUntil({ isWin });

  expect(await listPrizeEntries(player)).toHaveLength(expectedCount);
});

test('after a spin, the status has the prize and the time of the next spin', async () => {
  const player = await server.createSubscriber();
  const { id, prize } = (await player.pay('/games/spin')).body;

  expect((await player.get('/games/wheel')).body).toMatchObject({
    canSpin: false,
    nextSpinAt: '2027-01-11T17:30:00.000Z',
    spins: [{ id, date: '2027-01-11', prize }],
  });
});

test('the published odds are the odds of the selection', async () => {
  const { odds } = (await (await server.createSubscriber()).get('/games/wheel')).body;
  const prizeIds = Array.from({ length: 100 }, (_, percentile) => selectPrize(percentile).id);

  const actualOdds = odds.map(({ prize }) => prizeIds.filter((id) => id === prize.id).length);

  expect(actualOdds).toEqual([40, 35, 15, 9, 1]);
  expect(odds.map((entry) => entry.oddsPercent)).toEqual(actualOdds);
});

test('pruning keeps the spins of the last 30 days', async () => {
  const player = await server.createSubscriber();
  await player.pay('/games/spin');
  server.clock.advance(31 * DAY_MS);
  await player.pay('/games/spin');

  await server.runJob('pruneWheelSpins');

  expect((await player.get('/games/wheel')).body.spins).toMatchObject([{ date: '2027-02-11' }]);
});
