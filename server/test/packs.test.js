import { linkNumber } from '../dev/factories/links.js';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { buildPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('a quote', () => {
  test.each([
    [1000, 50, 15, 2700],
    [100, 0, 7, 100],
    [0, 10, 30, 600],
    [300, 0, 15, 300],
    [30_000, 1000, 30, 105_000],
  ])(
    'for %i MB, %i minutes and %i days is %i MMK',
    async (dataMB, voiceMin, validityDays, priceMMK) => {
      const subscriber = await server.createSubscriber();

      const response = await subscriber.post('/packs/quote', { dataMB, voiceMin, validityDays });

      expect(response.body).toEqual({ dataMB, voiceMin, validityDays, priceMMK });
    },
  );

  test.each([
    [{ dataMB: 0, voiceMin: 0, validityDays: 7 }, 'CUSTOM_PACK_EMPTY'],
    [{ dataMB: 150, voiceMin: 0, validityDays: 7 }, 'CUSTOM_PACK_STEP'],
    [{ dataMB: 30_100, voiceMin: 0, validityDays: 7 }, 'OUT_OF_RANGE'],
    [{ dataMB: 100, voiceMin: 0, validityDays: 8 }, 'INVALID_REQUEST'],
  ])('for %j is refused with %s', async (customPack, expectedCode) => {
    const subscriber = await server.createSubscriber();

    const response = await subscriber.post('/packs/quote', customPack);

    expect([response.status, response.body.code]).toEqual([400, expectedCode]);
  });
});

describe('a purchase', () => {
  test('debits the price and adds the contents', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });

    await subscriber.pay('/packs/purchase', buildPackOrder('combo-week'));

    expect(await subscriber.getBalance()).toMatchObject({
      mainMMK: 2900,
      dataMB: 2000,
      voiceMin: 60,
      sms: 30,
    });
  });

  test('of a custom pack costs its quote', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });
    const customPack = { dataMB: 1000, voiceMin: 50, validityDays: 15 };

    await subscriber.pay('/packs/purchase', {
      customPack,
      paymentSource: 'main',
      expectedPriceMMK: 2700,
    });

    expect(await subscriber.getBalance()).toMatchObject({
      mainMMK: 2300,
      dataMB: 1000,
      voiceMin: 50,
    });
  });

  test('at another price is refused with the current price', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });

    const response = await subscriber.pay(
      '/packs/purchase',
      buildPackOrder('weekly-3', { expectedPriceMMK: 1400 }),
    );

    expect([response.status, response.body.priceMMK]).toEqual([409, 1500]);
  });

  test('from the main balance ignores a wallet PIN', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });
    const order = buildPackOrder('weekly-3', { walletPin: '902817' });

    const response = await subscriber.pay('/packs/purchase', order);

    expect(response.body).toMatchObject({ paymentSource: 'main', mainBalanceMMK: 3500 });
  });

  test('never overdraws under concurrency', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });

    const responses = await runConcurrently(30, () =>
      subscriber.pay('/packs/purchase', buildPackOrder('weekly-3')),
    );

    expect(countOutcomes(responses)).toEqual({ OK: 3, INSUFFICIENT_FUNDS: 27 });
    expect(await subscriber.getBalance()).toMatchObject({ mainMMK: 500, dataMB: 9000 });
  });

  test("cannot spend another number's main balance", async () => {
    const holder = await server.createSubscriber({ mainMMK: 5000 });
    const stranger = await server.createSubscriber({ mainMMK: 5000 });

    const response = await stranger.pay(
      '/packs/purchase',
      buildPackOrder('weekly-3', { msisdn: holder.msisdn }),
    );

    expect(response.status).toBe(403);
    expect((await holder.getBalance()).mainMMK).toBe(5000);
  });

  test("from a linked number's main balance is announced to its holder by one SMS", async () => {
    const holder = await server.createSubscriber({ mainMMK: 5000 });
    const owner = await server.createSubscriber();
    await linkNumber(server.context, owner, holder, 'Mother');
    await owner.pay('/packs/purchase', buildPackOrder('weekly-3', { msisdn: holder.msisdn }));

    await server.runQueuedJobs();

    expect(server.outbox.listMessagesTo(holder.msisdn)).toMatchObject([
      { text: expect.stringContaining('1,500 MMK of your main balance') },
    ]);
  });

  test('cannot spend an expired balance', async () => {
    server.clock.advance(-180 * DAY_MS);
    const { msisdn } = await server.createSubscriber({ mainMMK: 5000 });
    server.clock.advance(180 * DAY_MS);
    const subscriber = await server.createSubscriber({ msisdn });

    const response = await subscriber.pay('/packs/purchase', buildPackOrder('weekly-3'));

    expect(response.body.code).toBe('BALANCE_EXPIRED');
  });
});
