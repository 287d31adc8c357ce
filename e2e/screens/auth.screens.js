import { getField, getText, tap } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { createSubscriber } from '../support/simulator';

const signedOut = { arrange: () => undefined };

async function requestCode(page, t, number) {
  await getField(page, t('common.phoneNumber')).fill(number ?? (await createSubscriber()).msisdn);
  await tap(page, t('auth.sendCode'));
}

async function enterWrongCode(page, t) {
  const response = page.waitForResponse(`${API_URL}/auth/otp/verify`);
  await getField(page, t('otp.code')).fill('000000');
  await response;
  await page.waitForTimeout(200);
}

captureScreen('language', { ...signedOut, hasLanguage: false });

captureScreen('sign-in-other-operator', {
  ...signedOut,
  async act(page, t) {
    await requestCode(page, t, '09 791 230 456');
    await page.getByRole('alert').waitFor();
  },
});

captureScreen('sign-in-code', {
  ...signedOut,
  async act(page, t) {
    await requestCode(page, t);
    await enterWrongCode(page, t);
    await getField(page, t('otp.code')).fill('482');
  },
});

captureScreen('sign-in-locked', {
  ...signedOut,
  async act(page, t) {
    await requestCode(page, t);
    for (let attempt = 0; attempt < 5; attempt += 1) await enterWrongCode(page, t);
    await getText(page, t('otp.lockedTitle')).waitFor();
  },
});
