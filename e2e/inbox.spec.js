import { getButton, getText, openApp, tap, tapRow } from './support/app';
import { createSubscriber, runAction } from './support/simulator';
import { expect, test } from './support/test';

async function createSubscriberWithLowData() {
  const subscriber = await createSubscriber({ mainMMK: 1500, packIds: ['weekly-3'] });
  await runAction('reportUsage', { msisdn: subscriber.msisdn, dataMB: 2800 });
  return subscriber;
}

test('a low-data entry leads from the bell to the packs', async ({ page }) => {
  await openApp(page, await createSubscriberWithLowData());

  await tap(page, 'Inbox, 1 unread');
  await tapRow(page, 'Your data is running low');

  await expect(page.getByRole('heading', { name: 'Packs', exact: true })).toBeVisible();
});

test('opening the inbox clears the unread count', async ({ page }) => {
  await openApp(page, await createSubscriberWithLowData());

  await tap(page, 'Inbox, 1 unread');
  await getText(page, 'Your data is running low').waitFor();
  await tap(page, 'Back');

  await expect(getButton(page, 'Inbox')).toBeVisible();
});

test('an entry made for an English subscriber shows in Burmese after a language change', async ({
  page,
}) => {
  await openApp(page, await createSubscriberWithLowData(), { path: '/inbox', language: 'my' });

  await expect(getText(page, 'ဒေတာ ကုန်ခါနီးပါပြီ')).toBeVisible();
});
