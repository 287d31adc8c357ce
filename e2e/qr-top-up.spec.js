import { getAmount, getField, openApp, tap } from './support/app';
import { setUpFakeCamera } from './support/fakeCamera';
import { createSubscriber, runAction } from './support/simulator';
import { expect, test } from './support/test';

const showQrCode = setUpFakeCamera('voucher');

test('Acceptance check 4: QR top-up', async ({ page }) => {
  const { voucherPin, qrPayload } = await runAction('issueVoucher', { valueMMK: 5000 });
  showQrCode(qrPayload);
  await openApp(page, await createSubscriber({ mainMMK: 2000 }));
  await tap(page, 'Top up');

  await tap(page, 'Scan QR');
  await expect(getField(page, 'Card PIN')).toHaveValue(voucherPin.match(/.{4}/g).join(' '));
  await tap(page, 'Continue');
  await tap(page, 'Confirm');
  await tap(page, 'Done');

  await expect(getAmount(page, '7,000 MMK')).toBeVisible();
});
