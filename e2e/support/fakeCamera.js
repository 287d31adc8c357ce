import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { API_PORT, CHROMIUM_OPTIONS } from './environment';
import { writeQrVideo } from './qrVideo';
import { test } from './test';

/** Gives a spec file its own camera. Returns a function that puts a QR payload in front of it. */
export function setUpFakeCamera(cameraName) {
  const videoPath = join(tmpdir(), `seinpan-camera-${cameraName}-${API_PORT}.y4m`);
  const cameraArgs = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
  test.use({
    permissions: ['camera'],
    launchOptions: { ...CHROMIUM_OPTIONS, args: [...CHROMIUM_OPTIONS.args, ...cameraArgs] },
  });
  return (payload) => writeQrVideo(videoPath, payload);
}
