import { sql } from 'drizzle-orm';
import { claimPastCoinGrants, playArcadeGame } from '../dev/factories/games.js';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const claimGrant = (player) => player.post('/games/coins/grants');
const getCoins = async (player) => (await player.get('/games/coins')).body;

test('the grants are 100 and then 20 a day', async () => {
  const player = await server.createSubscriber();

  const first = await claimGrant(player);
  server.clock.advance(DAY_MS);
  const second = await claimGrant(player);

  expect([first.body.balance, second.body.balance]).toEqual([100, 120]);
});

test('50 concurrent grants give one', async () => {
  const player = await server.createSubscriber();

  const responses = await runConcurrently(50, () => claimGrant(player));

  expect(countOutcomes(responses)).toEqual({ OK: 1, COIN_GRANT_CLAIMED: 49 });
  expect((await getCoins(player)).balance).toBe(100);
});

test('190 granted plus a grant of 20 makes 200', async () => {
  const player = await server.createSubscriber();
  await server.queryRows(sql`
    insert into coin_accounts (subscription_id, balance, granted_coins)
    values (${player.subscriptionId}, 190, 190)`);

  const response = await claimGrant(player);

  expect(response.body).toMatchObject({ balance: 200, grant: { grantedCoins: 200, nextCoins: 0 } });
});

test('a user who has received 200 free coins gets no more, even after spending some', async () => {
  const player = await server.createSubscriber();
  await claimPastCoinGrants(server.context, player, 6);
  await playArcadeGame(server.context, player, 'stack', 0);
  await playArcadeGame(server.context, player, 'stack', 0);

  const response = await claimGrant(player);

  expect(response.body.code).toBe('COIN_GRANT_LIMIT');
  expect((await getCoins(player)).balance).toBe(190);
});

test('the balance is the sum of the ledger, which lists the newest entry first', async () => {
  const player = await server.createSubscriber();
  await claimGrant(player);
  await playArcadeGame(server.context, player, 'pairs', 0);
  await playArcadeGame(server.context, player, 'stack', 8);

  const { items } = (await player.get('/games/coins/entries')).body;

  expect(items).toMatchObject([
    { delta: 4, reason: 'reward', gameId: 'stack' },
    { delta: -10, reason: 'play', gameId: 'stack' },
    { delta: 100, reason: 'grant', gameId: null },
  ]);
  expect((await getCoins(player)).balance).toBe(94);
});
