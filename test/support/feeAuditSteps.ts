import type { Page } from '@playwright/test';

import { expect } from './browserTest';
import { getButton } from './cardPages';
import { chooseFile } from './importSteps';
import { buildAccount, buildTransaction } from './records';
import type { RemotePhone } from './remotePhone';

export const MARKUP_REFERENCE = 'ST270050061000019034552';

const MARKUP_STATEMENT = `Date,Description,Debit,Credit
03-Jan-2027,FJORD STREAM OSLO,3000.00,
05-Jan-2027,1% on all DCC Transaction (Ref# ${MARKUP_REFERENCE}),30.00,
05-Jan-2027,IGST-VPS2700518830127-RATE 18.0 -27,5.40,`;

/** Opens Fee audit and, from it, imports a ₹3,000 subscription with a 1% markup. */
export async function importMarkup(
  page: Page,
  phone: RemotePhone,
  issuerId: string | null = 'hdfc',
) {
  await phone.upsertRecords('accounts', [buildAccount({ issuerId })]);
  await phone.upsertRecords('transactions', [buildTransaction({ date: '2026-10-01' })]);
  await page.getByRole('button', { name: /^Fee audit/ }).click();
  await getButton(page, 'Import a statement of HDFC 4821').click();
  await chooseFile(page, phone, 'statement.csv', MARKUP_STATEMENT);
  await page.getByRole('button', { name: /^Import 3/ }).click();
  await expect(getButton(page, 'See transactions')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getMarkupRow(page)).toBeVisible();
}

export function getMarkupRow(page: Page) {
  return page.getByRole('button', { name: /^Currency conversion markup/ });
}
