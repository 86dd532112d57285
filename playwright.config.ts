import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/findChromium';

const port = process.env.PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test',
  testMatch: '{e2e,acceptance}/**/*.spec.ts',
  globalSetup: './test/support/warmUpBundler.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A shared machine can stall a test. The report lists one that passes on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    env: { PORT: port, BROWSER: 'none' },
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
