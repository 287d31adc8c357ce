import { getAmount, getButton, getText, openApp, tap } from './support/app';
import { callApi, createSubscriber, runAction } from './support/simulator';
import { expect, test } from './support/test';

const requestLoan = (subscriber) => callApi(subscriber, 'POST', '/loans', { amountMMK: 1000 });

async function topUpByCard(page, valueMMK) {
  const { voucherPin } = await runAction('issueVoucher', { valueMMK });
  await page.goto(`/voucher/${voucherPin}`);
  await tap(page, 'Continue');
  await tap(page, 'Confirm');
  await expect(getText(page, 'Emergency credit repaid')).toBeVisible();
}

test('Acceptance check 6: Emergency credit', async ({ page }) => {
  const subscriber = await createSubscriber({ mainMMK: 2000 });
  await openApp(page, subscriber);

  await tap(page, 'Credit');
  await page.getByRole('radio', { name: /^1,000/ }).click();
  await tap(page, 'Borrow 1,000 MMK');
  await tap(page, 'Accept terms and borrow');
  await tap(page, 'Done');
  await expect(getAmount(page, '3,000 MMK')).toBeVisible();

  await tap(page, 'Credit');
  await expect(getText(page, 'You owe')).toBeVisible();
  await expect(getButton(page, /^Borrow/)).toBeHidden();
  await expect(requestLoan(subscriber)).rejects.toThrow('LOAN_OUTSTANDING');

  await topUpByCard(page, 1000);
  await page.goto('/credit');
  await expect(getText(page, /^Repaid$/)).toBeVisible();
});

test('a subscriber who spent the loan and tops up 1,000 MMK still owes 100 MMK', async ({
  page,
}) => {
  const subscriber = await createSubscriber();
  await requestLoan(subscriber);
  await runAction('reportUsage', { msisdn: subscriber.msisdn, dataMB: 200 });
  await openApp(page, subscriber);

  await topUpByCard(page, 1000);
  await tap(page, 'Done');

  await expect(getText(page, /^100\sMMK credit to repay/)).toBeVisible();
});

test('credit taken by short code shows in the app', async ({ page }) => {
  const subscriber = await createSubscriber();

  await runAction('dialShortCode', { msisdn: subscriber.msisdn, dialedCode: '*500#', input: '1' });

  await openApp(page, subscriber, { path: '/credit' });
  await expect(getAmount(page, '550 MMK')).toBeVisible();
});
