import { getAmount, getButton, getField, getText, openApp, tap, tapRow } from './support/app';
import { API_URL } from './support/environment';
import { createSubscriber, getBalance } from './support/simulator';
import { expect, test } from './support/test';
import { startCardTopUp } from './support/topUp';

const TOPUP_URL = `${API_URL}/topups`;
const POLL_URL = `${API_URL}/transactions/*`;

let subscriber;

test.beforeEach(async ({ page }) => {
  subscriber = await createSubscriber({ mainMMK: 2000 });
  await openApp(page, subscriber);
  await getAmount(page, '2,000 MMK').waitFor();
});

const getMainBalance = async () => (await getBalance(subscriber)).mainMMK;

async function sendTopUpAndLoseResponse(page) {
  await page.route(POLL_URL, (route) => route.abort());
  await page.route(TOPUP_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await startCardTopUp(page);
  await tap(page, 'Confirm');
  await getText(page, 'Payment pending').waitFor();
}

async function sendTopUpAndLoseRequest(page) {
  await page.route(TOPUP_URL, (route) => route.abort(), { times: 1 });
  const voucherPin = await startCardTopUp(page);
  const requestPromise = page.waitForRequest(TOPUP_URL);
  await tap(page, 'Confirm');
  await getText(page, 'Payment not received').waitFor();
  return { voucherPin, lostRequest: await requestPromise };
}

test('Acceptance check 11: Offline home', async ({ page, context }) => {
  await context.setOffline(true);

  await expect(getText(page, /Offline\. Shown as of \d+:\d\d/)).toBeVisible();
  await expect(getAmount(page, '2,000 MMK')).toBeVisible();
  for (const action of ['Check balance', 'Top up with a card', 'Emergency credit']) {
    await expect(getButton(page, `Dial: ${action}`)).toBeVisible();
  }
});

test('a warm start of Home makes one request', async ({ page }) => {
  await page.waitForFunction(() => localStorage['seinpan.queries']?.includes('shortCodes'));
  const paths = [];
  page.on(
    'request',
    (request) => request.url().startsWith(API_URL) && paths.push(new URL(request.url()).pathname),
  );

  await page.reload({ waitUntil: 'networkidle' });

  expect(paths).toEqual(['/home']);
});

test('a lost response is pending and then shows its receipt', async ({ page }) => {
  await sendTopUpAndLoseResponse(page);

  await page.unroute(POLL_URL);

  await expect(getText(page, 'Top-up complete')).toBeVisible();
  expect(await getMainBalance()).toBe(7000);
});

test('a lost response shows its receipt after a restart', async ({ page }) => {
  await sendTopUpAndLoseResponse(page);
  await page.goto('/');
  await getText(page, 'Payment pending').waitFor();

  await page.unroute(POLL_URL);
  await tapRow(page, 'Payment complete');

  await expect(getText(page, 'Top-up complete')).toBeVisible();
  expect(await getMainBalance()).toBe(7000);
});

test('a request that never arrived can be retried', async ({ page }) => {
  const { voucherPin } = await sendTopUpAndLoseRequest(page);

  await tap(page, 'Try again');
  await getField(page, 'Card PIN').fill(voucherPin);
  await tap(page, 'Confirm');

  await expect(getText(page, 'Top-up complete')).toBeVisible();
  expect(await getMainBalance()).toBe(7000);
});

test('a cancelled request cannot pay when it arrives late', async ({ page, request }) => {
  const { lostRequest } = await sendTopUpAndLoseRequest(page);

  await tap(page, 'Cancel payment');
  await getText(page, 'Payment cancelled').waitFor();
  const lateResponse = await request.fetch(lostRequest);

  expect((await lateResponse.json()).code).toBe('PAYMENT_CANCELLED');
  expect(await getMainBalance()).toBe(2000);
});

test('a payment attempted offline is never sent later', async ({ page, context }) => {
  await startCardTopUp(page);
  await context.setOffline(true);
  await tap(page, 'Confirm');
  await getText(page, 'this was not sent').waitFor();

  await context.setOffline(false);
  await page.goto('/', { waitUntil: 'networkidle' });

  expect(await getMainBalance()).toBe(2000);
});
