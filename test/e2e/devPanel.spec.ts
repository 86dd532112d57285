import { expect, test } from '@playwright/test';

const STARTUP_TIMEOUT_MS = 90_000;

// Without the `phone` fixture, the page is the one that `npm run dev` shows a person.
test.use({ viewport: { width: 1366, height: 900 } });

test('a newcomer delivers an SMS from the panel and sees its transaction', async ({ page }) => {
  const app = page.frameLocator('#phone-frame');
  await page.goto('/');
  await app
    .getByRole('button', { name: 'Agree and allow SMS' })
    .click({ timeout: STARTUP_TIMEOUT_MS });
  for (const permission of ['SMS', 'notifications']) {
    await app
      .getByRole('dialog')
      .filter({ hasText: permission })
      .getByText('Allow', { exact: true })
      .click();
  }
  await expect(app.getByRole('button', { name: 'Read past messages' })).toBeVisible();
  await app.getByRole('button', { name: 'Not now' }).click();
  await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.getByRole('button', { name: 'Deliver SMS' }).click();

  await expect(page.getByRole('region', { name: 'Notifications' })).toContainText('₹450');
  await expect(app.getByText('1 to review')).toBeVisible();
});
