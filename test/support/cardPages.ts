import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens below the top one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Opens the form and fills it for "Axis 3058", with statement day 10 and its last bill paid. */
export async function fillNewCardForm(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Cards' }).click();
  await getButton(page, 'Add card').click();
  await getButton(page, 'Bank: Choose').click();
  await page.getByRole('radio', { name: 'Axis Bank' }).click();
  await getField(page, 'Last four digits').fill('3058');
  await getField(page, 'Statement day').fill('10');
  await page.getByRole('radio', { name: 'Paid' }).click();
}
