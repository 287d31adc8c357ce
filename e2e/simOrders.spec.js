import { i18n } from '../src/i18n';
import { enterPin, getField, getText, openApp, tap, tapRow } from './support/app';
import { createWalletHolder, fillAddress, holdNumberEnding, placeSimOrder } from './support/retail';
import { callApi, createSubscriber, runAction } from './support/simulator';
import { expect, test } from './support/test';

const t = i18n.getFixedT('en');

const getWalletBalance = async (subscriber) =>
  (await callApi(subscriber, 'GET', '/wallet')).balanceMMK;

test('a searched number is held, ordered from the wallet and delivered', async ({ page }) => {
  const subscriber = await createWalletHolder(5000);
  await openApp(page, subscriber, { path: '/numbers' });

  await getField(page, 'Digits you like').fill('8888');
  await getText(page, /^8 888$/).click();
  await tap(page, 'Hold this number');
  await tap(page, 'Order a SIM with it');
  await fillAddress(page, t);
  await tapRow(page, 'Continue');
  await tap(page, 'Place order');
  await enterPin(page, subscriber.walletPin);
  await getText(page, 'We have your order').waitFor();
  for (const status of ['packed', 'shipped', 'delivered']) {
    expect(await runAction('advanceSimOrder', subscriber)).toMatchObject({ status });
  }
  await page.reload();

  await expect(getText(page, 'Thank you for choosing Seinpan.')).toBeVisible();
  await expect(getText(page, /^09\s658\s\d\d8\s888$/)).toBeVisible();
  expect(await getWalletBalance(subscriber)).toBe(3500);
});

test('without a wallet, an order is paid on delivery', async ({ page }) => {
  await openApp(page, await createSubscriber(), { path: '/sim-orders' });
  await tap(page, 'Order a SIM');
  await fillAddress(page, t);

  await tapRow(page, 'Continue');
  await tap(page, 'Place order');

  await expect(getText(page, /Pay the courier 1,500\sMMK in cash/)).toBeVisible();
});

test('choosing a number keeps the typed address', async ({ page }) => {
  await openApp(page, await createSubscriber(), { path: '/sim-orders' });
  await tap(page, 'Order a SIM');
  await fillAddress(page, t);

  await tap(page, 'Choose a number');
  await page.getByRole('radio', { name: '7777' }).click();
  await getText(page, /^7 777$/).click();
  await tap(page, 'Hold this number');
  await tap(page, 'Order a SIM with it');

  await expect(page.getByRole('radio', { name: /7\s777/ })).toBeChecked();
  await expect(getField(page, 'Street address')).toHaveValue('No. 42, Padonmar Street');
});

test('cancelling an order refunds the wallet', async ({ page }) => {
  const subscriber = await createWalletHolder(5000);
  await openApp(page, subscriber, { path: `/sim-orders/${await placeSimOrder(subscriber)}` });

  await tap(page, 'Cancel order');
  await tap(page, 'Yes, cancel it');

  await expect(getText(page, /1,500\sMMK is back in your wallet/)).toBeVisible();
  expect(await getWalletBalance(subscriber)).toBe(5000);
});

test("an inbox entry opens its order's progress", async ({ page }) => {
  const subscriber = await createWalletHolder(5000);
  await placeSimOrder(subscriber);
  await runAction('advanceSimOrder', subscriber);
  await openApp(page, subscriber, { path: '/inbox' });

  await tapRow(page, 'Your SIM is packed');

  await expect(getText(page, 'Your SIM is waiting for the courier.')).toBeVisible();
});

test('a released number is no longer held', async ({ page }) => {
  const subscriber = await createSubscriber();
  await holdNumberEnding(subscriber, '0000');
  await openApp(page, subscriber, { path: '/numbers' });

  await tapRow(page, 'left to order');
  await tap(page, 'Release number');

  await expect(page.getByText('Held for you')).toHaveCount(0);
  expect((await callApi(subscriber, 'GET', '/number-holds')).items).toEqual([]);
});
