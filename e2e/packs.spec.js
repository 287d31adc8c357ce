import {
  enterPin,
  getAmount,
  getField,
  getText,
  openApp,
  openTab,
  tap,
  tapRow,
} from './support/app';
import {
  createOfferHolder,
  createWalletHolder,
  getPackCard,
  MPT_NUMBER,
  tapRepeatedly,
} from './support/packs';
import { callApi, createSubscriber, getBalance, runAction } from './support/simulator';
import { expect, test } from './support/test';

const getWalletBalance = async (subscriber) =>
  (await callApi(subscriber, 'GET', '/wallet')).balanceMMK;

test('Acceptance check 5: Pack builder price', async ({ page }) => {
  await openApp(page, await createSubscriber(), { path: '/packs' });
  await getText(page, 'Build pack').click();

  await tapRepeatedly(page, 'Decrease Data', 10);
  await tapRepeatedly(page, 'Increase Minutes', 2);
  await tap(page, 'Increase Validity');

  for (const amount of ['1,000 MB', '50 min', '15 days'])
    await expect(getText(page, amount)).toBeVisible();
  await expect(getAmount(page, '2,700 MMK')).toBeVisible();
});

test('a pack that is set with a slider is bought at the price shown', async ({ page }) => {
  const subscriber = await createSubscriber({ mainMMK: 10_000 });
  await openApp(page, subscriber, { path: '/packs?tab=builder' });

  await page.getByRole('slider', { name: 'Minutes' }).click({ position: { x: 2, y: 20 } });
  await expect(getAmount(page, '1,000 MMK')).toBeVisible();
  await tap(page, 'Buy this pack');
  await tap(page, 'Confirm');

  await expect(getText(page, 'Pack added')).toBeVisible();
  expect(await getBalance(subscriber)).toMatchObject({ mainMMK: 9000, dataMB: 2000, voiceMin: 0 });
});

test('a catalog pack is paid from the wallet after its PIN', async ({ page }) => {
  const subscriber = await createWalletHolder();
  await openApp(page, subscriber, { path: '/packs' });

  await getPackCard(page, 'Weekly 3').click();
  await page.getByRole('radio', { name: /Wallet/ }).click();
  await tap(page, 'Confirm');
  await enterPin(page, subscriber.walletPin);

  await expect(getText(page, 'Pack added')).toBeVisible();
  expect(await getWalletBalance(subscriber)).toBe(18_500);
  expect(await getBalance(subscriber)).toMatchObject({ mainMMK: 5000, dataMB: 3000 });
});

test("another operator's number gets that operator's pack", async ({ page }) => {
  const subscriber = await createWalletHolder();
  await openApp(page, subscriber, { path: '/packs' });
  await tap(page, 'Buy for another number');

  await getField(page, 'Phone number').fill(MPT_NUMBER);
  await getPackCard(page, 'Data 1 GB').click();
  await tap(page, 'Confirm');
  await enterPin(page, subscriber.walletPin);

  await expect(getText(page, 'Pack added')).toBeVisible({ timeout: 20_000 });
  await expect(getText(page, 'MPT')).toBeVisible();
  expect(await getWalletBalance(subscriber)).toBe(19_000);
});

test('an offer on Home is bought at its price and then gone', async ({ page }) => {
  const subscriber = await createOfferHolder();
  await openApp(page, subscriber);

  await page.getByRole('button', { name: /^Buy 5\sGB for 3,900/ }).click();
  await tap(page, 'Confirm');
  await tap(page, 'Done');

  await expect(getText(page, 'No offers right now')).toBeVisible();
  expect(await getBalance(subscriber)).toMatchObject({ mainMMK: 6100, dataMB: 5000 });
});

test('the catalog sells an offered pack at the offer price', async ({ page }) => {
  await openApp(page, await createOfferHolder(), { path: '/packs' });

  await getPackCard(page, 'Monthly 5').click();

  await expect(getAmount(page, '3,900 MMK')).toBeVisible();
});

test('the empty offer state leads to the catalog', async ({ page }) => {
  await openApp(page, await createSubscriber());

  await tapRow(page, 'No offers right now');

  await expect(getPackCard(page, 'Weekly 3')).toBeVisible();
});

test('a week of usage gives advice with its reason and price per GB', async ({ page }) => {
  const subscriber = await createSubscriber({ mainMMK: 50_000 });
  for (let daysAgo = 7; daysAgo > 0; daysAgo -= 1) {
    await runAction('reportUsage', { msisdn: subscriber.msisdn, dataMB: 1000, daysAgo });
  }
  await openApp(page, subscriber);

  await openTab(page, 'Packs');

  await expect(getText(page, 'You use about 1 GB a day')).toBeVisible();
  await expect(getPackCard(page, 'Weekly 7')).toContainText(/Best fit for you.*471\/GB/);
});

test('a receipt buys its pack again', async ({ page }) => {
  const subscriber = await createSubscriber({ mainMMK: 5000 });
  const order = { packId: 'weekly-3', paymentSource: 'main', expectedPriceMMK: 1500 };
  const { id } = await callApi(subscriber, 'POST', '/packs/purchase', order);
  await openApp(page, subscriber, { path: `/receipts/${id}` });

  await tapRow(page, 'Buy again');
  await tap(page, 'Confirm');

  await expect(getText(page, '2,000 MMK')).toBeVisible();
  await expect.poll(() => getBalance(subscriber)).toMatchObject({ mainMMK: 2000, dataMB: 6000 });
});
