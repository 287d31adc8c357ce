import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { findGems, unlockGemLevels } from '../dev/factories/games.js';
import { splitPrizePool } from '../src/modules/gem-hunt/campaigns.js';
import { terminateSubscription } from '../src/modules/subscriptions/subscriptions.service.js';
import { runConcurrently } from './support/concurrency.js';
import { START_TIME, useTestServer } from './support/test-server.js';

const server = useTestServer();

const DRAW_TIME = '2027-02-01T01:30:00Z';
const LARGE_DRAW_TIMEOUT_MS = 300_000;

beforeEach(() => server.queryRows(sql`truncate gem_progress, gem_draws, gem_winners, buckets`));

async function createPlayer(gemCount) {
  const player = await server.createSubscriber();
  await unlockGemLevels(server.context, player, 7);
  await findGems(server.context, player, gemCount);
  return player;
}

function insertFinishers(finisherCount) {
  return server.queryRows(sql`
    with finishers as (
      insert into subscriptions (msisdn, activated_at)
      select gen_random_uuid(), ${START_TIME} from generate_series(1, ${finisherCount}) returning id)
    insert into gem_progress (subscription_id, campaign_id, purchase_count, gems_found)
    select id, '2027-01', 7, 7 from finishers`);
}

async function sumPrizes() {
  const [totals] = await server.queryRows(sql`
    select count(*)::int as "winnerCount", coalesce(sum(data_mb), 0)::int as "totalMB" from buckets`);
  return totals;
}

async function drawAndPay() {
  server.clock.set(DRAW_TIME);
  await server.runJob('drawGemHuntWinners');
  await server.runQueuedJobs();
  // Sending the winners' SMS in the next run would take longer than the payout.
  await server.queryRows(sql`
    select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs where task_identifier = 'sendSms'`);
}

test('a finisher gets 10 GB for 30 days and sees the result', async () => {
  const player = await createPlayer(7);

  await drawAndPay();

  const { lastDraw } = (await player.get('/games/gem-hunt')).body;
  expect(lastDraw).toMatchObject({ campaignId: '2027-01', isWinner: true, shareMB: 10_000 });
  expect((await player.getBalance()).dataMB).toBe(10_000);
  server.clock.set('2027-03-03T01:30:00Z');
  expect((await player.getBalance()).dataMB).toBe(0);
});

test('a winner gets an inbox entry', async () => {
  const player = await createPlayer(7);

  await drawAndPay();

  expect((await player.get('/inbox')).body.items).toContainEqual(
    expect.objectContaining({ title: 'You won 10\u00a0GB', link: 'seinpan://gem-hunt' }),
  );
});

test('a player with six gems gets nothing', async () => {
  await createPlayer(7);
  const player = await createPlayer(6);

  await drawAndPay();

  expect((await player.get('/games/gem-hunt')).body.lastDraw.isWinner).toBe(false);
  expect((await player.getBalance()).dataMB).toBe(0);
});

test('a terminated subscription takes no share', async () => {
  const player = await createPlayer(7);
  await terminateSubscription(server.context, player.msisdn);

  await drawAndPay();

  expect(await server.queryRows(sql`select from gem_winners`)).toEqual([]);
});

test("a subscription that is terminated between the campaign's end and the draw takes no share", async () => {
  const player = await createPlayer(7);
  server.clock.set('2027-01-31T17:30:00Z');
  await terminateSubscription(server.context, player.msisdn);

  await drawAndPay();

  expect(await server.queryRows(sql`select from gem_winners`)).toEqual([]);
});

test('a running campaign is not drawn', async () => {
  await createPlayer(7);
  server.clock.set('2027-01-31T17:29:59Z');

  await server.runJob('drawGemHuntWinners');

  expect(await server.queryRows(sql`select from gem_draws`)).toEqual([]);
});

test('concurrent draws and payouts pay each of 101 finishers once', async () => {
  await insertFinishers(101);
  server.clock.set(DRAW_TIME);

  await runConcurrently(2, () => server.runJob('drawGemHuntWinners'));
  await runConcurrently(2, () => server.runJob('payGemHuntWinners', { campaignId: '2027-01' }));
  await drawAndPay();

  expect(await sumPrizes()).toEqual({ winnerCount: 101, totalMB: 999_900 });
});

test.each([
  [0, 0, 0],
  [1, 1, 10_000],
  [101, 101, 999_900],
  [3333, 3333, 999_900],
  [20_000, 10_000, 1_000_000],
])(
  'two runs of the draw for %i finishers credit %i winners %i MB in all',
  async (finisherCount, winnerCount, totalMB) => {
    await insertFinishers(finisherCount);

    await drawAndPay();
    await drawAndPay();

    expect(await sumPrizes()).toEqual({ winnerCount, totalMB });
  },
  LARGE_DRAW_TIMEOUT_MS,
);

test('no finisher count makes the shares exceed 1,000 GB', () => {
  const property = fc.property(fc.nat(50_000), (finisherCount) => {
    const { winnerCount, shareMB } = splitPrizePool(finisherCount);
    expect(winnerCount * shareMB).toBeLessThanOrEqual(1_000_000);
  });

  fc.assert(property, { seed: 1 });
});
