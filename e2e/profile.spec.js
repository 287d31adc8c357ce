import { getField, getText, openApp, tap, tapRow } from './support/app';
import { enterSentCode } from './support/identity';
import { callApi, createSubscriber, runAction } from './support/simulator';
import { expect, test } from './support/test';

async function openProfile(page) {
  const subscriber = await createSubscriber({ name: 'Thiri' });
  await openApp(page, subscriber, { path: '/profile' });
  return subscriber;
}

test('a new name shows on Home', async ({ page }) => {
  await openProfile(page);

  await tapRow(page, 'Name');
  await getField(page, 'Name').fill('Su Su');
  await tap(page, 'Save');
  await tap(page, 'Back');

  await expect(getText(page, /^Good \w+, Su Su$/)).toBeVisible();
});

test('an email is added with its mailed code', async ({ page }) => {
  const subscriber = await openProfile(page);
  const email = `user${subscriber.msisdn.slice(-6)}@example.com`;

  await tapRow(page, 'Email');
  await getField(page, 'Email address').fill(email);
  await tap(page, 'Send code');
  await enterSentCode(page, email);

  await expect(page.getByRole('button', { name: email })).toBeVisible();
  expect((await callApi(subscriber, 'GET', '/me')).email).toBe(email);
});

test("another operator's number is added with its code and then removed", async ({ page }) => {
  const subscriber = await openProfile(page);

  await tapRow(page, 'Add an alternate number');
  await getField(page, 'Phone number').fill('09 791 230 456');
  await tap(page, 'Send code');
  await enterSentCode(page, '+959791230456');
  await tap(page, 'Remove: 09 791 230 456');
  await tap(page, 'Remove');

  await expect(getText(page, '09 791 230 456')).toBeHidden();
  expect((await callApi(subscriber, 'GET', '/me')).altNumbers).toEqual([]);
});

test('deleting the account leads to sign-in', async ({ page }) => {
  const subscriber = await openProfile(page);

  await tapRow(page, 'Delete account');
  await tap(page, 'Send code to delete');
  await enterSentCode(page, subscriber.msisdn);

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(callApi(subscriber, 'GET', '/me')).rejects.toThrow('401');
});

test('money in the wallet stops the deletion with its reason', async ({ page }) => {
  const { msisdn } = await openProfile(page);
  await runAction('createWallet', { msisdn, balanceMMK: 5000 });

  await tapRow(page, 'Delete account');
  await tap(page, 'Send code to delete');

  await expect(page.getByRole('alert')).toContainText('wallet');
});
