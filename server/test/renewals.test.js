import { SEINPAN_PACKS } from '../dev/data/packs.js';
import { linkNumber } from '../dev/factories/links.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/contract/myanmar-time.js';
import { savePacks } from '../src/modules/packs/catalog.service.js';
import { listRenewals as listStoredRenewals } from '../src/modules/renewals/renewals.service.js';
import { terminateSubscription } from '../src/modules/subscriptions/subscriptions.service.js';
import { reverseTransaction } from '../src/modules/support/reversals.service.js';
import { deleteUser } from '../src/modules/users/deletion.service.js';
import { runConcurrently } from './support/concurrency.js';
import { buildPackOrder, buildWalletPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const WEEKLY_PACK = { ...SEINPAN_PACKS['weekly-3'], isActive: true };

beforeEach(() => savePacks(server.context, [WEEKLY_PACK]));

const listRenewals = async (subscriber) => (await subscriber.get('/renewals')).body.items;
const listSmsTexts = ({ msisdn }) => server.outbox.listMessagesTo(msisdn).map(({ text }) => text);

async function createRenewingSubscriber({ mainMMK = 5000 } = {}) {
  const subscriber = await server.createSubscriber({ mainMMK });
  await subscriber
    .pay('/packs/purchase', buildPackOrder('weekly-3', { autoRenew: true }))
    .expect(200);
  return subscriber;
}

async function runRenewalsAt(time) {
  server.clock.set(time);
  await server.runJob('enqueueDueRenewals');
  await server.runQueuedJobs();
}

/** Sends the notice on time, and resolves to the renewal. */
async function runNotice(subscriber) {
  const [renewal] = await listRenewals(subscriber);
  await runRenewalsAt(Date.parse(renewal.renewsAt) - DAY_MS);
  return renewal;
}

async function runCycle(subscriber) {
  const { renewsAt } = await runNotice(subscriber);
  await runRenewalsAt(renewsAt);
}

describe('a purchase', () => {
  test('does not renew unless that is chosen', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });

    await subscriber.pay('/packs/purchase', buildPackOrder('weekly-3')).expect(200);

    expect(await listRenewals(subscriber)).toEqual([]);
  });

  test('of the same pack keeps one renewal', async () => {
    const subscriber = await createRenewingSubscriber();
    server.clock.advance(DAY_MS);

    const { body: receipt } = await subscriber.pay(
      '/packs/purchase',
      buildPackOrder('weekly-3', { autoRenew: true }),
    );

    expect(await listRenewals(subscriber)).toMatchObject([{ renewsAt: receipt.renewsAt }]);
  });

  test('from the wallet cannot renew', async () => {
    const subscriber = await server.createSubscriber();

    const response = await subscriber.pay(
      '/packs/purchase',
      buildWalletPackOrder('weekly-3', { autoRenew: true }),
    );

    expect(response.body.code).toBe('RENEWAL_NOT_ALLOWED');
  });

  test('for a linked number cannot renew', async () => {
    const owner = await server.createSubscriber();
    const holder = await server.createSubscriber({ mainMMK: 5000 });
    await linkNumber(server.context, owner, holder, 'Mother');

    const response = await owner.pay(
      '/packs/purchase',
      buildPackOrder('weekly-3', { msisdn: holder.msisdn, autoRenew: true }),
    );

    expect(response.body.code).toBe('RENEWAL_NOT_ALLOWED');
  });
});

describe('the notice', () => {
  test('is not sent more than 24 hours before', async () => {
    const subscriber = await createRenewingSubscriber();
    const [{ renewsAt }] = await listRenewals(subscriber);

    await runRenewalsAt(Date.parse(renewsAt) - DAY_MS - MINUTE_MS);

    expect(listSmsTexts(subscriber)).toEqual([]);
  });

  test('is sent once, with the price', async () => {
    const subscriber = await createRenewingSubscriber();

    await runNotice(subscriber);
    await runNotice(subscriber);

    expect(listSmsTexts(subscriber)).toEqual([expect.stringMatching(/24 hours for 1,500 MMK/)]);
  });

  test('postpones the charge when it is late', async () => {
    const subscriber = await createRenewingSubscriber();
    const [{ renewsAt }] = await listRenewals(subscriber);

    await runRenewalsAt(renewsAt);
    await runRenewalsAt(Date.parse(renewsAt) + 22 * HOUR_MS);

    expect((await subscriber.getBalance()).mainMMK).toBe(3500);
  });
});

