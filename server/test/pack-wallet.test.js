import { OFF_NET_PACKS } from '../dev/data/packs.js';
import { createWallet, TEST_WALLET_PIN } from '../dev/factories/wallets.js';
import { getAccountBalance } from '../src/modules/ledger/ledger.service.js';
import { savePacks } from '../src/modules/packs/catalog.service.js';
import { buildPackOrder, buildWalletPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const MPT_MSISDN = '+959421234567';

beforeAll(() => savePacks(server.context, Object.values(OFF_NET_PACKS)));

async function createPayer() {
  const payer = await server.createSubscriber({ mainMMK: 5000 });
  const wallet = await createWallet(server.context, payer, { balanceMMK: 10_000 });
  return { ...payer, walletId: wallet.id };
}

const getWalletBalance = (payer) => getAccountBalance(server.context, payer.walletId);

describe('a Seinpan pack paid from the wallet', () => {
  test('debits the wallet and leaves the main balance', async () => {
    const payer = await createPayer();

    await payer.pay('/packs/purchase', buildWalletPackOrder('weekly-3')).expect(200);

    expect(await getWalletBalance(payer)).toBe(8500);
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
    expect(await getWalletBalance(payer)).toBe(10_000);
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

    expect(await getWalletBalance(payer)).toBe(10_000);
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
