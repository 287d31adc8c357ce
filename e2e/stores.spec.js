import { getButton, getField, getText, openApp, tap } from './support/app';
import { getTestLogin } from './support/simulator';
import { expect, test } from './support/test';

const MANDALAY = { latitude: 21.9745, longitude: 96.0861 };

async function listStoreNames(page) {
  const rows = page.getByRole('button').filter({ hasText: /\d:\d\d|24 hours/ });
  return (await rows.allInnerTexts()).map((text) => text.match(/[A-Z].*/)[0]);
}

const openStores = async (page) =>
  openApp(page, await getTestLogin('regular'), { path: '/stores' });

test('Acceptance check 12: Store locator without location', async ({ page, context }) => {
  await context.grantPermissions([]);

  await openStores(page);

  await expect(getButton(page, 'Sort by distance')).toBeEnabled();
  await expect
    .poll(async () => (await listStoreNames(page)).slice(0, 4))
    .toEqual(['Bago', 'Hledan', 'Mawlamyine', 'Myaynigone']);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('with the location permission', () => {
  test.use({ permissions: ['geolocation'], geolocation: MANDALAY });

  test('the nearest store is first, with its distance', async ({ page }) => {
    await openStores(page);

    await expect(getText(page, /^1\.2\skm$/)).toBeVisible();
    expect((await listStoreNames(page)).slice(0, 2)).toEqual(['Zegyo', 'Pyinoolwin']);
  });

  test('no request has the position', async ({ page }) => {
    const requestTexts = [];
    page.on('request', (request) => requestTexts.push(`${request.url()} ${request.postData()}`));

    await openStores(page);
    await getText(page, 'Nearest first').waitFor();

    expect(requestTexts.filter((text) => /21\.9|96\.0/.test(text))).toEqual([]);
  });
});

test('a marker opens its store', async ({ page }) => {
  await openStores(page);
  await tap(page, 'Show map');
  await getField(page, 'Store, street or town').fill('တောင်ကြီး');

  await tap(page, 'Taunggyi');

  await expect(getText(page, 'Closed on Monday')).toBeVisible();
});
