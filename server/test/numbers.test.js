import { createFreeNumber, createHeldNumber } from '../dev/factories/sim-orders.js';
import { HOUR_MS } from '../src/contract/myanmar-time.js';
import { saveNumbers } from '../src/modules/numbers/inventory.service.js';
import { terminateSubscription } from '../src/modules/subscriptions/subscriptions.service.js';
import { deleteUser } from '../src/modules/users/deletion.service.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const saveMsisdns = (msisdns) =>
  saveNumbers(
    server.context,
    msisdns.map((msisdn) => ({ msisdn })),
  );

async function searchMsisdns(subscriber, matchType, pattern) {
  const { body } = await subscriber.get('/numbers', { matchType, pattern }).expect(200);
  return body.items.map((item) => item.msisdn);
}

describe('a search', () => {
  const [PREFIX_MATCH, INFIX_MATCH, SUFFIX_MATCH] = [
    '+959657123400',
    '+959658123499',
    '+959658991234',
  ];
  let subscriber;

  beforeAll(async () => {
    subscriber = await server.createSubscriber();
    await saveMsisdns([PREFIX_MATCH, INFIX_MATCH, SUFFIX_MATCH]);
  });

  test.each([
    ['ending', '1234', [SUFFIX_MATCH]],
    ['ending', '၁၂ ၃၄', [SUFFIX_MATCH]],
    ['beginning', '657', [PREFIX_MATCH]],
    ['beginning', '09-657', [PREFIX_MATCH]],
    ['beginning', '+959 657 123 400', [PREFIX_MATCH]],
    ['containing', '1234', [PREFIX_MATCH, INFIX_MATCH, SUFFIX_MATCH]],
    ['containing', '959', []],
  ])('%s %s finds %j', async (matchType, pattern, expectedMsisdns) => {
    expect(await searchMsisdns(subscriber, matchType, pattern)).toEqual(expectedMsisdns);
  });

  test.each(['%', '_', '12%4', '12_4', '123_'])('treats %s as plain text', async (pattern) => {
    expect(await searchMsisdns(subscriber, 'containing', pattern)).toEqual([]);
  });

  test.each(['ending', 'containing'])('%s pages through each match once', async (matchType) => {
    const msisdns = Array.from({ length: 45 }, (_, index) => `+959656${100 + index}777`);
    await saveMsisdns(msisdns);
    const query = { matchType, pattern: '777' };

    const firstPage = (await subscriber.get('/numbers', query)).body;
    const lastPage = (await subscriber.get('/numbers', { ...query, cursor: firstPage.nextCursor }))
      .body;

    const items = [...firstPage.items, ...lastPage.items];
    expect(items.map((item) => item.msisdn).sort()).toEqual(msisdns);
    expect(lastPage.nextCursor).toBeUndefined();
  });
});

describe('a hold', () => {
  test('lasts 24 hours', async () => {
    const subscriber = await server.createSubscriber();
    const msisdn = await createFreeNumber(server.context);

    await subscriber.post('/number-holds', { msisdn });

    expect((await subscriber.get('/number-holds')).body.items).toEqual([
      { msisdn, expiresAt: '2027-01-12T03:00:00.000Z' },
    ]);
  });

  test('hides the number from searches', async () => {
    const subscriber = await server.createSubscriber();

    const msisdn = await createHeldNumber(server.context, subscriber);

    expect(await searchMsisdns(subscriber, 'beginning', msisdn)).toEqual([]);
  });

  test('goes to one of 50 subscribers who race for it', async () => {
    const subscribers = await runConcurrently(50, () => server.createSubscriber());
    const msisdn = await createFreeNumber(server.context);

    const responses = await Promise.all(
      subscribers.map((subscriber) => subscriber.post('/number-holds', { msisdn })),
    );

    expect(countOutcomes(responses)).toEqual({ OK: 1, NUMBER_UNAVAILABLE: 49 });
  });

  test('is limited to two per subscriber, also in concurrent requests', async () => {
    const subscriber = await server.createSubscriber();
    const msisdns = await runConcurrently(6, () => createFreeNumber(server.context));

    const responses = await Promise.all(
      msisdns.map((msisdn) => subscriber.post('/number-holds', { msisdn })),
    );

    expect(countOutcomes(responses)).toEqual({ OK: 2, NUMBER_HOLD_LIMIT: 4 });
  });

  test('is not extended by a repeated request', async () => {
    const subscriber = await server.createSubscriber();
    const msisdn = await createHeldNumber(server.context, subscriber);
    server.clock.advance(HOUR_MS);

    const response = await subscriber.post('/number-holds', { msisdn });

    expect(response.body.expiresAt).toBe('2027-01-12T03:00:00.000Z');
  });

  test('frees the number when it expires, without a job', async () => {
    const [holder, other] = await runConcurrently(2, () => server.createSubscriber());
    const msisdn = await createHeldNumber(server.context, holder);
    server.clock.advance(24 * HOUR_MS);

    const response = await other.post('/number-holds', { msisdn });

    expect(response.status).toBe(200);
    expect((await holder.get('/number-holds')).body.items).toEqual([]);
  });

  test('frees the number when it is released', async () => {
    const subscriber = await server.createSubscriber();
    const msisdn = await createHeldNumber(server.context, subscriber);

    await subscriber.delete(`/number-holds/${msisdn}`).expect(204);

    expect(await searchMsisdns(subscriber, 'beginning', msisdn)).toEqual([msisdn]);
  });

  test.each([
    ['a termination', ({ msisdn }) => terminateSubscription(server.context, msisdn)],
    ['an account deletion', (holder) => deleteUser(server.context, holder)],
  ])('frees the number after %s', async (_, applyEvent) => {
    const [holder, other] = await runConcurrently(2, () => server.createSubscriber());
    const msisdn = await createHeldNumber(server.context, holder);

    await applyEvent(holder);

    expect(await searchMsisdns(other, 'beginning', msisdn)).toEqual([msisdn]);
  });

  test('cannot be released by another subscriber', async () => {
    const [holder, other] = await runConcurrently(2, () => server.createSubscriber());
    const msisdn = await createHeldNumber(server.context, holder);

    await other.delete(`/number-holds/${msisdn}`).expect(404);

    expect((await holder.get('/number-holds')).body.items).toHaveLength(1);
  });

  test('survives an import of its number', async () => {
    const subscriber = await server.createSubscriber();
    const msisdn = await createHeldNumber(server.context, subscriber);

    await saveMsisdns([msisdn]);

    expect((await subscriber.get('/number-holds')).body.items).toHaveLength(1);
  });
});

describe('a number is not on sale', () => {
  test('once the network provisions it', async () => {
    const msisdn = await createFreeNumber(server.context);

    const subscriber = await server.createSubscriber({ msisdn });

    expect(await searchMsisdns(subscriber, 'beginning', msisdn)).toEqual([]);
  });

  test('if it is imported while it has a subscription', async () => {
    const subscriber = await server.createSubscriber();

    await saveMsisdns([subscriber.msisdn]);

    expect(await searchMsisdns(subscriber, 'beginning', subscriber.msisdn)).toEqual([]);
  });

  test('after an import deactivates it', async () => {
    const subscriber = await server.createSubscriber();
    const msisdn = await createFreeNumber(server.context);
    await saveNumbers(server.context, [{ msisdn, isActive: false }]);

    const response = await subscriber.post('/number-holds', { msisdn });

    expect(response.body.code).toBe('NUMBER_UNAVAILABLE');
  });
});
