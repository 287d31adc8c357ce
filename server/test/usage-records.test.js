import { SEINPAN_PACKS } from '../dev/data/packs.js';
import { buyPack } from '../dev/factories/subscribers.js';
import { buildUsageRecord } from '../dev/factories/usage.js';
import { addDays, DAY_MS } from '../src/contract/myanmar-time.js';
import { runConcurrently } from './support/concurrency.js';
import { buildPackOrder, createVoucherOrder } from './support/orders.js';
import { START_TIME, useTestServer } from './support/test-server.js';

const server = useTestServer();
let network;

beforeAll(async () => {
  network = await server.createStaffClient('network');
});

const buildRecord = ({ msisdn }, fields) => buildUsageRecord(server.context, msisdn, fields);
const postBatch = (records) => network.post('/network/usage-records', { records });
const sendBatch = async (records) => (await postBatch(records)).body.items;
const sendRecord = async (subscriber, fields) =>
  (await sendBatch([buildRecord(subscriber, fields)]))[0];

/** Creates a subscriber who has the packs `packIds`, and `mainMMK` left after buying them. */
async function createSubscriberWithPacks(packIds, mainMMK = 0) {
  const packs = packIds.map((packId) => SEINPAN_PACKS[packId]);
  const priceMMK = packs.reduce((sum, pack) => sum + pack.priceMMK, 0);
  const subscriber = await server.createSubscriber({ mainMMK: mainMMK + priceMMK });
  for (const pack of packs) await buyPack(server.context, subscriber, pack);
  return subscriber;
}

describe('rating', () => {
  test('usage drains the earliest-expiring bucket first', async () => {
    const subscriber = await createSubscriberWithPacks(['monthly-5', 'weekly-3']);

    await sendRecord(subscriber, { dataMB: 3500 });

    const { items } = (await subscriber.get('/buckets')).body;
    expect(items.map(({ name, remaining }) => [name, remaining.dataMB])).toEqual([
      ['Weekly 3', 0],
      ['Monthly 5', 4500],
    ]);
  });

  test.each([
    [{ dataMB: 10 }, 50],
    [{ voiceMin: 10 }, 250],
    [{ sms: 10 }, 150],
  ])('%j outside a pack costs %i MMK', async (usage, expectedMMK) => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });

    const result = await sendRecord(subscriber, usage);

    expect(result.chargedMMK).toBe(expectedMMK);
    expect((await subscriber.getBalance()).mainMMK).toBe(1000 - expectedMMK);
  });

  test('usage beyond the main balance is unpaid and blocks the services', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });

    const result = await sendRecord(subscriber, { dataMB: 250 });

    expect(result).toMatchObject({
      chargedMMK: 1000,
      unpaid: { dataMB: 50, voiceMin: 0, sms: 0 },
      blockedServices: ['voice', 'sms', 'data'],
    });
  });

  test('a top-up unblocks the services', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });
    await sendRecord(subscriber, { dataMB: 250 });

    await subscriber.pay('/topups', await createVoucherOrder(server, 1000));

    const response = await network.get(`/network/subscribers/${subscriber.msisdn}/services`);
    expect(response.body).toEqual({ blockedServices: [] });
  });

  test('an expired main balance pays for nothing', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });
    server.clock.advance(180 * DAY_MS);

    const result = await sendRecord(subscriber, { sms: 1 });

    expect(result).toMatchObject({ chargedMMK: 0, unpaid: { sms: 1 } });
  });

  test('a late record drains the bucket that was valid when the usage occurred', async () => {
    const subscriber = await createSubscriberWithPacks(['weekly-3'], 1000);
    server.clock.advance(8 * DAY_MS);

    const result = await sendRecord(subscriber, {
      dataMB: 100,
      occurredAt: addDays(START_TIME, 6),
    });

    expect(result).toMatchObject({ chargedMMK: 0, unpaid: { dataMB: 0 } });
  });

  test('a pack does not pay for usage from before its purchase', async () => {
    const subscriber = await createSubscriberWithPacks(['weekly-3'], 1000);

    await sendRecord(subscriber, { dataMB: 100, occurredAt: addDays(START_TIME, -1) });

    expect(await subscriber.getBalance()).toMatchObject({ mainMMK: 500, dataMB: 3000 });
  });

  test('usage at 17:29:59 and at 17:30:00 UTC lands on different days', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });

    await sendBatch([
      buildRecord(subscriber, { dataMB: 1, occurredAt: '2027-01-10T17:29:59Z' }),
      buildRecord(subscriber, { dataMB: 2, occurredAt: '2027-01-10T17:30:00Z' }),
    ]);

    expect((await subscriber.get('/usage')).body.items.slice(-2)).toMatchObject([
      { date: '2027-01-10', dataMB: 1, chargedMMK: 5 },
      { date: '2027-01-11', dataMB: 2, chargedMMK: 10 },
    ]);
  });
});

