import { randomUUID } from 'node:crypto';
import { buildPayment } from '../dev/factories/subscribers.js';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { executePayment } from '../src/modules/payments/payments.service.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { buildPackOrder, createVoucherOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const purchase = (subscriber, key, packId = 'weekly-3') =>
  subscriber.pay('/packs/purchase', buildPackOrder(packId), key);

describe('an idempotency key', () => {
  test('is required', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });

    const response = await subscriber.post('/packs/purchase', buildPackOrder('weekly-3'));

    expect([response.status, response.body.field]).toEqual([400, 'Idempotency-Key']);
  });

  test('is the id under which the transaction can be polled', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });
    const key = randomUUID();

    const response = await purchase(subscriber, key);

    expect((await subscriber.get(`/transactions/${key}`)).body).toEqual(response.body);
  });

  test('makes one purchase out of 50 concurrent requests', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });
    const key = randomUUID();

    const responses = await runConcurrently(50, () => purchase(subscriber, key));

    expect(countOutcomes(responses)).toEqual({ OK: 50 });
    expect(await subscriber.getBalance()).toMatchObject({ mainMMK: 3500, dataMB: 3000 });
  });

  test('makes one top-up out of 50 concurrent requests', async () => {
    const subscriber = await server.createSubscriber();
    const order = await createVoucherOrder(server, 5000);
    const key = randomUUID();

    const responses = await runConcurrently(50, () => subscriber.pay('/topups', order, key));

    expect(countOutcomes(responses)).toEqual({ OK: 50 });
    expect((await subscriber.getBalance()).mainMMK).toBe(5000);
  });

  test('is replayed if its payment commits while a retry is being authorized', async () => {
    const payment = buildPayment(await server.createSubscriber());
    const perform = () => ({ kind: 'game', amountMMK: 0 });
    async function authorize(context) {
      await executePayment(context, payment, { perform });
      throw new Error('The first attempt has consumed what this one checks');
    }

    const transaction = await executePayment(server.context, payment, { authorize, perform });

    expect(transaction).toMatchObject({ id: payment.id, status: 'success' });
  });

  test('is refused with a different body', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });
    const key = randomUUID();
    await purchase(subscriber, key);

    const response = await purchase(subscriber, key, 'daily-1');

    expect([response.status, response.body.code]).toEqual([422, 'IDEMPOTENCY_KEY_REUSED']);
  });

  test('is replayed only to its creator', async () => {
    const creator = await server.createSubscriber({ mainMMK: 5000 });
    const stranger = await server.createSubscriber({ mainMMK: 5000 });
    const key = randomUUID();
    await purchase(creator, key);

    const response = await purchase(stranger, key);

    expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  test('stays usable after a refusal', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });
    const key = randomUUID();
    await purchase(subscriber, key).expect(422);

    const response = await purchase(subscriber, key, 'daily-1');

    expect(response.body.status).toBe('success');
  });

  test('cannot pay twice after it is pruned', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });
    const key = randomUUID();
    await purchase(subscriber, key);
    server.clock.advance(8 * DAY_MS);
    await server.runJob('prunePaymentKeys');

    await purchase(subscriber, key).expect(200);

    expect((await subscriber.getBalance()).mainMMK).toBe(3500);
  });
});

describe('cancelling a key', () => {
  test('stops a request that arrives later', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });
    const key = randomUUID();
    await subscriber.post(`/transactions/${key}/cancel`).expect(200, { isCancelled: true });

    const response = await purchase(subscriber, key);

    expect(response.body.code).toBe('PAYMENT_CANCELLED');
    expect((await subscriber.getBalance()).mainMMK).toBe(5000);
  });

  test('returns the receipt of a payment that was already made', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });
    const { body: receipt } = await purchase(subscriber);

    const response = await subscriber.post(`/transactions/${receipt.id}/cancel`);

    expect(response.body).toEqual({ isCancelled: false, transaction: receipt });
  });

  test('agrees with a concurrent payment on the outcome', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 50_000 });

    const outcomes = await runConcurrently(20, async () => {
      const key = randomUUID();
      const [payment, cancellation] = await Promise.all([
        purchase(subscriber, key),
        subscriber.post(`/transactions/${key}/cancel`),
      ]);
      return { isPaid: payment.ok, isCancelled: cancellation.body.isCancelled };
    });

    expect(outcomes.filter(({ isPaid, isCancelled }) => isPaid === isCancelled)).toEqual([]);
  });
});

test("another subscriber's transaction is not found", async () => {
  const payer = await server.createSubscriber({ mainMMK: 5000 });
  const stranger = await server.createSubscriber();
  const { body: receipt } = await purchase(payer);

  const response = await stranger.get(`/transactions/${receipt.id}`);

  expect(response.status).toBe(404);
});
