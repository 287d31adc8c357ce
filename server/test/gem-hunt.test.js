import { sql } from 'drizzle-orm';
import { findGems, unlockGemLevels } from '../dev/factories/games.js';
import { chooseDig } from '../dev/gem-solver.js';
import { countSteps, listCandidateCells } from '../src/contract/gem-grid.js';
import { LEVELS } from '../src/modules/gem-hunt/levels.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { buildPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

async function createPlayer({ levelCount = 1, gemCount = 0, mainMMK } = {}) {
  const subscriber = await server.createSubscriber({ mainMMK });
  await unlockGemLevels(server.context, subscriber, levelCount);
  await findGems(server.context, subscriber, gemCount);
  return {
    ...subscriber,
    getHunt: async () => (await subscriber.get('/games/gem-hunt')).body,
    buyPack: () => subscriber.pay('/packs/purchase', buildPackOrder('daily-1')),
    openLevel: (level) => subscriber.post('/games/gem-hunt/attempts', { level }),
    dig: (attempt, cellIndex) =>
      subscriber.post(`/games/gem-hunt/attempts/${attempt.id}/digs`, { cellIndex }),
  };
}

async function openWithGemAt(player, level, gemCell) {
  const { body: attempt } = await player.openLevel(level);
  await server.queryRows(
    sql`update gem_attempts set gem_cell = ${gemCell} where id = ${attempt.id}`,
  );
  return attempt;
}

async function digCells(player, attempt, cellIndexes) {
  let response;
  for (const cellIndex of cellIndexes) response = await player.dig(attempt, cellIndex);
  return response.body;
}

describe('a pack purchase', () => {
  test('unlocks level 1 for a user with no levels', async () => {
    const player = await createPlayer({ levelCount: 0, mainMMK: 5000 });

    const receipt = await player.buyPack();

    expect(receipt.body.unlockedGemLevel).toBe(1);
    expect(await player.getHunt()).toMatchObject({ unlockedLevels: 1, gemsFound: 0 });
  });

  test('unlocks nothing beyond level 7', async () => {
    const player = await createPlayer({ levelCount: 7, mainMMK: 5000 });

    const receipt = await player.buyPack();

    expect(receipt.body).not.toHaveProperty('unlockedGemLevel');
    expect((await player.getHunt()).unlockedLevels).toBe(7);
  });

  test('that is refused unlocks nothing', async () => {
    const player = await createPlayer({ levelCount: 0 });

    await player.buyPack();

    expect((await player.getHunt()).unlockedLevels).toBe(0);
  });

  test('that is reversed takes back its level and gem', async () => {
    const player = await createPlayer({ mainMMK: 5000 });
    const { body: receipt } = await player.buyPack();
    await findGems(server.context, player, 2);
    const admin = await server.createStaffClient('admin');

    await admin.post(`/admin/transactions/${receipt.id}/reversal`, { reason: 'Wrong pack' });

    expect(await player.getHunt()).toMatchObject({ unlockedLevels: 1, gemsFound: 1 });
  });
});

test('progress starts anew at midnight in Myanmar on the first of a month', async () => {
  const player = await createPlayer({ levelCount: 2, gemCount: 1 });
  const { endsAt } = await player.getHunt();

  server.clock.set(endsAt);

  expect(endsAt).toBe('2027-01-31T17:30:00.000Z');
  expect(await player.getHunt()).toMatchObject({
    campaignId: '2027-02',
    unlockedLevels: 0,
    gemsFound: 0,
  });
});

describe('opening a level', () => {
  test.each([
    [2, 'GEM_LEVEL_OUT_OF_ORDER'],
    [3, 'GEM_LEVEL_LOCKED'],
  ])('%i with two unlocked and no gem is refused with %s', async (level, expectedCode) => {
    const player = await createPlayer({ levelCount: 2 });

    expect((await player.openLevel(level)).body.code).toBe(expectedCode);
  });

  test('resumes its active attempt', async () => {
    const player = await createPlayer();
    const attempt = await digCells(player, await openWithGemAt(player, 1, 8), [0, 1]);

    expect((await player.openLevel(1)).body).toEqual(attempt);
  });

  test('after a failed attempt starts a new one at no cost', async () => {
    const player = await createPlayer();
    const failed = await digCells(player, await openWithGemAt(player, 1, 8), [0, 1, 2, 3, 4, 5]);

    const { body: attempt } = await player.openLevel(1);

    expect(failed.status).toBe('failed');
    expect(attempt).toMatchObject({ status: 'active', digs: [] });
    expect((await player.getHunt()).unlockedLevels).toBe(1);
  });
});