describe('repeated records', () => {
  test('a repeated batch counts once and gets its first result', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });
    const records = [buildRecord(subscriber, { dataMB: 250 })];
    const [firstResult] = await sendBatch(records);

    const [secondResult] = await sendBatch(records);

    expect(secondResult).toEqual({ ...firstResult, status: 'duplicate' });
    expect((await subscriber.get('/usage')).body.items.at(-1).dataMB).toBe(250);
  });

  test('a record that appears twice in one batch counts once', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });
    const record = buildRecord(subscriber, { dataMB: 10 });

    const results = await sendBatch([record, record]);

    expect(results.map((result) => result.status)).toEqual(['rated', 'duplicate']);
    expect((await subscriber.getBalance()).mainMMK).toBe(950);
  });

  test('20 concurrent copies of a batch, in opposite orders, count once', async () => {
    const subscribers = await runConcurrently(5, () => server.createSubscriber({ mainMMK: 1000 }));
    const records = subscribers.map((subscriber) => buildRecord(subscriber, { dataMB: 10 }));

    const responses = await runConcurrently(20, (index) =>
      postBatch(index % 2 === 0 ? records : records.toReversed()),
    );

    expect(responses.map((response) => response.status)).toEqual(Array(20).fill(200));
    for (const subscriber of subscribers) expect((await subscriber.getBalance()).mainMMK).toBe(950);
  });
});

test('the history adds up to the balance after usage races with purchases', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 3000 });

  await Promise.all([
    runConcurrently(10, () => sendRecord(subscriber, { dataMB: 90, voiceMin: 7 })),
    runConcurrently(10, () => subscriber.pay('/packs/purchase', buildPackOrder('daily-500'))),
  ]);

  const { items } = (await subscriber.get('/transactions')).body;
  const totalMMK = items.reduce((sum, item) => sum + item.mainChangeMMK, 0);
  expect(totalMMK).toBe((await subscriber.getBalance()).mainMMK);
});

test('the ledger has a running balance for each charge of a batch', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 1000 });

  await sendBatch([buildRecord(subscriber, { sms: 1 }), buildRecord(subscriber, { sms: 2 })]);

  const entries = await server.queryRows(`
    select amount_mmk::int as amount, balance_after_mmk::int as balance from ledger_entries
    where account_id = '${subscriber.subscriptionId}' order by sequence`);
  expect(entries.slice(1)).toEqual([
    { amount: -15, balance: 985 },
    { amount: -30, balance: 955 },
  ]);
});

describe('input', () => {
  test.each([
    ['an unknown number', { msisdn: '+959650000001' }, 'has no active subscription'],
    ['an invalid number', { msisdn: '12' }, 'has no active subscription'],
    ["an earlier holder's usage", { occurredAt: addDays(START_TIME, -366) }, 'activatedAt'],
    ['a time 91 days ago', { occurredAt: addDays(START_TIME, -91) }, 'more than 90 days ago'],
    ['a time 2 days ahead', { occurredAt: addDays(START_TIME, 2) }, 'more than 1 day ahead'],
  ])('%s rejects only its own record', async (_, fields, expectedReason) => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });

    const results = await sendBatch([
      buildRecord(subscriber, { sms: 1, ...fields }),
      buildRecord(subscriber, { sms: 1 }),
    ]);

    expect(results).toMatchObject([
      { status: 'rejected', reason: expect.stringContaining(expectedReason) },
      { status: 'rated', chargedMMK: 15 },
    ]);
  });

  test('a negative amount refuses the batch and names the field', async () => {
    const subscriber = await server.createSubscriber();

    const response = await postBatch([buildRecord(subscriber, { dataMB: -1 })]);

    expect(response.status).toBe(400);
    expect(response.body.message).toContain('records.0.dataMB');
  });

  test('a number in national format is accepted', async () => {
    const { msisdn } = await server.createSubscriber({ mainMMK: 1000 });

    const result = await sendRecord({ msisdn: msisdn.replace('+95', '0') }, { sms: 1 });

    expect(result.chargedMMK).toBe(15);
  });

  test('an empty batch has no results', async () => {
    expect(await sendBatch([])).toEqual([]);
  });
});

describe('balance protection', () => {
  async function createProtectedSubscriber(packIds) {
    const subscriber = await createSubscriberWithPacks(packIds, 1000);
    await subscriber.put('/balance-protection', { isEnabled: true });
    return subscriber;
  }

  test('protection is off until the subscriber enables it', async () => {
    const subscriber = await server.createSubscriber();

    expect((await subscriber.get('/balance-protection')).body).toEqual({ isEnabled: false });
  });

  test('data beyond the pack is unpaid and blocked instead of charged', async () => {
    const subscriber = await createProtectedSubscriber(['daily-500']);

    const result = await sendRecord(subscriber, { dataMB: 600 });

    expect(result).toMatchObject({
      chargedMMK: 0,
      unpaid: { dataMB: 100 },
      blockedServices: ['data'],
    });
  });

  test('calls and SMS still use the main balance', async () => {
    const subscriber = await createProtectedSubscriber([]);

    expect((await sendRecord(subscriber, { voiceMin: 1, sms: 1 })).chargedMMK).toBe(40);
  });

  test('data is charged again once protection is disabled', async () => {
    const subscriber = await createProtectedSubscriber([]);

    await subscriber.put('/balance-protection', { isEnabled: false });

    expect((await sendRecord(subscriber, { dataMB: 1 })).chargedMMK).toBe(5);
  });
});
