import { buildPaymentLink } from '../src/screens/wallet/paymentLink';
import { getField, openApp, tap } from './support/app';
import { setUpFakeCamera } from './support/fakeCamera';
import { expect, test } from './support/test';
import { createWalletUser } from './support/wallet';

const showQrCode = setUpFakeCamera('wallet');

test('a scanned request fills the Send form', async ({ page }) => {
  showQrCode(buildPaymentLink('+959650777888', 15_000));
  await openApp(page, await createWalletUser(), { path: '/wallet' });

  await tap(page, 'Scan QR');

  await expect(getField(page, "Recipient's number")).toHaveValue('09 650 777 888');
  await expect(getField(page, 'Amount')).toHaveValue('15,000');
});
