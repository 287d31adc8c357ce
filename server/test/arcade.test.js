import { playArcadeGame } from '../dev/factories/games.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../src/contract/myanmar-time.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

async function createPlayer({ hasGrant = true, hasFreePlay = false } = {}) {
  const subscriber = await server.createSubscriber();
  if (hasGrant) await subscriber.post('/games/coins/grants');
  if (!hasFreePlay) await playArcadeGame(server.context, subscriber, 'pairs', 0);
  return {
    ...subscriber,
    openPlay: (gameId = 'stack') => subscriber.post('/games/arcade/plays', { gameId }),
    settlePlay: (play, score) =>
      subscriber.post(`/games/arcade/plays/${play.id}/settle`, { score }),
    getCoinBalance: async () => (await subscriber.get('/games/coins')).body.balance,
    playStack: (score) => playArcadeGame(server.context, subscriber, 'stack', score),
  };
}

describe('opening a play', () => {
  test('costs 10 coins', async () => {
    const player = await createPlayer();

    await player.openPlay();

    expect(await player.getCoinBalance()).toBe(90);
  });

  test('with no coins is refused until the free play of the next day', async () => {
    const player = await createPlayer({ hasGrant: false });

    const today = await player.openPlay();
    server.clock.advance(DAY_MS);
    const tomorrow = await player.openPlay();

    expect([today.body.code, tomorrow.body.costCoins]).toEqual(['INSUFFICIENT_COINS', 0]);
  });

  test('50 times at once charges once', async () => {
    const player = await createPlayer();

    const responses = await runConcurrently(50, () => player.openPlay());

    expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
    expect(await player.getCoinBalance()).toBe(90);
  });

  test('of each game at once never takes the balance below 0', async () => {
    const player = await createPlayer({ hasGrant: false, hasFreePlay: true });
    await player.playStack(30);

    const responses = await Promise.all(['pairs', 'stack', 'chinlone'].map(player.openPlay));

    expect(countOutcomes(responses)).toEqual({ OK: 1, INSUFFICIENT_COINS: 2 });
    expect(await player.getCoinBalance()).toBe(5);
  });
});

describe('settling a play', () => {
  test.each([
    [1, 0],
    [9, 4],
    [500, 15],
  ])('with a score of %i pays %i coins', async (score, expectedCoins) => {
    const player = await createPlayer();
    const { body: play } = await player.openPlay();
    server.clock.advance(MINUTE_MS);

    const response = await player.settlePlay(play, score);

    expect(response.body.rewardCoins).toBe(expectedCoins);
    expect(await player.getCoinBalance()).toBe(90 + expectedCoins);
  });

  test('50 times at once pays once', async () => {
    const player = await createPlayer();
    const { body: play } = await player.openPlay();
    server.clock.advance(MINUTE_MS);

    await runConcurrently(50, () => player.settlePlay(play, 30));

    expect(await player.getCoinBalance()).toBe(105);
  });

  test('limits the score to what the elapsed time allows', async () => {
    const player = await createPlayer();
    const { body: play } = await player.openPlay();
    server.clock.advance(SECOND_MS);

    expect((await player.settlePlay(play, 9999)).body.score).toBe(10);
  });

  test('pays at most 100 coins a day', async () => {
    const player = await createPlayer();
    const rewards = [];

    for (let index = 0; index < 8; index += 1)
      rewards.push((await player.playStack(30)).rewardCoins);
    server.clock.advance(DAY_MS);
    rewards.push((await player.playStack(30)).rewardCoins);

    expect(rewards).toEqual([15, 15, 15, 15, 15, 15, 10, 0, 15]);
  });

  test('of another user is refused', async () => {
    const [owner, stranger] = [await createPlayer(), await createPlayer()];
    const { body: play } = await owner.openPlay();

    expect((await stranger.settlePlay(play, 10)).status).toBe(404);
  });

  test('keeps the best score', async () => {
    const player = await createPlayer();

    const plays = [await player.playStack(12), await player.playStack(7)];

    const { games } = (await player.get('/games/arcade')).body;
    expect(plays.map((play) => play.isBestScore)).toEqual([true, false]);
    expect(games.find((game) => game.id === 'stack').bestScore).toBe(12);
  });
});
