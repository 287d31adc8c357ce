import { TEST_NRC_DIGITS, TEST_WALLET_PIN } from '../../dev/factories/wallets.js';
import { DAY_MS } from '../../src/contract/myanmar-time.js';
import { getWrongCode } from '../support/codes.js';
import { runConcurrently } from '../support/concurrency.js';
import { useTestServer } from '../support/test-server.js';
import { WRONG_WALLET_PIN, createWalletUser, requestCode } from '../support/wallets.js';

const server = useTestServer();

const NEW_PIN = '471902';
const WRONG_NRC_DIGITS = '999000';

function enterWrongPins(user, attemptCount) {
  return runConcurrently(attemptCount, () => user.topUp(1000, { walletPin: WRONG_WALLET_PIN }));
}

async function createResetBody(user) {
  const code = await requestCode(server, user, '/wallet/pin-reset');
  return { code, nrcDigits: TEST_NRC_DIGITS, newWalletPin: NEW_PIN };
}

describe('wrong PINs', () => {
  test('report the attempts left', async () => {
    const user = await createWalletUser(server);

    const [response] = await enterWrongPins(user, 1);

    expect(response.body).toMatchObject({ code: 'WALLET_PIN_INCORRECT', attemptsLeft: 2 });
  });

  test('lock the wallet for 24 hours on the third, across every use of the PIN', async () => {
    const [user, recipient] = await runConcurrently(2, () => createWalletUser(server));
    await enterWrongPins(user, 1);
    await user.put('/wallet/pin', { walletPin: WRONG_WALLET_PIN, newWalletPin: NEW_PIN });

    const response = await user.sendMoney(recipient, 1000, { walletPin: WRONG_WALLET_PIN });

    expect([response.status, response.body.retryAfter]).toEqual([423, 86_400]);
  });

  test('are no longer counted after a correct one', async () => {
    const user = await createWalletUser(server);
    await enterWrongPins(user, 2);

    await user.topUp(1000);

    expect((await user.getWallet()).attemptsLeft).toBe(3);
  });
});

describe('a locked wallet', () => {
  let user;

  beforeEach(async () => {
    user = await createWalletUser(server, { balanceMMK: 5000 });
    await enterWrongPins(user, 3);
  });

  test('reports the end of the lock', async () => {
    const wallet = await user.getWallet();

    expect(wallet).toMatchObject({ status: 'locked', lockedUntil: '2027-01-12T03:00:00.000Z' });
  });

  test('refuses the correct PIN', async () => {
    expect((await user.topUp(1000)).body.code).toBe('WALLET_LOCKED');
  });

  test('still receives', async () => {
    const sender = await createWalletUser(server);

    await sender.sendMoney(user, 1000);

    expect(await user.getWalletBalance()).toBe(6000);
  });

  test('pays again after 24 hours', async () => {
    server.clock.advance(DAY_MS);

    expect((await user.topUp(1000)).body.status).toBe('success');
  });

  test('stays locked after a PIN reset', async () => {
    const response = await user.post('/wallet/pin-reset', await createResetBody(user));

    expect(response.body.status).toBe('locked');
  });
});

test('a changed PIN replaces the old one at once', async () => {
  const user = await createWalletUser(server);

  await user.put('/wallet/pin', { walletPin: TEST_WALLET_PIN, newWalletPin: NEW_PIN });

  expect((await user.topUp(1000)).body.code).toBe('WALLET_PIN_INCORRECT');
  expect((await user.topUp(1000, { walletPin: NEW_PIN })).body.status).toBe('success');
});

describe('a PIN reset', () => {
  let user;
  let body;

  beforeEach(async () => {
    user = await createWalletUser(server);
    body = await createResetBody(user);
  });

  test('blocks debits for 24 hours', async () => {
    await user.post('/wallet/pin-reset', body);

    const response = await user.topUp(1000, { walletPin: NEW_PIN });

    expect(response.body).toMatchObject({ code: 'WALLET_BLOCKED', retryAfter: 86_400 });
  });

  test('lets the new PIN pay after the block', async () => {
    await user.post('/wallet/pin-reset', body);
    server.clock.advance(DAY_MS);

    const response = await user.topUp(1000, { walletPin: NEW_PIN });

    expect(response.body.status).toBe('success');
  });

  test('needs the correct code', async () => {
    const response = await user.post('/wallet/pin-reset', {
      ...body,
      code: getWrongCode(body.code),
    });

    expect(response.body.code).toBe('OTP_INCORRECT');
  });

  test('keeps its code after wrong NRC digits', async () => {
    await user.post('/wallet/pin-reset', { ...body, nrcDigits: WRONG_NRC_DIGITS }).expect(400);

    const response = await user.post('/wallet/pin-reset', body);

    expect(response.body.status).toBe('blocked');
  });

  test('is refused for a day after 3 wrong NRC attempts', async () => {
    await runConcurrently(3, () =>
      user.post('/wallet/pin-reset', { ...body, nrcDigits: WRONG_NRC_DIGITS }),
    );

    const response = await user.post('/wallet/pin-reset', body);

    expect(response.body).toMatchObject({ code: 'NRC_LOCKED', retryAfter: 86_400 });
  });

  test('is possible again once staff correct the NRC digits that locked it', async () => {
    const agent = await server.createStaffClient('agent');
    const correctedBody = { ...body, nrcDigits: '700123' };
    await runConcurrently(3, () => user.post('/wallet/pin-reset', correctedBody));
    await agent.put(`/admin/wallets/${user.msisdn}/nrc`, { nrcDigits: '700123' }).expect(204);

    const response = await user.post('/wallet/pin-reset', correctedBody);

    expect(response.status).toBe(200);
  });

  test('accepts the NRC digits that staff corrected', async () => {
    const agent = await server.createStaffClient('agent');
    await agent.put(`/admin/wallets/${user.msisdn}/nrc`, { nrcDigits: '700123' }).expect(204);

    const response = await user.post('/wallet/pin-reset', { ...body, nrcDigits: '700123' });

    expect(response.status).toBe(200);
  });
});

describe('a frozen wallet', () => {
  let user;
  let code;

  beforeEach(async () => {
    user = await createWalletUser(server);
    await user.post('/wallet/freeze');
    code = await requestCode(server, user, '/wallet/unfreeze', { walletPin: TEST_WALLET_PIN });
  });

  test('refuses a debit with the correct PIN', async () => {
    expect((await user.topUp(1000)).body.code).toBe('WALLET_FROZEN');
  });

  test('pays again after the PIN and the code', async () => {
    await user.post('/wallet/unfreeze', { code, walletPin: TEST_WALLET_PIN });

    expect((await user.topUp(1000)).body.status).toBe('success');
  });

  test('gets no code for a wrong PIN', async () => {
    const response = await user.post('/wallet/unfreeze/code', { walletPin: WRONG_WALLET_PIN });

    expect(response.body.code).toBe('WALLET_PIN_INCORRECT');
  });

  test('stays frozen after a wrong PIN', async () => {
    await user.post('/wallet/unfreeze', { code, walletPin: WRONG_WALLET_PIN });

    expect(await user.getWallet()).toMatchObject({ status: 'frozen', attemptsLeft: 2 });
  });

  test('stays frozen after a wrong code', async () => {
    await user.post('/wallet/unfreeze', { code: getWrongCode(code), walletPin: TEST_WALLET_PIN });

    expect((await user.getWallet()).status).toBe('frozen');
  });
});
