import { getText, openApp, tap, tapRow } from './support/app';
import { signInDevice } from './support/identity';
import { callApi, createSubscriber, runAction } from './support/simulator';
import { expect, test } from './support/test';

const fetchHome = (device) => callApi(device, 'GET', '/home');

async function openSecurityWithDevices(page) {
  const subscriber = await createSubscriber();
  const devices = [
    await signInDevice(subscriber, 'Redmi 9A'),
    await signInDevice(subscriber, 'Oppo A17'),
  ];
  await openApp(page, subscriber, { path: '/security' });
  return devices;
}

test("a signed-out device's next request is refused", async ({ page }) => {
  const [redmi, oppo] = await openSecurityWithDevices(page);

  await tap(page, 'Sign out: Redmi 9A');
  await tap(page, 'Sign out');

  await expect(getText(page, '1 other device is signed in')).toBeVisible();
  await expect(fetchHome(redmi)).rejects.toThrow('401');
  await expect(fetchHome(oppo)).resolves.toHaveProperty('balance');
});

test('all other devices are signed out at once', async ({ page }) => {
  const devices = await openSecurityWithDevices(page);

  await tap(page, 'Sign out all other devices');
  await tap(page, 'Sign out');

  await expect(getText(page, 'Only this phone is signed in')).toBeVisible();
  for (const device of devices) await expect(fetchHome(device)).rejects.toThrow('401');
});

test("a new device's inbox entry opens the list of devices", async ({ page }) => {
  const subscriber = await createSubscriber();
  await signInDevice(subscriber, 'Redmi 9A');
  await openApp(page, subscriber, { path: '/inbox' });

  await tapRow(page, 'Sign-in on a new device');

  await expect(page.getByRole('button', { name: 'Sign out: Redmi 9A' })).toBeVisible();
});

test('Security leads to freezing the wallet', async ({ page }) => {
  const subscriber = await createSubscriber();
  await runAction('createWallet', { msisdn: subscriber.msisdn });
  await openApp(page, subscriber, { path: '/security' });

  await tapRow(page, 'Freeze wallet');
  await tap(page, 'Freeze now');

  await expect.poll(async () => (await callApi(subscriber, 'GET', '/wallet')).isFrozen).toBe(true);
});

test('a SIM swap signs the phone out', async ({ page }) => {
  const subscriber = await createSubscriber();
  await openApp(page, subscriber);
  await runAction('swapSim', { msisdn: subscriber.msisdn });

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
