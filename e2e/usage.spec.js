import { getText, openApp, tapRow } from './support/app';
import { API_URL } from './support/environment';
import { createSubscriber, getBalance, runAction } from './support/simulator';
import { expect, test } from './support/test';

const reportUsage = ({ msisdn }, amounts) => runAction('reportUsage', { msisdn, ...amounts });

test('tapping a bar shows the usage of its day', async ({ page }) => {
  const subscriber = await createSubscriber({ mainMMK: 5000 });
  await reportUsage(subscriber, { dataMB: 340, daysAgo: 1 });
  await openApp(page, subscriber, { path: '/usage' });
  const chart = page.getByRole('slider', { name: 'Data by day' });
  const { width, height } = await chart.boundingBox();

  await chart.click({ position: { x: (width * 28.5) / 30, y: height - 10 } });

  await expect(getText(page, 'Yesterday · 340 MB')).toBeVisible();
});

test('a charge outside a pack has a row whose receipt shows the price', async ({ page }) => {
  const subscriber = await createSubscriber({ mainMMK: 5000 });
  await reportUsage(subscriber, { voiceMin: 4 });
  await openApp(page, subscriber, { path: '/usage' });

  await tapRow(page, 'Calls outside a pack');

  await expect(getText(page, '4 min × 25 MMK')).toBeVisible();
});

test('a filter finds a row that is beyond the first page', async ({ page }) => {
  const subscriber = await createSubscriber({ mainMMK: 5000 });
  await Promise.all(Array.from({ length: 35 }, () => reportUsage(subscriber, { sms: 1 })));
  await openApp(page, subscriber, { path: '/usage' });

  await page.getByRole('radio', { name: 'Top-ups' }).click();

  await expect(getText(page, '+5,000')).toBeVisible();
  await expect(getText(page, 'SMS outside a pack')).toBeHidden();
});

test('scrolling loads the older pages', async ({ page }) => {
  const subscriber = await createSubscriber({ mainMMK: 5000 });
  await Promise.all(Array.from({ length: 65 }, () => reportUsage(subscriber, { sms: 1 })));
  await openApp(page, subscriber, { path: '/usage' });
  await page.getByText('SMS outside a pack').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(getText(page, '+5,000')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 20_000 });
});

test('My usage shows its cached chart and history after a restart without internet', async ({
  page,
}) => {
  const subscriber = await createSubscriber({ mainMMK: 5000 });
  await reportUsage(subscriber, { dataMB: 120 });
  await openApp(page, subscriber, { path: '/usage' });
  await page.waitForFunction(() =>
    ['"packsMMK"', '"ratesMMK"'].every((field) => localStorage['seinpan.queries']?.includes(field)),
  );
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(getText(page, 'Offline. Shown as of')).toBeVisible();
  await expect(getText(page, 'Today · 120 MB')).toBeVisible();
  await expect(getText(page, 'Data outside a pack')).toBeVisible();
});

test('balance protection keeps the main balance and tells the network to block data', async ({
  page,
}) => {
  const subscriber = await createSubscriber({ mainMMK: 1300, packIds: ['daily-500'] });
  await openApp(page, subscriber, { path: '/balance-protection' });
  await page.getByRole('switch', { name: /Use data only from packs/ }).click();
  await getText(page, 'Protection is on').waitFor();

  const result = await reportUsage(subscriber, { dataMB: 600 });

  expect(result.blockedServices).toEqual(['data']);
  expect((await getBalance(subscriber)).mainMMK).toBe(1000);
});
