import { randomUUID } from 'node:crypto';
import { DELIVERY_AREAS } from '../dev/data/delivery-areas.js';
import {
  buildSimOrderRequest,
  createHeldNumber,
  createSimOrder,
} from '../dev/factories/sim-orders.js';
import { TEST_WALLET_PIN } from '../dev/factories/wallets.js';
import { DAY_MS, HOUR_MS } from '../src/contract/myanmar-time.js';
import { saveDeliveryAreas } from '../src/modules/delivery-areas/delivery-areas.service.js';
import { getAccountBalance } from '../src/modules/ledger/ledger.service.js';
import { terminateSubscription } from '../src/modules/subscriptions/subscriptions.service.js';
import { deleteUser } from '../src/modules/users/deletion.service.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';
import { createWalletUser } from './support/wallets.js';

const server = useTestServer();

const WALLET_PAYMENT = { paymentSource: 'wallet', walletPin: TEST_WALLET_PIN };

let admin;

beforeAll(async () => {
  await saveDeliveryAreas(server.context, DELIVERY_AREAS);
  admin = await server.createStaffClient('admin');
});

async function setStatuses(orderId, statuses) {
  for (const status of statuses) {
    await admin.put(`/admin/sim-orders/${orderId}/status`, { status }).expect(200);
  }
}

describe('placing an order', () => {
  test('stores the address with its names in both languages', async () => {
    const subscriber = await server.createSubscriber();

    const transaction = (await subscriber.pay('/sim-orders', buildSimOrderRequest())).body;

    expect((await subscriber.get(`/sim-orders/${transaction.id}`)).body).toMatchObject({
      status: 'placed',
      address: { region: 'Yangon', township: 'Sanchaung', townshipMy: 'စမ်းချောင်း' },
    });
  });

  test('debits the wallet once for a repeated key', async () => {
    const subscriber = await createWalletUser(server, { balanceMMK: 5000 });
    const key = randomUUID();

    await runConcurrently(3, () =>
      subscriber.pay('/sim-orders', buildSimOrderRequest(WALLET_PAYMENT), key),
    );

    expect(await subscriber.getWalletBalance()).toBe(3500);
    expect((await subscriber.get('/sim-orders')).body.items).toHaveLength(1);
  });

  test('keeps the hold when the wallet cannot pay', async () => {
    const subscriber = await createWalletUser(server, { balanceMMK: 1000 });
    const reservedMsisdn = await createHeldNumber(server.context, subscriber);
    const request = buildSimOrderRequest({ ...WALLET_PAYMENT, reservedMsisdn });

    const response = await subscriber.pay('/sim-orders', request);

    expect(response.body.code).toBe('INSUFFICIENT_FUNDS');
    expect((await subscriber.get('/number-holds')).body.items).toHaveLength(1);
  });

  test('keeps the number off sale after the hold would have expired', async () => {
    const [buyer, other] = await runConcurrently(2, () => server.createSubscriber());
    const msisdn = await createHeldNumber(server.context, buyer);
    await createSimOrder(server.context, buyer, { reservedMsisdn: msisdn });
    server.clock.advance(2 * DAY_MS);

    const response = await other.post('/number-holds', { msisdn });

    expect(response.body.code).toBe('NUMBER_UNAVAILABLE');
  });

  test("refuses another subscriber's held number", async () => {
    const [holder, other] = await runConcurrently(2, () => server.createSubscriber());
    const reservedMsisdn = await createHeldNumber(server.context, holder);

    const response = await other.pay('/sim-orders', buildSimOrderRequest({ reservedMsisdn }));

    expect(response.body.code).toBe('NUMBER_NOT_HELD');
  });

  test('refuses an expired hold', async () => {
    const subscriber = await server.createSubscriber();
    const reservedMsisdn = await createHeldNumber(server.context, subscriber);
    server.clock.advance(DAY_MS);

    const response = await subscriber.pay('/sim-orders', buildSimOrderRequest({ reservedMsisdn }));

    expect(response.body.code).toBe('NUMBER_NOT_HELD');
  });

  test.each([
    [
      'DELIVERY_AREA_NOT_SERVED',
      { address: { region: 'SHN', township: 'YGN-BAHAN', street: 'A' } },
    ],
    ['TEXT_EMPTY', { address: { region: 'YGN', township: 'YGN-BAHAN', street: ' ' } }],
    ['MSISDN_INVALID', { contactMsisdn: '12345' }],
    ['PRICE_CHANGED', { expectedPriceMMK: 1000 }],
    ['INVALID_REQUEST', { paymentSource: 'wallet' }],
  ])('answers %s to %j', async (expectedCode, overrides) => {
    const subscriber = await server.createSubscriber();

    const response = await subscriber.pay('/sim-orders', buildSimOrderRequest(overrides));

    expect(response.body.code).toBe(expectedCode);
  });

  test('is limited to three open orders, also in concurrent requests', async () => {
    const subscriber = await server.createSubscriber();

    const responses = await runConcurrently(6, () =>
      subscriber.pay('/sim-orders', buildSimOrderRequest()),
    );

    expect(countOutcomes(responses)).toEqual({ OK: 3, SIM_ORDER_LIMIT: 3 });
  });
});

