import { getText, openApp, tap, tapRow } from './support/app';
import { callApi, createSubscriber, getBalance, runAction } from './support/simulator';
import { expect, test } from './support/test';

test('a pack makes a subscriber silver, who claims a code that staff redeem', async ({ page }) => {
  await openApp(page, await createSubscriber({ mainMMK: 32_000, packIds: ['combo-max'] }));
  await tap(page, 'VIP status: Silver');
  await tapRow(page, 'Corner Tea Shop');
  await tap(page, 'Claim reward');
  const code = await getText(page, /^\w{4}-\w{4}$/).textContent();

  await runAction('redeemReward', { code });

  await tap(page, 'Close');
  await tap(page, 'My claims');
  await expect(getText(page, /^Used$/)).toBeVisible();
});

test('a friend who follows an invitation and spends 3,000 MMK earns both 500 MB', async ({
  page,
}) => {
  const referrer = await createSubscriber();
  const referee = await createSubscriber({ mainMMK: 6500 });
  const { referralCode } = await callApi(referrer, 'GET', '/me');
  await openApp(page, referee, { path: `/invite/${referralCode}` });
  await tap(page, 'Use code');
  await expect(getText(page, /Spend 3,000\sMMK more/)).toBeVisible();

  const order = { packId: 'talk-400', paymentSource: 'main', expectedPriceMMK: 6500 };
  await callApi(referee, 'POST', '/packs/purchase', order);

  await expect.poll(async () => (await getBalance(referrer)).dataMB).toBe(500);
  await page.reload();
  await expect(getText(page, /You got 500\sMB from your friend/)).toBeVisible();
});

test('the invitation card is shared as a picture', async ({ page }) => {
  await openApp(page, await createSubscriber(), { path: '/invite' });
  const download = page.waitForEvent('download');

  await tap(page, 'Share card');

  expect((await download).suggestedFilename()).toBe('seinpan.png');
});
