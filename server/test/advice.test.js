import { sql } from 'drizzle-orm';
import { linkNumber } from '../dev/factories/links.js';
import { createOffer } from '../dev/factories/offers.js';
import { topUp } from '../dev/factories/subscribers.js';
import { reportUsage } from '../dev/factories/usage.js';
import { addDays, DAY_MS } from '../src/contract/myanmar-time.js';
import { SUBSCRIPTION_PAGE_SIZE } from '../src/modules/advice/personal-offers.service.js';
import { runConcurrently } from './support/concurrency.js';
import { buildPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

/** Makes a subscriber with `dailyUsage` on each of the `dayCount` days before today. */
async function createSubscriberWithHistory(dayCount, dailyUsage) {
  const subscriber = await server.createSubscriber();
  await topUp(server.context, subscriber, 100_000);
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) {
    const occurredAt = addDays(server.clock.now(), -daysAgo);
    await reportUsage(server.context, subscriber, { ...dailyUsage, occurredAt });
  }
  return subscriber;
}

const getAdvice = async (client, query) => (await client.get('/packs/advice', query)).body.advice;
const listOffers = async (subscriber) => (await subscriber.get('/home')).body.offers;

/** Inserts subscriptions whose ids precede every random one. */
function insertLeadingSubscriptions(subscriptionCount) {
  return server.queryRows(sql`
    insert into subscriptions (id, msisdn, activated_at)
    select lpad(to_hex(index), 32, '0')::uuid, '+959652' || lpad(index::text, 6, '0'), now()
    from generate_series(1, ${subscriptionCount}::int) as index`);
}

async function runOfferJob() {
  await server.runJob('createPersonalOffers');
  await server.runQueuedJobs();
}

describe('pack advice', () => {
  test('is not given after six days of use', async () => {
    const subscriber = await createSubscriberWithHistory(6, { dataMB: 400 });

    expect(await getAdvice(subscriber)).toBeNull();
  });

  test('averages the complete days since the first use', async () => {
    const subscriber = await createSubscriberWithHistory(7, { dataMB: 400, voiceMin: 3 });
    await reportUsage(server.context, subscriber, { dataMB: 2000 });

    expect(await getAdvice(subscriber)).toMatchObject({
      historyDayCount: 7,
      dailyUsage: { dataMB: 400, voiceMin: 3 },
    });
  });

  test('names the catalog pack when it is the cheapest', async () => {
    const subscriber = await createSubscriberWithHistory(7, { dataMB: 1000 });

    const { recommendation } = await getAdvice(subscriber);

    expect(recommendation).toMatchObject({
      pack: { id: 'weekly-7' },
      priceMMK: 3300,
    });
  });

  test('builds a custom pack when that is cheaper', async () => {
    const subscriber = await createSubscriberWithHistory(7, { dataMB: 200, voiceMin: 2 });

    const { recommendation } = await getAdvice(subscriber);

    expect(recommendation.pack).toMatchObject({
      id: null,
      dataMB: 1400,
      voiceMin: 20,
      validityDays: 7,
      priceMMK: 1100,
    });
  });

  test('prefers an offer that is cheaper than the custom pack', async () => {
    const subscriber = await createSubscriberWithHistory(7, { dataMB: 400 });
    await createOffer(server.context, subscriber.subscriptionId, {
      packId: 'weekly-3',
      priceMMK: 1200,
    });

    const { recommendation } = await getAdvice(subscriber);

    expect(recommendation).toMatchObject({
      pack: { id: 'weekly-3', priceMMK: 1500 },
      priceMMK: 1200,
    });
  });

  test('gives the time at which the data runs out', async () => {
    const subscriber = await createSubscriberWithHistory(7, { dataMB: 1000 });
    await subscriber.pay('/packs/purchase', buildPackOrder('weekly-3'));

    const { dataEnd } = await getAdvice(subscriber);

    expect(dataEnd).toEqual({ endsAt: '2027-01-14T03:00:00.000Z', cause: 'usage' });
  });

  test("for a linked number follows that number's usage", async () => {
    const holder = await createSubscriberWithHistory(7, { dataMB: 200 });
    const owner = await server.createSubscriber();
    await linkNumber(server.context, owner, holder, 'Mother');

    const advice = await getAdvice(owner, { msisdn: holder.msisdn });

    expect(advice.dailyUsage.dataMB).toBe(200);
  });

  test("for a stranger's number is refused", async () => {
    const holder = await server.createSubscriber();
    const stranger = await server.createSubscriber();

    const response = await stranger.get('/packs/advice', { msisdn: holder.msisdn });

    expect(response.status).toBe(403);
  });
});

describe('the daily offer job', () => {
  test('discounts the packs that fit the data and voice usage', async () => {
    const subscriber = await createSubscriberWithHistory(7, { dataMB: 400, voiceMin: 5 });

    await runOfferJob();

    expect(await listOffers(subscriber)).toMatchObject([
      { pack: { id: 'weekly-3' }, priceMMK: 1200 },
      { pack: { id: 'talk-120' }, priceMMK: 1600 },
    ]);
  });

  test('offers the largest pack when none covers the usage', async () => {
    const subscriber = await createSubscriberWithHistory(7, { dataMB: 2000 });

    await runOfferJob();

    expect(await listOffers(subscriber)).toMatchObject([{ pack: { id: 'weekly-7' } }]);
  });

  test('offers nothing without usage', async () => {
    const subscriber = await server.createSubscriber();

    await runOfferJob();

    expect(await listOffers(subscriber)).toEqual([]);
  });

  test('creates one offer when it runs concurrently', async () => {
    const subscriber = await createSubscriberWithHistory(7, { dataMB: 400 });

    await runConcurrently(5, () => server.runJob('createPersonalOffers'));

    expect(await listOffers(subscriber)).toHaveLength(1);
  });

  test.each([
    [6, 0],
    [7, 1],
  ])('%i days after an offer makes %i new ones', async (dayCount, expectedOfferCount) => {
    const subscriber = await createSubscriberWithHistory(7, { dataMB: 400 });
    await runOfferJob();
    server.clock.advance(dayCount * DAY_MS);

    await runOfferJob();

    expect(await listOffers(subscriber)).toHaveLength(expectedOfferCount);
  });
});

test('the daily offer job reaches a subscriber after two full pages', async () => {
  await insertLeadingSubscriptions(2 * SUBSCRIPTION_PAGE_SIZE);
  const subscriber = await createSubscriberWithHistory(7, { dataMB: 400 });

  await runOfferJob();

  expect(await listOffers(subscriber)).toHaveLength(1);
});
