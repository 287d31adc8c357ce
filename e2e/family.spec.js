import { formatMsisdn } from '../src/lib/contract';
import {
  enterPin,
  getAmount,
  getButton,
  getField,
  getText,
  openApp,
  openTab,
  tap,
  tapRow,
} from './support/app';
import { API_URL } from './support/environment';
import { createLinkedSubscriber, enterSentCode } from './support/identity';
import { callApi, createSubscriber, getBalance, runAction } from './support/simulator';
import { expect, test } from './support/test';

const openSwitcher = (page) => page.getByRole('button', { name: /^Switch number/ }).click();
const getSwitcherOption = (page, name) => page.getByRole('radio', { name });
const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function switchTo(page, nickname) {
  await openSwitcher(page);
  await getSwitcherOption(page, nickname).click();
}

/** Opens Home with Mum's number active and its balance stored on the phone. */
async function openLinkedHome(page) {
  const owner = await createSubscriber({ mainMMK: 2000 });
  const holder = await createLinkedSubscriber(owner, 'Mum', { mainMMK: 7000 });
  await openApp(page, owner);
  await switchTo(page, 'Mum');
  await expect(getAmount(page, '7,000 MMK')).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain('mainMMK\\":7000');
  return holder;
}

test('Acceptance check 10: Linked accounts', async ({ page }) => {
  const holder = await createSubscriber({ mainMMK: 7000 });
  await openApp(page, await createSubscriber({ mainMMK: 2000 }));

  await openSwitcher(page);
  await tapRow(page, 'Link a number');
  await getField(page, 'Phone number').fill(holder.msisdn);
  await getField(page, 'Nickname').fill('Mum');
  await tap(page, 'Send code');
  await enterSentCode(page, holder.msisdn);
  await switchTo(page, 'Mum');
  await expect(getAmount(page, '7,000 MMK')).toBeVisible();

  await openSwitcher(page);
  await tapRow(page, 'Family overview');
  await tap(page, 'Linked numbers');
  await tapRow(page, 'Mum');
  await tap(page, 'Remove this number');
  await tap(page, 'Remove');
  await expect(getText(page, 'No linked numbers yet')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Back');

  await expect(getAmount(page, '2,000 MMK')).toBeVisible();
  await openSwitcher(page);
  await expect(page.getByRole('radio')).toHaveCount(1);
  await expect.poll(() => readStorage(page)).not.toContain(holder.msisdn);
});

test('a revoked number stays hidden after a restart without a connection', async ({ page }) => {
  const holder = await openLinkedHome(page);
  await callApi(holder, 'DELETE', `/managers/${holder.linkId}`);
  await page.reload();
  await expect(getAmount(page, '2,000 MMK')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(holder.msisdn);
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(getAmount(page, '2,000 MMK')).toBeVisible();
  await openSwitcher(page);
  await expect(page.getByRole('radio')).toHaveCount(1);
});

test('a SIM swap of the active linked number returns to the own number', async ({ page }) => {
  const holder = await openLinkedHome(page);
  await runAction('swapSim', { msisdn: holder.msisdn });

  await page.reload();

  await expect(getAmount(page, '2,000 MMK')).toBeVisible();
});

test("removal erases a linked number's cached usage", async ({ page }) => {
  const owner = await createSubscriber();
  const holder = await createLinkedSubscriber(owner, 'Mum', { mainMMK: 7000 });
  await openApp(page, owner, { path: '/linked-numbers' });
  await tapRow(page, 'Mum');
  await tapRow(page, 'See usage');
  await expect(getText(page, '+7,000')).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain('amountMMK\\":7000');
  await tap(page, 'Back');

  await tap(page, 'Remove this number');
  await tap(page, 'Remove');

  await expect.poll(() => readStorage(page)).not.toContain(holder.msisdn);
});

test('Top up and Packs follow the active number', async ({ page }) => {
  const { msisdn } = await openLinkedHome(page);

  await tap(page, 'Packs');
  await expect(getText(page, `For ${formatMsisdn(msisdn)}`)).toBeVisible();
  await openTab(page, 'Home');
  await tap(page, 'Top up');

  await expect(getField(page, 'Phone number')).toHaveValue(new RegExp(msisdn.slice(-3) + '$'));
});

test('the holder stops a manager', async ({ page }) => {
  const owner = await createSubscriber();
  const holder = await createLinkedSubscriber(owner, 'Mum');
  await openApp(page, holder, { path: '/linked-numbers' });

  await tap(page, `Stop access: ${formatMsisdn(owner.msisdn)}`);
  await tap(page, 'Stop access');

  await expect(getText(page, 'Nobody else has linked your number.')).toBeVisible();
  await expect(
    callApi(owner, 'GET', `/home?msisdn=${encodeURIComponent(holder.msisdn)}`),
  ).rejects.toThrow('403');
});

test('a new nickname shows in the list', async ({ page }) => {
  const owner = await createSubscriber();
  await createLinkedSubscriber(owner, 'Mum');
  await openApp(page, owner, { path: '/linked-numbers' });
  await tapRow(page, 'Mum');

  await tapRow(page, 'Nickname');
  await getField(page, 'Nickname').fill('မေမေ');
  await tap(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
  await tap(page, 'Back');

  await expect(page.getByRole('button', { name: /မေမေ/ })).toBeVisible();
});

test('the family overview marks a low balance and refills it from the wallet', async ({ page }) => {
  const owner = await createSubscriber({ mainMMK: 10_000, packIds: ['weekly-3'] });
  const holder = await createLinkedSubscriber(owner, 'Mum', {
    mainMMK: 2000,
    packIds: ['weekly-3'],
  });
  const { walletPin } = await runAction('createWallet', {
    msisdn: owner.msisdn,
    balanceMMK: 10_000,
  });
  await openApp(page, owner, { path: '/family' });
  await expect(getText(page, 'Low balance')).toBeVisible();

  await tap(page, 'Top up 3,000 MMK: Mum');
  await tap(page, 'Confirm');
  await enterPin(page, walletPin);
  await expect(getText(page, 'Top-up complete')).toBeVisible();
  await tap(page, 'Back');

  await expect(getText(page, 'Everyone has enough balance and data')).toBeVisible();
  expect((await getBalance(holder)).mainMMK).toBe(3500);
});
