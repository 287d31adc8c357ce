import { sql } from 'drizzle-orm';
import { SEINPAN_PACKS } from '../dev/data/packs.js';
import { linkNumber } from '../dev/factories/links.js';
import { addSpending } from '../dev/factories/loyalty.js';
import { buyPack } from '../dev/factories/subscribers.js';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { reverseTransaction } from '../src/modules/support/reversals.service.js';
import { recordSpending } from '../src/modules/vip/spending.service.js';
import { getVipStatus, getVipTier } from '../src/modules/vip/vip.service.js';
import { buildPackOrder } from './support/orders.js';
import { START_TIME, useTestServer } from './support/test-server.js';

const server = useTestServer();

const getSpentMMK = async (subscriber) => (await subscriber.get('/vip')).body.spentMMK;

test.each([
  [29_999, 'none'],
  [30_000, 'silver'],
  [89_999, 'silver'],
  [90_000, 'gold'],
  [199_999, 'gold'],
  [200_000, 'platinum'],
])('spending %i MMK gives the tier %s', async (amountMMK, expectedTier) => {
  const subscriber = await server.createSubscriber();

  await addSpending(server.context, subscriber, amountMMK);

  expect((await subscriber.get('/vip')).body.tier).toBe(expectedTier);
});

test('a pack purchase raises the tier on Home and in the profile', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 32_000 });

  await subscriber.pay('/packs/purchase', buildPackOrder('combo-max'));

  expect((await subscriber.get('/home')).body.vipTier).toBe('silver');
  expect((await subscriber.get('/me')).body.vipTier).toBe('silver');
});

test("a linked number's Home has no tier", async () => {
  const owner = await server.createSubscriber();
  const holder = await server.createSubscriber();
  await linkNumber(server.context, owner, holder, 'Mother');
  await addSpending(server.context, holder, 30_000);

  const response = await owner.get('/home', { msisdn: holder.msisdn });

  expect(response.body.vipTier).toBeNull();
});

test('a top-up is not spending', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 50_000 });

  expect(await getSpentMMK(subscriber)).toBe(0);
});

test('usage that the main balance pays is spending', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 5000 });
  const network = await server.createStaffClient('network');
  const record = { id: 'vip-1', msisdn: subscriber.msisdn, occurredAt: START_TIME, dataMB: 100 };

  await network.post('/network/usage-records', { records: [record] });

  expect(await getSpentMMK(subscriber)).toBe(500);
});

test('charges of one subscription in one batch add up', async () => {
  const subscriber = await server.createSubscriber();
  const { subscriptionId } = subscriber;

  await recordSpending(server.context, [
    { subscriptionId, amountMMK: 100 },
    { subscriptionId, amountMMK: 250 },
  ]);

  expect(await getSpentMMK(subscriber)).toBe(350);
});

test('a reversed pack no longer counts', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 32_000 });
  const transaction = await buyPack(server.context, subscriber, SEINPAN_PACKS['combo-max']);
  server.clock.advance(5 * DAY_MS);

  await reverseTransaction(server.context, transaction.id);

  expect((await subscriber.get('/vip')).body).toMatchObject({ tier: 'none', spentMMK: 0 });
});

describe('the 90-day window', () => {
  const WINDOW_END = '2027-04-10T17:30:00.000Z';

  test.each([
    ['2027-04-10T17:29:59.000Z', 'silver'],
    [WINDOW_END, 'none'],
  ])('at %s leaves the tier %s', async (time, expectedTier) => {
    const subscriber = await server.createSubscriber();
    await addSpending(server.context, subscriber, 30_000);

    server.clock.set(time);

    expect(await getVipTier(server.context, subscriber.subscriptionId)).toBe(expectedTier);
  });

  test('ends the tier when the oldest spending that it needs leaves', async () => {
    const subscriber = await server.createSubscriber();
    await recordSpending(
      server.context,
      [{ subscriptionId: subscriber.subscriptionId, amountMMK: 1000 }],
      new Date('2026-12-01T03:00:00Z'),
    );
    await addSpending(server.context, subscriber, 20_000);
    server.clock.advance(10 * DAY_MS);
    await addSpending(server.context, subscriber, 10_000);

    const status = await getVipStatus(server.context, subscriber.subscriptionId);

    expect(status.tierExpiresAt).toEqual(new Date(WINDOW_END));
  });

  test('is all that pruning keeps', async () => {
    const subscriber = await server.createSubscriber();
    await addSpending(server.context, subscriber, 100);
    server.clock.set(WINDOW_END);
    await addSpending(server.context, subscriber, 200);

    await server.runJob('pruneSpendingDays');

    const rows = await server.queryRows(sql`
      select amount_mmk::int from spending_days where subscription_id = ${subscriber.subscriptionId}`);
    expect(rows).toEqual([{ amount_mmk: 200 }]);
  });
});
