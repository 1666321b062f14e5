import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/browser';

// Not the app's own port, so that tests can run beside it.
const port = Number(process.env.SPENDROLL_TEST_PORT ?? 8474);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: { command: `node bin/spendroll.js --port ${port}`, port },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
  },
});