describe('progress', () => {
  test('is recorded in the timeline', async () => {
    const subscriber = await server.createSubscriber();
    const orderId = await createSimOrder(server.context, subscriber);
    server.clock.advance(HOUR_MS);

    await setStatuses(orderId, ['packed']);

    expect((await subscriber.get(`/sim-orders/${orderId}`)).body.timeline).toEqual([
      { status: 'placed', occurredAt: '2027-01-11T03:00:00.000Z' },
      { status: 'packed', occurredAt: '2027-01-11T04:00:00.000Z' },
    ]);
  });

  test('sends one SMS for each step, also if staff repeat one', async () => {
    const subscriber = await server.createSubscriber();
    const orderId = await createSimOrder(server.context, subscriber);

    await setStatuses(orderId, ['packed', 'packed', 'shipped', 'delivered']);
    await server.runQueuedJobs();

    expect(server.outbox.listMessagesTo(subscriber.msisdn)).toHaveLength(4);
  });

  test('adds an inbox entry that links to the order', async () => {
    const subscriber = await server.createSubscriber();
    const orderId = await createSimOrder(server.context, subscriber);

    await setStatuses(orderId, ['packed', 'shipped']);

    expect((await subscriber.get('/inbox')).body.items[0]).toMatchObject({
      title: 'Your SIM is on its way',
      body: expect.stringContaining('Have 1,500 MMK ready'),
      link: `seinpan://sim-orders/${orderId}`,
    });
  });

  test('cannot skip a step', async () => {
    const orderId = await createSimOrder(server.context, await server.createSubscriber());

    const response = await admin.put(`/admin/sim-orders/${orderId}/status`, {
      status: 'delivered',
    });

    expect(response.body.message).toBe('status cannot change from "placed" to "delivered"');
  });

  test("moves the order to the staff's list for its status", async () => {
    const orderId = await createSimOrder(server.context, await server.createSubscriber());

    await setStatuses(orderId, ['packed']);

    const { body } = await admin.get('/admin/sim-orders', { status: 'packed' });
    expect(body.items[0].id).toBe(orderId);
  });
});

describe('cancelling', () => {
  test('refunds the wallet once for concurrent requests', async () => {
    const subscriber = await createWalletUser(server, { balanceMMK: 5000 });
    const orderId = await createSimOrder(server.context, subscriber, WALLET_PAYMENT);

    const responses = await runConcurrently(5, () =>
      subscriber.post(`/sim-orders/${orderId}/cancel`),
    );

    expect(countOutcomes(responses)).toEqual({ OK: 5 });
    expect(await subscriber.getWalletBalance()).toBe(5000);
  });

  test('pays nothing out for a cash order', async () => {
    const subscriber = await createWalletUser(server, { balanceMMK: 5000 });
    const orderId = await createSimOrder(server.context, subscriber);

    await subscriber.post(`/sim-orders/${orderId}/cancel`).expect(200);

    expect(await subscriber.getWalletBalance()).toBe(5000);
  });

  test('releases the number', async () => {
    const [buyer, other] = await runConcurrently(2, () => server.createSubscriber());
    const msisdn = await createHeldNumber(server.context, buyer);
    const orderId = await createSimOrder(server.context, buyer, { reservedMsisdn: msisdn });

    await buyer.post(`/sim-orders/${orderId}/cancel`);

    expect((await other.post('/number-holds', { msisdn })).status).toBe(200);
  });

  test('is refused to the subscriber after shipping', async () => {
    const subscriber = await server.createSubscriber();
    const orderId = await createSimOrder(server.context, subscriber);
    await setStatuses(orderId, ['packed', 'shipped']);

    const response = await subscriber.post(`/sim-orders/${orderId}/cancel`);

    expect(response.body.code).toBe('SIM_ORDER_SHIPPED');
  });

  test('by staff refunds a failed delivery', async () => {
    const subscriber = await createWalletUser(server, { balanceMMK: 5000 });
    const orderId = await createSimOrder(server.context, subscriber, WALLET_PAYMENT);

    await setStatuses(orderId, ['packed', 'shipped', 'cancelled']);

    expect(await subscriber.getWalletBalance()).toBe(5000);
  });
});

test('terminating the number refunds its unshipped order', async () => {
  const subscriber = await createWalletUser(server, { balanceMMK: 5000 });
  await createSimOrder(server.context, subscriber, WALLET_PAYMENT);

  await terminateSubscription(server.context, subscriber.msisdn);

  expect(await getAccountBalance(server.context, subscriber.walletId)).toBe(5000);
});

describe('deleting the account', () => {
  test('is refused while an order is open', async () => {
    const subscriber = await server.createSubscriber();
    await createSimOrder(server.context, subscriber);

    const deletion = deleteUser(server.context, subscriber);

    await expect(deletion).rejects.toMatchObject({ code: 'SIM_ORDER_OPEN' });
  });

  test("erases a delivered order's address", async () => {
    const subscriber = await server.createSubscriber();
    const orderId = await createSimOrder(server.context, subscriber);
    await setStatuses(orderId, ['packed', 'shipped', 'delivered']);

    await deleteUser(server.context, subscriber);

    const { body } = await admin.get('/admin/sim-orders', { status: 'delivered' });
    expect(body.items.map((order) => order.id)).not.toContain(orderId);
  });
});

test.each([
  ['get', ''],
  ['post', '/cancel'],
])("%s /sim-orders/{id}%s refuses another subscriber's order", async (method, suffix) => {
  const [buyer, other] = await runConcurrently(2, () => server.createSubscriber());
  const orderId = await createSimOrder(server.context, buyer);

  const response = await other[method](`/sim-orders/${orderId}${suffix}`);

  expect(response.status).toBe(404);
});
