import { test as baseTest, type Page } from '@playwright/test';

import { waitForDevPhone } from './remotePhone';

const PAGE_EVENTS = [
  'console',
  'dialog',
  'download',
  'filechooser',
  'pageerror',
  'request',
  'response',
];

/**
 * Loading the bundle takes longer than most tests, so a worker keeps its page between tests and
 * only the phone in it is replaced. Playwright starts a new worker after a failure.
 */
export const testWithSharedPage = baseTest.extend<object, { pagesByOptions: Map<string, Page> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  pagesByOptions: [async ({}, provide) => provide(new Map()), { scope: 'worker' }],

  async context(
    { browser, pagesByOptions, deviceScaleFactor, hasTouch, isMobile, locale, timezoneId },
    provide,
  ) {
    // These options cannot change once a context exists.
    const options = { deviceScaleFactor, hasTouch, isMobile, locale, timezoneId };
    const key = JSON.stringify(options);
    let page = pagesByOptions.get(key);
    if (!page) {
      page = await (await browser.newContext(options)).newPage();
      await page.addInitScript(() => (window.isBrowserTest = true));
      pagesByOptions.set(key, page);
    }
    await provide(page.context());
  },

  async page({ context, colorScheme, viewport }, provide) {
    const page = context.pages()[0]!;
    if (viewport) await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, reducedMotion: null });
    await page.mouse.move(0, 0);
    if (page.url() !== 'about:blank') {
      await waitForDevPhone(page);
      await page.evaluate(() => window.replaceDevPhone!());
    }
    await provide(page);
    for (const event of PAGE_EVENTS) page.removeAllListeners(event);
  },
});
