import type { Page } from '@playwright/test';

/** A UPI payment from a bank account, on the default date of a test. */
export function buildPaymentSms({ payee, rupees }) {
  return {
    sender: 'VM-HDFCBK-S',
    body: `Rs.${rupees}.00 debited from HDFC Bank A/c XX8120 on 15-01-27 to ${payee}. UPI Ref ${701500000000 + rupees}.`,
  };
}

export async function openBillsTab(page: Page) {
  await page.getByRole('tab', { name: 'Bills' }).click();
}

/** `fields` maps the label of each text field to its text. */
export async function addBillByForm(page: Page, fields: Record<string, string>) {
  await page.getByRole('button', { name: 'Add a bill' }).click();
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await page.getByRole('button', { name: 'Save bill' }).click();
}