describe('a due renewal', () => {
  test('adds the new pack before the old one expires', async () => {
    const subscriber = await createRenewingSubscriber();

    await runCycle(subscriber);

    expect(await subscriber.getBalance()).toMatchObject({ mainMMK: 2000, dataMB: 6000 });
  });

  test('repeats in the next period', async () => {
    const subscriber = await createRenewingSubscriber();

    await runCycle(subscriber);
    await runCycle(subscriber);

    expect((await subscriber.getBalance()).mainMMK).toBe(500);
  });

  test('of a custom pack charges its quote', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 6000 });
    await subscriber.pay('/packs/purchase', {
      customPack: { dataMB: 1000, voiceMin: 50, validityDays: 15 },
      paymentSource: 'main',
      expectedPriceMMK: 2700,
      autoRenew: true,
    });

    await runCycle(subscriber);

    expect((await subscriber.getBalance()).mainMMK).toBe(600);
  });

  test('charges a price that has fallen', async () => {
    const subscriber = await createRenewingSubscriber();
    await savePacks(server.context, [{ ...WEEKLY_PACK, priceMMK: 1200 }]);

    await runCycle(subscriber);

    expect((await subscriber.getBalance()).mainMMK).toBe(2300);
  });

  test('charges once when its job runs 20 times at once', async () => {
    const subscriber = await createRenewingSubscriber({ mainMMK: 50_000 });
    const { id, renewsAt } = await runNotice(subscriber);
    server.clock.set(renewsAt);

    await runConcurrently(20, () =>
      server.runJob('processRenewal', { id, subscriptionId: subscriber.subscriptionId }),
    );

    expect((await subscriber.getBalance()).mainMMK).toBe(47_000);
  });

  test.each([
    ['priceRisen', { priceMMK: 1600 }],
    ['packReduced', { dataMB: 2500 }],
    ['packWithdrawn', { isActive: false }],
  ])('is skipped as %s', async (skipReason, packChange) => {
    const subscriber = await createRenewingSubscriber();
    await savePacks(server.context, [{ ...WEEKLY_PACK, ...packChange }]);

    await runCycle(subscriber);

    expect(await listRenewals(subscriber)).toMatchObject([{ skipReason }]);
    expect((await subscriber.getBalance()).mainMMK).toBe(3500);
  });

  test('is skipped with a message when funds are short', async () => {
    const subscriber = await createRenewingSubscriber({ mainMMK: 2000 });

    await runCycle(subscriber);

    expect(listSmsTexts(subscriber).at(-1)).toMatch(
      /not renewed because your main balance was too low/,
    );
  });

  test('does not charge after a skip', async () => {
    const subscriber = await createRenewingSubscriber();
    await savePacks(server.context, [{ ...WEEKLY_PACK, priceMMK: 1600 }]);
    await runCycle(subscriber);
    await savePacks(server.context, [WEEKLY_PACK]);

    await runCycle(subscriber);

    expect((await subscriber.getBalance()).mainMMK).toBe(3500);
  });
});

describe('cancelling', () => {
  test('after the notice prevents the charge', async () => {
    const subscriber = await createRenewingSubscriber();
    const { id, renewsAt } = await runNotice(subscriber);

    await subscriber.delete(`/renewals/${id}`).expect(204);
    await runRenewalsAt(renewsAt);

    expect(await subscriber.getBalance()).toMatchObject({ mainMMK: 3500, dataMB: 3000 });
  });

  test("another user's renewal is refused", async () => {
    const holder = await createRenewingSubscriber();
    const stranger = await server.createSubscriber();
    const [{ id }] = await listRenewals(holder);

    await stranger.delete(`/renewals/${id}`).expect(404);

    expect(await listRenewals(holder)).toHaveLength(1);
  });

  test('follows a reversal of the purchase', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });
    const order = buildPackOrder('weekly-3', { autoRenew: true });
    const { body: receipt } = await subscriber.pay('/packs/purchase', order).expect(200);

    await reverseTransaction(server.context, receipt.id);

    expect(await listRenewals(subscriber)).toEqual([]);
  });

  test.each([
    ['a termination', ({ msisdn }) => terminateSubscription(server.context, msisdn)],
    ['an account deletion', (subscriber) => deleteUser(server.context, subscriber)],
  ])('follows %s', async (_, applyEvent) => {
    const subscriber = await createRenewingSubscriber();

    await applyEvent(subscriber);

    expect(await listStoredRenewals(server.context, subscriber.subscriptionId)).toEqual([]);
  });
});
