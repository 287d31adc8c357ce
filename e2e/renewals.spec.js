import { getText, openApp, tap, tapRow } from './support/app';
import { createRenewingSubscriber, getPackCard } from './support/packs';
import { callApi, createSubscriber, getBalance, runAction } from './support/simulator';
import { expect, test } from './support/test';

const listRenewals = async (subscriber) => (await callApi(subscriber, 'GET', '/renewals')).items;

test('a pack does not renew unless the switch is turned on', async ({ page }) => {
  const subscriber = await createSubscriber({ mainMMK: 5000 });
  await openApp(page, subscriber, { path: '/packs' });

  await getPackCard(page, 'Weekly 3').click();
  await tap(page, 'Confirm');

  await expect(getText(page, 'Pack added')).toBeVisible();
  expect(await listRenewals(subscriber)).toEqual([]);
});

test('a renewal that is chosen at purchase is listed and charged', async ({ page }) => {
  const subscriber = await createSubscriber({ mainMMK: 5000 });
  await openApp(page, subscriber, { path: '/packs' });

  await getPackCard(page, 'Weekly 3').click();
  await page.getByRole('switch', { name: /Renew automatically/ }).click();
  await tap(page, 'Confirm');
  await tapRow(page, 'Auto-renewals');
  await expect(getText(page, 'Renews every 7 days')).toBeVisible();
  await runAction('runRenewal', { msisdn: subscriber.msisdn });

  expect(await getBalance(subscriber)).toMatchObject({ mainMMK: 2000, dataMB: 6000 });
});

test('a stopped renewal is not charged', async ({ page }) => {
  const subscriber = await createRenewingSubscriber(5000);
  await openApp(page, subscriber, { path: '/renewals' });

  await tap(page, 'Stop renewing Weekly 3');
  await tap(page, 'Stop renewing');
  await expect(getText(page, 'Nothing renews by itself')).toBeVisible();
  await runAction('runRenewal', { msisdn: subscriber.msisdn });

  expect((await getBalance(subscriber)).mainMMK).toBe(3500);
});

test('a skipped renewal shows its reason', async ({ page }) => {
  const subscriber = await createRenewingSubscriber(2000);
  await runAction('runRenewal', { msisdn: subscriber.msisdn });

  await openApp(page, subscriber, { path: '/renewals' });

  await expect(getText(page, 'your main balance was too low. Nothing was charged.')).toBeVisible();
});
