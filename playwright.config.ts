import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const port = process.env.PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
    );
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  testDir: 'test',
  testMatch: '{e2e,acceptance}/**/*.spec.ts',
  globalSetup: './test/support/warmUpBundler.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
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
