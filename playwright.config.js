const { defineConfig } = require('@playwright/test');
const { API_PORT, API_URL, CHROMIUM_OPTIONS, PREVIEW_URL } = require('./e2e/support/environment');

module.exports = defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : 2,
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: CHROMIUM_OPTIONS,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: './e2e', testMatch: '*.spec.js' },
    {
      name: 'screens',
      testDir: './e2e/screens',
      testMatch: '*.screens.js',
      use: { reducedMotion: 'reduce' },
    },
    { name: 'timings', testDir: './e2e/benchmarks', testMatch: '*.benchmark.js' },
  ],
  webServer: [
    {
      command: `node server/dev/main.js --scratch-database seinpan_e2e_${API_PORT}`,
      env: { HOST: '127.0.0.1', PORT: String(API_PORT), SIMULATOR_PORT: String(API_PORT + 1) },
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    { command: 'node e2e/support/servePreview.js', url: PREVIEW_URL },
  ],
});
