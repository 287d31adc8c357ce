import { i18n } from '../src/i18n';
import {
  enterPin,
  getAmount,
  getButton,
  getField,
  getText,
  openApp,
  tap,
  tapRow,
} from './support/app';
import { API_URL } from './support/environment';
import {
  callApi,
  createSubscriber,
  getLastCode,
  listMessagesTo,
  runAction,
} from './support/simulator';
import { expect, test } from './support/test';
import {
  WRONG_PIN,
  confirmWithPin,
  createWalletUser,
  getWalletBalance,
  sendMoney,
  startTransfer,
} from './support/wallet';

const t = i18n.getFixedT('en');
const NEW_PIN = '471902';

async function openWalletTab(page, options) {
  const user = await createWalletUser(options);
  await openApp(page, user, { path: '/wallet' });
  return user;
}

async function openSetting(page, title) {
  await tap(page, 'Wallet settings');
  await tapRow(page, title);
}

async function enterSmsCode(page, { msisdn }) {
  const field = getField(page, 'Verification code');
  await field.waitFor();
  await field.fill(await getLastCode(msisdn));
}

async function startCashOut(page, { walletPin }) {
  await tap(page, 'Cash out');
  await getField(page, 'Amount').fill('20000');
  await tap(page, 'Continue');
  await tap(page, 'Get code');
  await enterPin(page, walletPin);
  return getText(page, /^\d{4} \d{4}$/).textContent();
}

test('Acceptance check 7: Wallet PIN lock', async ({ page }) => {
  const user = await openWalletTab(page);
  await tap(page, 'Send');
  await startTransfer(page, t, await createWalletUser(), '5000');

  await confirmWithPin(page, t, WRONG_PIN);
  await expect(getText(page, '2 tries left')).toBeVisible();
  await enterPin(page, WRONG_PIN);
  await expect(getText(page, '1 try left')).toBeVisible();
  await enterPin(page, WRONG_PIN);

  await expect(getText(page, 'Wallet locked')).toBeVisible();
  await expect(getText(page, /You can pay again from \d+\s\w+\s\d{4},\s\d+:\d\d/)).toBeVisible();
  const { lockedUntil, balanceMMK } = await callApi(user, 'GET', '/wallet');
  expect((new Date(lockedUntil) - Date.now()) / 3_600_000).toBeCloseTo(24, 1);
  expect(balanceMMK).toBe(50_000);
});

test('a subscriber opens a wallet', async ({ page }) => {
  await openApp(page, await createSubscriber(), { path: '/wallet' });

  await tap(page, 'Open wallet');
  await getField(page, 'Full name').fill('Su Su Hlaing');
  await getField(page, 'NRC number').fill('၂၀၄၈၁၆');
  await tap(page, 'Continue');
  await enterPin(page, NEW_PIN + NEW_PIN);

  await expect(getAmount(page, '0 MMK')).toBeVisible();
});

test('cash paid in at a store is announced on Add money', async ({ page }) => {
  const { msisdn } = await openWalletTab(page);
  await getAmount(page, '50,000 MMK').waitFor();
  await Promise.all([page.waitForResponse(`${API_URL}/wallet`), tap(page, 'Add money')]);

  await runAction('depositCash', { msisdn, amountMMK: 30_000 });

  await expect(getText(page, /30,000\sMMK just arrived/)).toBeVisible({ timeout: 15_000 });
});

test('a transfer names the recipient, pays and sends an SMS', async ({ page }) => {
  const recipient = await createWalletUser({ name: 'Thiri Aung', balanceMMK: 0 });
  const { walletPin } = await openWalletTab(page);
  await tap(page, 'Send');

  await startTransfer(page, t, recipient, '12,000');
  await expect(getText(page, 'Thiri A••')).toBeVisible();
  await confirmWithPin(page, t, walletPin);
  await tap(page, 'Done');

  await expect(getAmount(page, '38,000 MMK')).toBeVisible();
  await expect
    .poll(async () => (await listMessagesTo(recipient.msisdn)).at(-1)?.text)
    .toContain('You received 12,000 MMK');
});

