import { sql } from 'drizzle-orm';
import { TEST_NRC_DIGITS, TEST_WALLET_PIN, createWallet } from '../../dev/factories/wallets.js';
import { DAY_MS, HOUR_MS } from '../../src/contract/myanmar-time.js';
import { completeOtp } from '../support/codes.js';
import { useTestServer } from '../support/test-server.js';
import { createWalletUser, requestCode } from '../support/wallets.js';

const server = useTestServer();

let network;
let user;

async function signInAgain({ msisdn }) {
  const { body } = await completeOtp(server, server.anonymous, { msisdn });
  return server.createClient(body.token);
}

beforeEach(async () => {
  network = await server.createStaffClient('network');
  user = await createWalletUser(server, { balanceMMK: 8000 });
});

describe('a SIM swap', () => {
  const ORDER = { paymentSource: 'wallet', amountMMK: 1000, walletPin: TEST_WALLET_PIN };

  beforeEach(() => network.post(`/network/subscribers/${user.msisdn}/sim-swaps`));

  test('blocks debits', async () => {
    const client = await signInAgain(user);

    const response = await client.pay('/topups', ORDER);

    expect(response.body).toMatchObject({ code: 'WALLET_BLOCKED', retryAfter: 86_400 });
  });

  test('blocks a wallet that is opened after it', async () => {
    const subscriber = await server.createSubscriber();
    await network.post(`/network/subscribers/${subscriber.msisdn}/sim-swaps`);
    server.clock.advance(HOUR_MS);
    await createWallet(server.context, subscriber, { balanceMMK: 5000 });
    const client = await signInAgain(subscriber);

    const response = await client.pay('/topups', ORDER);

    expect(response.body).toMatchObject({ code: 'WALLET_BLOCKED', retryAfter: 82_800 });
  });

  test('stops blocking after 24 hours', async () => {
    server.clock.advance(DAY_MS);
    const client = await signInAgain(user);

    expect((await client.pay('/topups', ORDER)).body.status).toBe('success');
  });
});

describe("a terminated number's wallet", () => {
  let admin;

  const payOut = (nrcDigits) =>
    admin.pay('/admin/wallet-payouts', { msisdn: user.msisdn, nrcDigits });

  beforeEach(async () => {
    admin = await server.createStaffClient('admin');
    await network.delete(`/network/subscribers/${user.msisdn}`);
  });

  test('stops receiving', async () => {
    const sender = await createWalletUser(server);

    expect((await sender.sendMoney(user, 1000)).body.code).toBe('RECIPIENT_WALLET_NOT_FOUND');
  });

  test("does not pass to the number's next holder", async () => {
    const nextHolder = await createWalletUser(server, { msisdn: user.msisdn, balanceMMK: 0 });

    expect(await nextHolder.getWalletBalance()).toBe(0);
  });

  test('is paid out in full against the NRC digits', async () => {
    await createWalletUser(server, { msisdn: user.msisdn, balanceMMK: 99_000 });

    expect((await payOut(TEST_NRC_DIGITS)).body.amountMMK).toBe(8000);
  });

  test('is paid out once', async () => {
    await payOut(TEST_NRC_DIGITS).expect(200);

    expect((await payOut(TEST_NRC_DIGITS)).body.code).toBe('PAYOUT_NOT_FOUND');
  });

  test('is not paid out against other NRC digits', async () => {
    expect((await payOut('999000')).body.code).toBe('NRC_INCORRECT');
  });
});

test('a payout includes a cash-out that was pending at the termination', async () => {
  const admin = await server.createStaffClient('admin');
  await user.startCashOut(3000);
  await network.delete(`/network/subscribers/${user.msisdn}`);

  const response = await admin.pay('/admin/wallet-payouts', {
    msisdn: user.msisdn,
    nrcDigits: TEST_NRC_DIGITS,
  });

  expect(response.body.amountMMK).toBe(8000);
});

describe('account deletion', () => {
  const getRefusalCode = async () => (await user.post('/me/deletion/code')).body.code;

  async function deleteAccount() {
    const code = await requestCode(server, user, '/me/deletion');
    await user.post('/me/deletion', { code }).expect(204);
  }

  test('is refused while the wallet holds money', async () => {
    expect(await getRefusalCode()).toBe('WALLET_NOT_EMPTY');
  });

  test('is refused while a cash-out is pending', async () => {
    await user.startCashOut(8000);

    expect(await getRefusalCode()).toBe('CASH_OUT_PENDING');
  });

  test('is refused while a recharge is pending', async () => {
    await user.topUp(8000, { msisdn: '09421234567' });

    expect(await getRefusalCode()).toBe('RECHARGE_PENDING');
  });

  test("erases an empty wallet's name, NRC digits and PIN", async () => {
    await user.topUp(8000);

    await deleteAccount();

    expect(
      await server.queryRows(
        sql`select name, nrc_hash, pin_hash from wallets where id = ${user.walletId}`,
      ),
    ).toEqual([{ name: null, nrc_hash: null, pin_hash: null }]);
  });

  test('leaves the next wallet an empty history', async () => {
    await user.topUp(8000);
    await deleteAccount();
    const client = await signInAgain(user);
    await createWallet(server.context, user);

    expect((await client.get('/wallet/history')).body.items).toEqual([]);
  });
});
