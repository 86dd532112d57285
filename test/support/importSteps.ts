import type { Page } from '@playwright/test';

import type { RemotePhone } from './remotePhone';

export async function openImportScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page
    .getByRole('button', { name: /^Import/ })
    .last()
    .click();
}

export async function chooseFile(
  page: Page,
  phone: RemotePhone,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  await phone.queuePickedFile(name, content);
  await page.getByRole('button', { name: 'Choose a file' }).click();
}

/** The line of the result or of a card's summary that has `label`. */
export function getValueRow(page: Page, label: string) {
  return page.getByText(label, { exact: true }).last().locator('..');
}
