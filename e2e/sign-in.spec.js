import { getAmount, getField, getText, openApp, openTab, tap, tapRow } from './support/app';
import { createSubscriber, getLastCode } from './support/simulator';
import { expect, test } from './support/test';

async function requestCodeOnFreshInstall(page, msisdn) {
  await page.goto('/');
  await tapRow(page, 'English');
  await getField(page, 'Phone number').fill(msisdn.replace('+95', '0'));
  await tap(page, 'Send code');
  await getField(page, 'Verification code').waitFor();
  return getLastCode(msisdn);
}

test('the code from the SMS signs in', async ({ page }) => {
  const { msisdn } = await createSubscriber({ mainMMK: 7000 });
  const code = await requestCodeOnFreshInstall(page, msisdn);

  await getField(page, 'Verification code').fill(code);

  await expect(getAmount(page, '7,000 MMK')).toBeVisible();
});

test('Acceptance check 1: Sign-in lock', async ({ page }) => {
  const { msisdn } = await createSubscriber();
  const code = await requestCodeOnFreshInstall(page, msisdn);
  const wrongCode = code === '000000' ? '111111' : '000000';

  for (const attemptsLeft of [4, 3, 2, 1]) {
    await getField(page, 'Verification code').fill(wrongCode);
    await getText(page, new RegExp(`${attemptsLeft} tr(y|ies) left`)).waitFor();
  }
  await getField(page, 'Verification code').fill(wrongCode);

  await expect(getText(page, 'Code entry is locked for 15 minutes.')).toBeVisible();
});

test('Acceptance check 2: Language switch', async ({ page }) => {
  await openApp(page, await createSubscriber({ mainMMK: 5000, packIds: ['combo-week'] }));
  await getText(page, 'Main balance').waitFor();
  await openTab(page, 'Account');

  await tapRow(page, 'Language');
  await page.getByRole('radio', { name: 'မြန်မာ' }).click();

  await expect(getText(page, 'ဘာသာစကား')).toBeVisible();
  await openTab(page, 'ပင်မ');
  await expect(getText(page, 'မူရင်းလက်ကျန်')).toBeVisible();
  // Both tabs are still mounted. Only units and abbreviations are written in Latin letters.
  expect(await page.locator('#root').textContent()).not.toMatch(/[a-z]{2}/);
});
