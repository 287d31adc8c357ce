import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPaymentLink } from '../src/screens/wallet/paymentLink';
import { getField, openApp, tap } from './support/app';
import { API_PORT, CHROMIUM_OPTIONS } from './support/environment';
import { writeQrVideo } from './support/qrVideo';
import { expect, test } from './support/test';
import { createWalletUser } from './support/wallet';

const VIDEO_PATH = join(tmpdir(), `seinpan-wallet-camera-${API_PORT}.y4m`);
const CAMERA_ARGS = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
];

test.use({
  permissions: ['camera'],
  launchOptions: { ...CHROMIUM_OPTIONS, args: [...CHROMIUM_OPTIONS.args, ...CAMERA_ARGS] },
});

test('a scanned request fills the Send form', async ({ page }) => {
  writeQrVideo(VIDEO_PATH, buildPaymentLink('+959650777888', 15_000));
  await openApp(page, await createWalletUser(), { path: '/wallet' });

  await tap(page, 'Scan QR');

  await expect(getField(page, "Recipient's number")).toHaveValue('09 650 777 888');
  await expect(getField(page, 'Amount')).toHaveValue('15,000');
});