describe('a dig', () => {
  test('answers with the distance in steps', async () => {
    const player = await createPlayer();

    const attempt = await digCells(player, await openWithGemAt(player, 1, 5), [6]);

    expect(attempt.digs).toEqual([{ cellIndex: 6, stepCount: 3 }]);
  });

  test('that is repeated counts once', async () => {
    const player = await createPlayer();

    const attempt = await digCells(player, await openWithGemAt(player, 1, 8), [0, 0]);

    expect(attempt.digs).toHaveLength(1);
  });

  test('on the gem raises gemsFound, also as the last dig', async () => {
    const player = await createPlayer();

    const attempt = await digCells(player, await openWithGemAt(player, 1, 5), [0, 1, 2, 3, 4, 5]);

    expect(attempt.status).toBe('found');
    expect(await player.getHunt()).toMatchObject({ gemsFound: 1, level: 2 });
  });

  test('on the gem of a replayed level leaves gemsFound unchanged', async () => {
    const player = await createPlayer({ levelCount: 3, gemCount: 2 });

    await player.dig(await openWithGemAt(player, 1, 0), 0);

    expect((await player.getHunt()).gemsFound).toBe(2);
  });

  test.each([
    ['a rock', 0],
    ['a cell outside the grid', 20],
  ])('on %s is refused', async (description, cellIndex) => {
    const player = await createPlayer({ levelCount: 3, gemCount: 2 });
    const { body: attempt } = await player.openLevel(3);

    expect((await player.dig(attempt, cellIndex)).body.code).toBe('GEM_CELL_INVALID');
  });

  test("in another user's attempt is refused", async () => {
    const [owner, stranger] = [await createPlayer(), await createPlayer()];
    const { body: attempt } = await owner.openLevel(1);

    expect((await stranger.dig(attempt, 0)).status).toBe(404);
  });

  test('never exceeds the limit under concurrency', async () => {
    const player = await createPlayer({ levelCount: 2, gemCount: 1 });
    const attempt = await openWithGemAt(player, 2, 15);

    const responses = await runConcurrently(15, (cellIndex) => player.dig(attempt, cellIndex));

    expect(countOutcomes(responses)).toEqual({ OK: 6, GEM_ATTEMPT_ENDED: 9 });
  });
});

test('responses are identical for two gem positions that the digs do not tell apart', async () => {
  async function recordResponses(gemCell) {
    const player = await createPlayer({ levelCount: 2, gemCount: 1 });
    const attempt = await openWithGemAt(player, 2, gemCell);
    const responses = [await player.openLevel(2)];
    for (const cellIndex of [0, 1, 4, 5, 10, 11, 14]) {
      responses.push(await player.dig(attempt, cellIndex));
    }
    responses.push(await player.get('/games/gem-hunt'));
    return responses.map((response) => response.text.replace(attempt.id, ''));
  }

  // Cells 6 and 9 are equally far from each dug cell. The sixth dig fails the attempt.
  expect(await recordResponses(6)).toEqual(await recordResponses(9));
});

test.each(LEVELS)('the solver wins level $level within its digs for every position', (layout) => {
  function solve(gemCell) {
    const digs = [];
    while (digs.length < layout.digLimit && digs.at(-1)?.stepCount !== 0) {
      const cellIndex = chooseDig({ ...layout, digs });
      digs.push({ cellIndex, stepCount: countSteps(layout.columnCount, cellIndex, gemCell) });
    }
    return digs.at(-1).cellIndex;
  }

  const gemCells = listCandidateCells(layout);

  expect(gemCells.map(solve)).toEqual(gemCells);
});
