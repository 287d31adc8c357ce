import { OFF_NET_PACKS } from '../dev/data/packs.js';
import { TEST_WALLET_PIN } from '../dev/factories/wallets.js';
import { savePacks } from '../src/modules/packs/catalog.service.js';
import { buildPackOrder, buildWalletPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';
import { createWalletUser } from './support/wallets.js';

const server = useTestServer();
const MPT_MSISDN = '+959421234567';

beforeAll(() => savePacks(server.context, Object.values(OFF_NET_PACKS)));

const createPayer = () => createWalletUser(server, { mainMMK: 5000, balanceMMK: 10_000 });

describe('a Seinpan pack paid from the wallet', () => {
  test('debits the wallet and leaves the main balance', async () => {
    const payer = await createPayer();

    await payer.pay('/packs/purchase', buildWalletPackOrder('weekly-3')).expect(200);

    expect(await payer.getWalletBalance()).toBe(8500);
    expect(await payer.getBalance()).toMatchObject({ mainMMK: 5000, dataMB: 3000 });
  });

  test('reaches a number that is not linked', async () => {
    const payer = await createPayer();
    const friend = await server.createSubscriber({ mainMMK: 2000 });

    await payer.pay('/packs/purchase', buildWalletPackOrder('weekly-3', { msisdn: friend.msisdn }));

    expect(await friend.getBalance()).toMatchObject({ mainMMK: 2000, dataMB: 3000 });
  });

  test('is announced to its recipient by one SMS', async () => {
    const payer = await createPayer();
    const friend = await server.createSubscriber();
    await payer.pay('/packs/purchase', buildWalletPackOrder('weekly-3', { msisdn: friend.msisdn }));

    await server.runQueuedJobs();

    expect(server.outbox.listMessagesTo(friend.msisdn)).toMatchObject([
      { text: expect.stringContaining('bought Weekly 3 for you') },
    ]);
  });

  test("does not show the payer's wallet balance to the recipient", async () => {
    const payer = await createPayer();
    const friend = await server.createSubscriber();
    const order = buildWalletPackOrder('weekly-3', { msisdn: friend.msisdn });
    const { body: payerReceipt } = await payer.pay('/packs/purchase', order);

    const response = await friend.get(`/transactions/${payerReceipt.id}`).expect(200);

    expect(payerReceipt.walletBalanceMMK).toBe(8500);
    expect(response.body).not.toHaveProperty('walletBalanceMMK');
  });

  test.each([
    ['a wrong PIN', { walletPin: '902817' }, 'WALLET_PIN_INCORRECT'],
    ['an unused number', { msisdn: '+959659999999' }, 'SUBSCRIPTION_NOT_FOUND'],
    ['another price', { expectedPriceMMK: 1000 }, 'PRICE_CHANGED'],
  ])('with %s charges nothing', async (_, overrides, expectedCode) => {
    const payer = await createPayer();

    const response = await payer.pay(
      '/packs/purchase',
      buildWalletPackOrder('weekly-3', overrides),
    );

    expect(response.body.code).toBe(expectedCode);
    expect(await payer.getWalletBalance()).toBe(10_000);
  });
});

describe("another operator's pack", () => {
  test("is listed in that operator's catalog only", async () => {
    const payer = await createPayer();

    const response = await payer.get('/packs', { operator: 'MEC' });

    expect(response.body.items.map((pack) => pack.id)).toEqual(['mec-voice-50']);
  });

  test('is pending until the gateway confirms it', async () => {
    const payer = await createPayer();
    const order = buildWalletPackOrder('mpt-data-1', { msisdn: MPT_MSISDN });
    const { body: receipt } = await payer.pay('/packs/purchase', order);

    await server.runQueuedJobs();

    const response = await payer.get(`/transactions/${receipt.id}`);
    expect([receipt.status, response.body.status]).toEqual(['pending', 'success']);
    expect(server.recharge.recharges.get(receipt.id)).toMatchObject({
      msisdn: MPT_MSISDN,
      packId: 'mpt-data-1',
      amountMMK: 1000,
    });
  });

  test('is refunded when the gateway refuses it', async () => {
    const payer = await createPayer();
    const msisdn = '+959421234000';
    server.recharge.setMode('fail', msisdn);
    await payer.pay('/packs/purchase', buildWalletPackOrder('mpt-data-1', { msisdn })).expect(200);

    await server.runQueuedJobs();

    expect(await payer.getWalletBalance()).toBe(10_000);
  });

  test.each(['atom-data-2', 'weekly-3'])('%s is not sold to an MPT number', async (packId) => {
    const payer = await createPayer();

    const response = await payer.pay(
      '/packs/purchase',
      buildWalletPackOrder(packId, { msisdn: MPT_MSISDN }),
    );

    expect(response.body.code).toBe('PACK_NOT_FOUND');
  });

  test('cannot be a custom pack', async () => {
    const payer = await createPayer();

    const response = await payer.pay('/packs/purchase', {
      msisdn: MPT_MSISDN,
      customPack: { dataMB: 1000, voiceMin: 50, validityDays: 15 },
      paymentSource: 'wallet',
      walletPin: TEST_WALLET_PIN,
      expectedPriceMMK: 2700,
    });

    expect(response.body.code).toBe('SEINPAN_ONLY');
  });

  test('cannot be paid from the main balance', async () => {
    const payer = await createPayer();
    const order = buildPackOrder('daily-1', { packId: 'mpt-data-1', msisdn: MPT_MSISDN });

    const response = await payer.pay('/packs/purchase', order);

    expect(response.body.code).toBe('NUMBER_NOT_LINKED');
  });
});
