import { enterPin, getButton, getField, getText, openApp, tap, tapRow } from './support/app';
import { createBroadbandCustomer } from './support/retail';
import { createSubscriber, getLastCode, runAction } from './support/simulator';
import { expect, test } from './support/test';

test("an account that is linked with its contact's code appears on Home", async ({ page }) => {
  const { msisdn: contactMsisdn } = await createSubscriber();
  const { accountNo } = await runAction('createBroadbandAccount', { contactMsisdn, dueInDays: 12 });
  await openApp(page, await createSubscriber(), { path: '/broadband' });

  await getField(page, 'Account number').fill(accountNo);
  await tap(page, 'Send code');
  await getText(page, `••• ${contactMsisdn.slice(-3)}`).waitFor();
  await getField(page, 'Verification code').fill(await getLastCode(contactMsisdn));
  await getText(page, 'No payments yet').waitFor();
  await tap(page, 'Back');

  await expect(getButton(page, /Home Fibre 30.*Due in 12 days/)).toBeVisible();
});

test('paying from the wallet lifts a suspension', async ({ page }) => {
  const subscriber = await createBroadbandCustomer(-3);
  await openApp(page, subscriber);

  await tapRow(page, 'Suspended. Pay to reconnect.');
  await tapRow(page, 'Pay 29,000');
  await tap(page, 'Confirm');
  await enterPin(page, subscriber.walletPin);
  await getText(page, 'Broadband paid').waitFor();
  await tap(page, 'Done');

  await expect(getButton(page, /Home Fibre 30.*Due in 30 days/)).toBeVisible();
});

test('an unlinked account leaves Home', async ({ page }) => {
  await openApp(page, await createBroadbandCustomer(12));
  await tapRow(page, 'Home Fibre 30');

  await tap(page, 'Unlink account');
  await tap(page, 'Unlink');
  await getText(page, 'Link your home broadband').waitFor();
  await tap(page, 'Back');

  await expect(page.getByText('Home Fibre 30')).toHaveCount(0);
});