test('a receipt repeats its transfer, with a warning about the duplicate', async ({ page }) => {
  const [user, recipient] = await Promise.all([createWalletUser(), createWalletUser()]);
  const { id } = await sendMoney(user, recipient, 5000);
  await openApp(page, user, { path: `/receipts/${id}` });

  await tap(page, 'Send again');
  await expect(getText(page, 'a few minutes ago')).toBeVisible();
  await tap(page, 'Send again');
  await enterPin(page, user.walletPin);

  await expect(getText(page, /^40,000\sMMK$/)).toBeVisible();
  expect(await getWalletBalance(recipient)).toBe(60_000);
});

test("a recipient opens a transfer's receipt from the history", async ({ page }) => {
  const [sender, user] = await Promise.all([createWalletUser(), createWalletUser()]);
  const { ref } = await sendMoney(sender, user, 5000, 'Lunch');
  await openApp(page, user, { path: '/wallet/history' });

  await tapRow(page, 'Lunch');

  await expect(getText(page, ref)).toBeVisible();
});

test('a receipt is shared as a picture', async ({ page }) => {
  const [user, recipient] = await Promise.all([createWalletUser(), createWalletUser()]);
  const { id } = await sendMoney(user, recipient, 5000);
  await openApp(page, user, { path: `/receipts/${id}` });

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share receipt')]);

  expect(download.suggestedFilename()).toBe('seinpan.png');
});

test('a redeemed cash-out code turns into a receipt', async ({ page }) => {
  const user = await openWalletTab(page);
  const code = await startCashOut(page, user);

  await runAction('redeemCashOut', { msisdn: user.msisdn, code });

  await expect(getText(page, 'Cash collected')).toBeVisible({ timeout: 15_000 });
});

test('a cancelled cash-out code is refunded', async ({ page }) => {
  await startCashOut(page, await openWalletTab(page));

  await tap(page, 'Cancel and refund');
  await tap(page, 'Done');

  await expect(getText(page, 'Refund: Cash out')).toBeVisible();
  await expect(getAmount(page, '50,000 MMK')).toBeVisible();
});

test("the phone's storage holds no PIN and no cash-out code", async ({ page }) => {
  const user = await openWalletTab(page);
  const readStorage = () =>
    page.evaluate(() => JSON.stringify({ ...localStorage, 'seinpan.token': undefined }));

  const code = await startCashOut(page, user);

  await expect.poll(readStorage).toContain('cashOut');
  const storage = await readStorage();
  const secrets = [user.walletPin, code.replace(' ', ''), user.token];
  expect(secrets.filter((secret) => storage.includes(secret))).toEqual([]);
});

test('a changed PIN pays', async ({ page }) => {
  const user = await openWalletTab(page);

  await openSetting(page, 'Change PIN');
  await enterPin(page, user.walletPin + NEW_PIN + NEW_PIN);

  await expect(getText(page, 'Your PIN is changed')).toBeVisible();
  const transfer = await sendMoney({ ...user, walletPin: NEW_PIN }, await createWalletUser(), 100);
  expect(transfer.status).toBe('success');
});

test('a PIN reset pauses payments', async ({ page }) => {
  const user = await openWalletTab(page);

  await openSetting(page, 'Reset a forgotten PIN');
  await getField(page, 'NRC number').fill(user.nrcDigits);
  await tap(page, 'Continue');
  await enterPin(page, NEW_PIN + NEW_PIN);
  await enterSmsCode(page, user);
  await getText(page, 'Your PIN is changed').waitFor();
  await tap(page, 'Back');

  await expect(getText(page, 'Payments paused')).toBeVisible();
});

test('a frozen wallet pays again only after the PIN and a code', async ({ page }) => {
  const recipient = await createWalletUser();
  const user = await openWalletTab(page);
  await openSetting(page, 'Freeze wallet');
  await tap(page, 'Freeze now');
  await expect(getButton(page, 'Unfreeze')).toBeVisible();
  await expect(sendMoney(user, recipient, 100)).rejects.toThrow('WALLET_FROZEN');

  await tap(page, 'Unfreeze');
  await enterPin(page, user.walletPin);
  await enterSmsCode(page, user);

  await expect(getText(page, 'Your wallet is unfrozen')).toBeVisible();
  expect((await sendMoney(user, recipient, 100)).status).toBe('success');
});
