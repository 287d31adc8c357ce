import { getAmount, getField, getText, openApp, tap } from './support/app';
import { createOfferHolder } from './support/packs';
import { createSubscriber } from './support/simulator';
import { expect, test } from './support/test';

async function typeQuestion(page, text) {
  await getField(page, 'Your question').fill(text);
  await tap(page, 'Send');
}

async function openAssistant(page) {
  const subscriber = await createSubscriber({ mainMMK: 5000, packIds: ['weekly-3'] });
  await openApp(page, subscriber, { path: '/assistant' });
}

test('a chip opens its offer', async ({ page }) => {
  await openApp(page, await createOfferHolder(), { path: '/assistant' });

  await tap(page, 'Monthly 5 offer');

  await expect(getAmount(page, '3,900 MMK')).toBeVisible();
});

test('a typed question is answered from the account', async ({ page }) => {
  await openAssistant(page);

  await typeQuestion(page, 'how much data is left');

  await expect(getText(page, 'You have 3 GB of data left.')).toBeVisible();
});

test('a Burmese question is answered in Burmese', async ({ page }) => {
  await openAssistant(page);

  await typeQuestion(page, 'ဘေလ်တွေ ဘယ်ရောက်သွားလဲ');

  await expect(getText(page, 'မူရင်းလက်ကျန်မှ 1,500 ကျပ် သုံးထားပါသည်')).toBeVisible();
});

test('a question that is not understood can continue with a chip', async ({ page }) => {
  await openAssistant(page);
  await typeQuestion(page, 'will it rain');
  await expect(getText(page, 'I didn’t understand that')).toBeVisible();

  await tap(page, 'Where did my balance go?');

  await expect(getText(page, '1,500 MMK was spent from your main balance')).toBeVisible();
});

test('a chip opens the pack builder', async ({ page }) => {
  await openAssistant(page);
  await typeQuestion(page, 'can I build a custom pack');

  await tap(page, 'Build a pack');

  await expect(getText(page, 'Your price')).toBeVisible();
});
