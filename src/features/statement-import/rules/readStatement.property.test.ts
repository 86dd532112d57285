import { format, parseISO } from 'date-fns';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { readTestStatement } from '../../../../test/support/readTestStatement';
import { SAVINGS_CSV } from '../../../../test/support/statementFiles';
import { addDays } from '../../../model/dates';
import { formatDecimal, formatRupees, MAX_AMOUNT } from '../../../model/money';
import { UserError } from '../../../model/userError';

const paymentsArbitrary = fc.array(
  fc.record({
    amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
    isDebit: fc.boolean(),
    description: fc.constantFrom(
      'TOTAL MALL',
      'ACME, INC',
      'DR RAO; CLINIC',
      '7 ELEVEN',
      'THE "MAY 9" CAFE',
    ),
  }),
  { minLength: 2, maxLength: 15 },
);

const AMOUNT_NOTATIONS = [
  {
    titles: ['Withdrawal', 'Deposit'],
    write: (text, isDebit) => (isDebit ? [text, ''] : ['', text]),
  },
  { titles: ['Credit', 'Debit'], write: (text, isDebit) => (isDebit ? ['0', text] : [text, '0']) },
  { titles: ['Amount'], write: (text, isDebit) => [isDebit ? `-${text}` : text] },
  { titles: ['Amount'], write: (text, isDebit) => [`${text} ${isDebit ? 'Dr' : 'Cr'}`] },
  { titles: ['Type', 'AMT'], write: (text, isDebit) => [isDebit ? 'debit' : 'credit', text] },
];

const styleArbitrary = fc.record({
  notation: fc.constantFrom(...AMOUNT_NOTATIONS),
  formatAmount: fc.constantFrom(formatDecimal, formatRupees),
  datePattern: fc.constantFrom('dd/MM/yy', 'M/d/yyyy', 'yyyy-MM-dd', 'd MMM yyyy', 'MMMM d, yyyy'),
  delimiter: fc.constantFrom(',', ';', '\t', '~', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  isNewestFirst: fc.boolean(),
});

const getDate = (index) => addDays('2026-12-25', index);

function writeStatement(
  payments,
  { notation, formatAmount, datePattern, isNewestFirst, ...dialect },
) {
  let balance = 500000;
  const rows = payments.map(({ amount, isDebit, description }, index) => {
    balance += isDebit ? -amount : amount;
    const date = format(parseISO(getDate(index)), datePattern);
    return [
      date,
      description,
      ...notation.write(formatAmount(amount), isDebit),
      formatAmount(balance),
    ];
  });
  const header = ['Date', 'Narration', ...notation.titles, 'Balance'];
  return Papa.unparse(
    [['Opening Balance', '5000.00'], header, ...(isNewestFirst ? rows.reverse() : rows)],
    dialect,
  );
}

test('reads the same rows however a file is written', async () => {
  await fc.assert(
    fc.asyncProperty(paymentsArbitrary, styleArbitrary, async (payments, style) => {
      expect(await readTestStatement(writeStatement(payments, style))).toMatchObject({
        dates: payments.map((_, index) => getDate(index)),
        amounts: payments.map(({ amount, isDebit }) => (isDebit ? -amount : amount)),
        descriptions: payments.map(({ description }) => description),
        balanceCheck: { status: 'matched' },
        failedRows: [],
      });
    }),
    { numRuns: 300 },
  );
});

test('a corrupted file is either read or refused with a UserError', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(SAVINGS_CSV.length),
      fc.nat(40),
      fc.string(),
      async (index, length, noise) => {
        const text = SAVINGS_CSV.slice(0, index) + noise + SAVINGS_CSV.slice(index + length);
        const result = await readTestStatement(text).catch((error) => error);
        expect(result instanceof UserError || Array.isArray(result.rows)).toBe(true);
      },
    ),
  );
});
