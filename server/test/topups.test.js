import { linkNumber } from '../dev/factories/links.js';
import { DAY_MS, HOUR_MS } from '../src/contract/myanmar-time.js';
import { reverseTransaction } from '../src/modules/support/reversals.service.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { createVoucherOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';
import { createWalletUser } from './support/wallets.js';

const server = useTestServer();

const WRONG_ORDER = { paymentSource: 'voucher', voucherPin: '1111222233334444' };

test('a card from a staff batch raises the main balance by its value', async () => {
  const admin = await server.createStaffClient('admin');
  const subscriber = await server.createSubscriber({ mainMMK: 1000 });
  const batch = await admin.post('/admin/voucher-batches', { valueMMK: 5000, voucherCount: 2 });
  const { voucherPin } = batch.body.items[1];

  const response = await subscriber.pay('/topups', { paymentSource: 'voucher', voucherPin });

  expect(response.body).toMatchObject({ kind: 'topup', amountMMK: 5000, mainBalanceMMK: 6000 });
});

test('a top-up makes the main balance valid for 180 days', async () => {
  const subscriber = await server.createSubscriber();

  await subscriber.pay('/topups', await createVoucherOrder(server, 1000));

  expect((await subscriber.getBalance()).expiresAt).toBe('2027-07-10T03:00:00.000Z');
});

test('a top-up makes an expired balance spendable again', async () => {
  const { msisdn } = await server.createSubscriber({ mainMMK: 5000 });
  server.clock.advance(180 * DAY_MS);
  const subscriber = await server.createSubscriber({ msisdn });

  await subscriber.pay('/topups', await createVoucherOrder(server, 1000));

  expect(await subscriber.getBalance()).toMatchObject({ mainMMK: 6000, isExpired: false });
});

test('one of 50 subscribers who race for a card redeems it', async () => {
  const subscribers = await runConcurrently(50, () => server.createSubscriber());
  const order = await createVoucherOrder(server, 5000);

  const responses = await Promise.all(
    subscribers.map((subscriber) => subscriber.pay('/topups', order)),
  );

  expect(countOutcomes(responses)).toEqual({ OK: 1, VOUCHER_USED: 49 });
});

test("a receipt for another subscriber's number has no balance", async () => {
  const payer = await server.createSubscriber();
  const recipient = await server.createSubscriber({ mainMMK: 7000 });

  const response = await payer.pay(
    '/topups',
    await createVoucherOrder(server, 1000, { msisdn: recipient.msisdn }),
  );

  expect(response.body).not.toHaveProperty('mainBalanceMMK');
  expect((await recipient.getBalance()).mainMMK).toBe(8000);
});

test('a receipt for a linked number has its balance', async () => {
  const owner = await server.createSubscriber();
  const holder = await server.createSubscriber({ mainMMK: 7000 });
  await linkNumber(server.context, owner, holder, 'Mother');
  const order = await createVoucherOrder(server, 1000, { msisdn: holder.msisdn });

  const response = await owner.pay('/topups', order);

  expect(response.body.mainBalanceMMK).toBe(8000);
});

test("a card that is refused for another operator's number stays unused", async () => {
  const subscriber = await server.createSubscriber();
  const order = await createVoucherOrder(server, 1000);
  await subscriber.pay('/topups', { ...order, msisdn: '09791230456' }).expect(422);

  const response = await subscriber.pay('/topups', order);

  expect(response.body.status).toBe('success');
});

describe('wrong card PINs', () => {
  test('block a valid card after the fifth', async () => {
    const subscriber = await server.createSubscriber();
    await runConcurrently(5, () => subscriber.pay('/topups', WRONG_ORDER));

    const response = await subscriber.pay('/topups', await createVoucherOrder(server, 1000));

    expect([response.status, response.body.retryAfter]).toEqual([423, 3600]);
  });

  test('stop blocking after an hour', async () => {
    const subscriber = await server.createSubscriber();
    await runConcurrently(5, () => subscriber.pay('/topups', WRONG_ORDER));
    server.clock.advance(HOUR_MS);

    const response = await subscriber.pay('/topups', await createVoucherOrder(server, 1000));

    expect(response.body.status).toBe('success');
  });

  test('stay counted after a valid card', async () => {
    const subscriber = await server.createSubscriber();
    await runConcurrently(4, () => subscriber.pay('/topups', WRONG_ORDER));
    await subscriber.pay('/topups', await createVoucherOrder(server, 1000));

    const response = await subscriber.pay('/topups', WRONG_ORDER);

    expect(response.status).toBe(423);
  });
});

test('a card can be used again after staff reverse its top-up', async () => {
  const subscriber = await server.createSubscriber();
  const order = await createVoucherOrder(server, 1000);
  await reverseTransaction(server.context, (await subscriber.pay('/topups', order)).body.id);

  const response = await subscriber.pay('/topups', order);

  expect(response.body).toMatchObject({ status: 'success', mainBalanceMMK: 1000 });
});

describe('a top-up from the wallet', () => {
  test('moves the amount to the main balance', async () => {
    const user = await createWalletUser(server, { balanceMMK: 10_000 });

    const response = await user.topUp(3000);

    expect(response.body).toMatchObject({ mainBalanceMMK: 3000, walletBalanceMMK: 7000 });
  });

  test.each([999, 100_001])('of %i MMK is out of range', async (amountMMK) => {
    const user = await createWalletUser(server, { balanceMMK: 200_000 });

    expect((await user.topUp(amountMMK)).body.code).toBe('OUT_OF_RANGE');
  });

  test("above the wallet's balance changes neither balance", async () => {
    const user = await createWalletUser(server, { balanceMMK: 2000 });

    await user.topUp(3000).expect(422);

    expect([await user.getWalletBalance(), (await user.getBalance()).mainMMK]).toEqual([2000, 0]);
  });

  test('for another number sends its holder an SMS', async () => {
    const user = await createWalletUser(server);
    const { msisdn } = await server.createSubscriber();
    await user.topUp(3000, { msisdn });

    await server.runQueuedJobs();

    expect(server.outbox.listMessagesTo(msisdn)[0].text).toContain('with 3,000 MMK');
  });
});
