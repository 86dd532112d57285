import type { Page } from '@playwright/test';

import { buildAccount, buildTransaction } from './records';
import type { RemotePhone } from './remotePhone';

const ACCOUNTS = [
  { id: 'card', name: 'Travel card', type: 'card' },
  { id: 'bank', name: 'Salary account', type: 'bank', digits: ['7730'] },
  { id: 'cash', name: 'Purse', type: 'cash', issuerId: null, digits: [] },
];

const TRANSACTIONS = [
  { date: '2026-12-10', amount: 2_500_00, merchant: 'Corner Cafe' },
  { date: '2026-12-28', amount: 9_000_00, merchant: 'Corner Cafe' },
  { date: '2027-01-03', amount: 3_000_00, merchant: 'Udupi Corner' },
  {
    date: '2027-01-09',
    amount: 1_000_00,
    merchant: 'Green Basket',
    category: 'grocery',
    accountId: 'bank',
    reportedBalance: 52_300_00,
    status: 'pending',
  },
];

/** Stores transactions, on the travel card unless they name another account. */
export function storeTransactions(phone: RemotePhone, transactions: object[]) {
  return phone.upsertRecords(
    'transactions',
    transactions.map((fields) => buildTransaction({ accountId: 'card', ...fields })),
  );
}

/** Stores three accounts, and two purchases each in December and January. */
export async function storeSmallLedger(phone: RemotePhone) {
  await phone.upsertRecords('accounts', ACCOUNTS.map(buildAccount));
  await storeTransactions(phone, TRANSACTIONS);
}

/** Presses each button in turn. A string must equal the whole accessible name. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

/** Opens the select field or filter called `label` and chooses an option. */
export async function chooseOption(page: Page, label: string, optionName: string) {
  await pressButtons(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** The rows that show an amount, on the topmost screen. */
export function getAmountRows(page: Page) {
  return page.getByRole('button', { name: /₹/ });
}
