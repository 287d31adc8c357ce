import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getAmount, getField, openApp, tap } from './support/app';
import { API_PORT, CHROMIUM_OPTIONS } from './support/environment';
import { writeQrVideo } from './support/qrVideo';
import { createSubscriber, runAction } from './support/simulator';
import { expect, test } from './support/test';

const VIDEO_PATH = join(tmpdir(), `seinpan-camera-${API_PORT}.y4m`);
const CAMERA_ARGS = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
];

test.use({
  permissions: ['camera'],
  launchOptions: { ...CHROMIUM_OPTIONS, args: [...CHROMIUM_OPTIONS.args, ...CAMERA_ARGS] },
});

test('Acceptance check 4: QR top-up', async ({ page }) => {
  const { voucherPin, qrPayload } = await runAction('issueVoucher', { valueMMK: 5000 });
  writeQrVideo(VIDEO_PATH, qrPayload);
  await openApp(page, await createSubscriber({ mainMMK: 2000 }));
  await tap(page, 'Top up');

  await tap(page, 'Scan QR');
  await expect(getField(page, 'Card PIN')).toHaveValue(voucherPin.match(/.{4}/g).join(' '));
  await tap(page, 'Continue');
  await tap(page, 'Confirm');
  await tap(page, 'Done');

  await expect(getAmount(page, '7,000 MMK')).toBeVisible();
});
