import Papa from 'papaparse';

import { formatDecimal, type Paise } from '../../../model/money';
import type { Transaction } from '../../../model/records/transaction';
import { calculateSpend } from '../../ledger/rules/spend';

interface LedgerCsvEntry {
  transaction: Transaction;
  accountName: string;
  categoryName: string;
  rewardValue: Paise | null;
}

const COLUMN_NAMES = [
  'Date',
  'Account',
  'Kind',
  'Merchant',
  'Category',
  'Debit',
  'Credit',
  'Foreign amount',
  'Reference',
  'Source',
  'Note',
  'Spend',
  'Estimated reward',
];

/** Excel needs the byte order mark to read the file as UTF-8. */
export const LEDGER_CSV_HEADER = `\uFEFF${COLUMN_NAMES.join(',')}\r\n`;

const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;
/** A spreadsheet would round a long reference, drop its leading zeros, or read "1/2" as a date. */
const NUMBER_OR_DATE = /^\d[\d\s.,:/e-]*$/i;

function escapeText(text: string): string {
  return FORMULA_START.test(text) || NUMBER_OR_DATE.test(text) ? `'${text}` : text;
}

function formatAmount(amount: Paise | null): string {
  return amount === null ? '' : formatDecimal(amount);
}

function listCells({ transaction, accountName, categoryName, rewardValue }: LedgerCsvEntry) {
  const { amount, direction, foreign } = transaction;
  return [
    transaction.date,
    escapeText(accountName),
    transaction.kind,
    escapeText(transaction.merchant),
    escapeText(categoryName),
    formatAmount(direction === 'debit' ? amount : null),
    formatAmount(direction === 'credit' ? amount : null),
    foreign ? `${foreign.currency} ${formatDecimal(foreign.amount)}` : '',
    escapeText(transaction.ref ?? ''),
    transaction.source,
    escapeText(transaction.note),
    formatAmount(calculateSpend(transaction)),
    formatAmount(rewardValue),
  ];
}

export function formatLedgerCsvRows(entries: readonly LedgerCsvEntry[]): string {
  // Quoting every cell keeps a semicolon or tab from starting a new cell in any locale.
  return `${Papa.unparse(entries.map(listCells), { quotes: true })}\r\n`;
}
