const which = require('which');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const API_PORT = Number(process.env.E2E_PORT ?? 3100);

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  SIMULATOR_URL: `http://127.0.0.1:${API_PORT + 1}`,
  PREVIEW_URL: `http://127.0.0.1:${API_PORT + 2}`,
  CHROMIUM_OPTIONS: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
};
