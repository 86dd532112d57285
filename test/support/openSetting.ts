import type { Page } from '@playwright/test';

/** From Home, opens Settings and presses the row whose name contains `rowName`. */
export async function openSetting(page: Page, rowName: string) {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: rowName }).click();
}
