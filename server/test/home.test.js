import { gzipSync } from 'node:zlib';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { runConcurrently } from './support/concurrency.js';
import { buildPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

test('a newly provisioned number has an empty balance', async () => {
  const network = await server.createStaffClient('network');
  await network
    .put('/network/subscribers/09659000001', { activatedAt: '2026-01-01T00:00:00Z' })
    .expect(200);
  const subscriber = await server.createSubscriber({ msisdn: '+959659000001' });

  const balance = await subscriber.getBalance();

  expect(balance).toMatchObject({ mainMMK: 0, dataMB: 0, voiceMin: 0, sms: 0, expiresAt: null });
});

test("a 30-day pack does not extend a 7-day pack's data", async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 10_000 });
  await subscriber.pay('/packs/purchase', buildPackOrder('weekly-3'));
  await subscriber.pay('/packs/purchase', buildPackOrder('monthly-5'));

  server.clock.advance(7 * DAY_MS);

  expect((await subscriber.getBalance()).dataMB).toBe(5000);
});

test('buckets are listed earliest expiry first', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 10_000 });
  await subscriber.pay('/packs/purchase', buildPackOrder('monthly-5'));
  await subscriber.pay('/packs/purchase', buildPackOrder('daily-1'));

  const response = await subscriber.get('/buckets');

  expect(response.body.items.map((bucket) => bucket.name)).toEqual(['Daily 1', 'Monthly 5']);
});

test("another number's Home is refused", async () => {
  const holder = await server.createSubscriber({ mainMMK: 5000 });
  const stranger = await server.createSubscriber();

  const response = await stranger.get('/home', { msisdn: holder.msisdn });

  expect(response.status).toBe(403);
});

test('concurrent requests that share a query each get their own balance', async () => {
  const subscribers = await runConcurrently(20, (index) =>
    server.createSubscriber({ mainMMK: 1000 + index }),
  );

  const balances = await Promise.all(subscribers.map((subscriber) => subscriber.getBalance()));

  expect(balances.map((balance) => balance.mainMMK)).toEqual(
    subscribers.map((_, index) => 1000 + index),
  );
});

test('Home is at most 2 kB gzipped with 50 active packs', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 25_000 });
  await runConcurrently(50, () => subscriber.pay('/packs/purchase', buildPackOrder('daily-1')));

  const response = await subscriber.get('/home').expect(200);

  expect(gzipSync(response.text).length).toBeLessThanOrEqual(2000);
});
