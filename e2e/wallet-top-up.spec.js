import { i18n } from '../src/i18n';
import { getAmount, getButton, getField, getText, openApp, tap } from './support/app';
import { runAction } from './support/simulator';
import { expect, test } from './support/test';
import { confirmWithPin, createWalletUser, getWalletBalance } from './support/wallet';

const t = i18n.getFixedT('en');
const RECHARGE_TIMEOUT_MS = 20_000;

async function openTopUp(page) {
  const user = await createWalletUser();
  await openApp(page, user);
  await tap(page, 'Top up');
  return user;
}

async function payPreset(page, { walletPin }) {
  await page.getByRole('radio', { name: '3,000', exact: true }).click();
  await tap(page, 'Continue');
  await confirmWithPin(page, t, walletPin);
}

test('Acceptance check 3: Top-up limit', async ({ page }) => {
  await openTopUp(page);
  await getField(page, 'Amount').fill('1000');
  await expect(getButton(page, 'Continue')).toBeEnabled();

  await getField(page, 'Amount').fill('500');

  await expect(getButton(page, 'Continue')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText('Enter 1,000 to 100,000 MMK.');
});

test('a top-up from the wallet raises the main balance', async ({ page }) => {
  const user = await openTopUp(page);

  await payPreset(page, user);
  await tap(page, 'Done');

  await expect(getAmount(page, '3,000 MMK')).toBeVisible();
  expect(await getWalletBalance(user)).toBe(47_000);
});

const RECHARGES = [
  { mode: 'timeout', msisdn: '09421000111', title: 'Top-up complete', balanceMMK: 47_000 },
  { mode: 'timeoutThenFail', msisdn: '09421000222', title: 'Payment failed', balanceMMK: 50_000 },
];

for (const { mode, msisdn, title, balanceMMK } of RECHARGES) {
  test(`an MPT top-up in the gateway mode ${mode} ends as "${title}"`, async ({ page }) => {
    await runAction('setRechargeMode', { mode, msisdn });
    const user = await openTopUp(page);
    await getField(page, 'Phone number').fill(msisdn);
    await expect(getText(page, 'MPT')).toBeVisible();

    await payPreset(page, user);

    await expect(getText(page, 'Payment pending')).toBeVisible();
    await expect(getText(page, title)).toBeVisible({ timeout: RECHARGE_TIMEOUT_MS });
    expect(await getWalletBalance(user)).toBe(balanceMMK);
  });
}
