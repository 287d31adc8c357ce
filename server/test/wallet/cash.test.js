import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/contract/myanmar-time.js';
import { reverseTransaction } from '../../src/modules/support/reversals.service.js';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { useTestServer } from '../support/test-server.js';
import { createWalletUser } from '../support/wallets.js';

const server = useTestServer();

let agent;
let user;

const deposit = (amountMMK, key) =>
  agent.pay('/admin/wallet-deposits', { msisdn: user.msisdn, amountMMK }, key);

const redeem = ({ code }, key) =>
  agent.pay('/admin/cash-out-redemptions', { msisdn: user.msisdn, code }, key);

const getStatus = async ({ id }) => (await user.get(`/transactions/${id}`)).body.status;

beforeEach(async () => {
  agent = await server.createStaffClient('agent');
  user = await createWalletUser(server, { balanceMMK: 50_000 });
});

test("the counter sees the holder's name and no balance", async () => {
  const response = await agent.get(`/admin/wallets/${user.msisdn}`);

  expect(response.body).toEqual({ msisdn: user.msisdn, name: 'Aye Chan Moe' });
});

describe('a deposit', () => {
  test('credits the wallet once per key', async () => {
    const key = randomUUID();

    await runConcurrently(5, () => deposit(10_000, key).expect(200));

    expect(await user.getWalletBalance()).toBe(60_000);
  });

  test('above 1,000,000 MMK is refused', async () => {
    expect((await deposit(1_000_001)).body.code).toBe('OUT_OF_RANGE');
  });

  test("is refused beyond the staff key's 20,000,000 MMK a day", async () => {
    const responses = await runConcurrently(21, () => deposit(1_000_000));

    expect(countOutcomes(responses)).toEqual({ OK: 20, DEPOSIT_DAILY_LIMIT: 1 });
  });
});

describe('a cash-out', () => {
  const UNCHANGED_WALLET = { balanceMMK: 50_000, remainingDailyLimitMMK: 1_000_000 };
  let cashOut;

  beforeEach(async () => {
    cashOut = await user.startCashOut(20_000);
  });

  test('has an 8-digit code for 15 minutes', () => {
    expect(cashOut).toMatchObject({
      code: expect.stringMatching(/^\d{8}$/),
      expiresInSeconds: 900,
    });
  });

  test('reserves its amount and counts toward the daily limit', async () => {
    const wallet = await user.getWallet();

    expect(wallet).toMatchObject({ balanceMMK: 30_000, remainingDailyLimitMMK: 980_000 });
  });

  test('excludes a second one', async () => {
    const response = await user.payFromWallet('/wallet/cash-outs', { amountMMK: 1000 });

    expect(response.body.code).toBe('CASH_OUT_PENDING');
  });

  test('succeeds when staff redeem its code', async () => {
    const response = await redeem(cashOut);

    expect(response.body.amountMMK).toBe(20_000);
    expect(await getStatus(cashOut)).toBe('success');
  });

  test('is redeemed by one of 10 concurrent requests', async () => {
    const responses = await runConcurrently(10, () => redeem(cashOut));

    expect(countOutcomes(responses)).toEqual({ OK: 1, CASH_OUT_NOT_FOUND: 9 });
  });

  test('is replayed to a counter that lost the response', async () => {
    const key = randomUUID();
    const firstResponse = await redeem(cashOut, key).expect(200);

    expect((await redeem(cashOut, key)).body).toEqual(firstResponse.body);
  });

  test('is locked by 5 wrong codes', async () => {
    const code = cashOut.code === '00000000' ? '11111111' : '00000000';
    await runConcurrently(5, () => redeem({ code }));

    expect((await redeem(cashOut)).body.code).toBe('CASH_OUT_LOCKED');
  });

  test('cannot be redeemed after 15 minutes', async () => {
    server.clock.advance(15 * MINUTE_MS);

    expect((await redeem(cashOut)).body.code).toBe('CASH_OUT_NOT_FOUND');
  });

  test('cannot be redeemed while the wallet is frozen', async () => {
    await user.post('/wallet/freeze');

    expect((await redeem(cashOut)).body.code).toBe('WALLET_FROZEN');
  });

  test('is refunded once after it expires', async () => {
    server.clock.advance(15 * MINUTE_MS);

    await runConcurrently(3, () => server.runJob('refundExpiredCashOuts'));

    expect(await user.getWallet()).toMatchObject(UNCHANGED_WALLET);
    expect(await getStatus(cashOut)).toBe('failed');
  });

  test('is refunded when its holder cancels it', async () => {
    await user.post(`/wallet/cash-outs/${cashOut.id}/cancel`).expect(200);

    expect(await user.getWallet()).toMatchObject(UNCHANGED_WALLET);
  });

  test('cannot be cancelled by another subscriber', async () => {
    const stranger = await createWalletUser(server);

    await stranger.post(`/wallet/cash-outs/${cashOut.id}/cancel`).expect(404);

    expect(await getStatus(cashOut)).toBe('pending');
  });

  test('is either redeemed or cancelled when both race', async () => {
    const responses = await Promise.all([
      redeem(cashOut),
      user.post(`/wallet/cash-outs/${cashOut.id}/cancel`),
    ]);

    expect(countOutcomes(responses)).toEqual({ OK: 1, CASH_OUT_NOT_FOUND: 1 });
  });

  test('cannot be reversed once the cash is paid', async () => {
    await redeem(cashOut);

    const reversal = reverseTransaction(server.context, cashOut.id);

    await expect(reversal).rejects.toMatchObject({ code: 'CASH_IRREVERSIBLE' });
  });
});

test("a cash-out that is refunded after midnight does not raise the new day's limit", async () => {
  const recipient = await createWalletUser(server);
  server.clock.set('2027-01-11T17:29:00Z');
  const cashOut = await user.startCashOut(20_000);
  server.clock.set('2027-01-11T17:30:00Z');
  await user.sendMoney(recipient, 5000).expect(200);

  await user.post(`/wallet/cash-outs/${cashOut.id}/cancel`).expect(200);

  expect((await user.getWallet()).remainingDailyLimitMMK).toBe(995_000);
});
