import { chromium, type FullConfig } from '@playwright/test';

import { waitForDevPhone } from './remotePhone';

const COLD_BUILD_TIMEOUT_MS = 15 * 60_000;

/** Has Metro build the app and the SQLite worker, so that no test's timeout includes a build. */
export default async function warmUpBundler({ projects }: FullConfig) {
  const { baseURL, launchOptions, viewport } = projects[0]!.use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL, viewport });
    const failure = new Promise((_resolve, reject) => {
      page.on('pageerror', reject);
      page.on('response', async (response) => {
        if (response.status() >= 400) reject(new Error(`build failed: ${await response.text()}`));
      });
    });
    const loadApp = async () => {
      await page.addInitScript(() => (window.isBrowserTest = true));
      await page.goto('/', { timeout: COLD_BUILD_TIMEOUT_MS });
      await waitForDevPhone(page);
      await page.evaluate(() => window.devPhone!.listRecords('settings'));
    };
    await Promise.race([loadApp(), failure]);
  } finally {
    await browser.close();
  }
}
