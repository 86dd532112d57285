import { expect, test } from 'vitest';

import { readTestStatement } from '../../../../test/support/readTestStatement';

const HEADER = 'Date,Details,Debit,Credit';
const VALID_ROW = '13/01/2027,BAKERY,60.00,';

test('takes the transaction date and not the value date', async () => {
  const { dates } = await readTestStatement([
    'Value Date,Txn Date,Details,Debit',
    '31/12/2026,02/01/2027,BAKERY,60',
  ]);
  expect(dates).toEqual(['2027-01-02']);
});

test('ignores points and foreign amounts beside the amount', async () => {
  const { amounts } = await readTestStatement([
    'Date,Details,Reward Points,Intl. Amount,Amount (Rs),Sign',
    '13/01/2027,FIGMA,20,12.00,1040.00,CR',
  ]);
  expect(amounts).toEqual([104000]);
});

test('tells the Dr/Cr of the amount from that of the balance', async () => {
  const { rows } = await readTestStatement([
    'Date,Details,Amount,Dr/Cr,Balance,Dr/Cr',
    '13/01/2027,REFUND,60.00,CR,40.00,DR',
  ]);
  expect(rows).toMatchObject([{ direction: 'credit', balance: -4000 }]);
});

test('reads a header that spans two rows', async () => {
  const { amounts } = await readTestStatement([
    'Date,Particulars,Amount,',
    ',,Credit,Debit',
    '13/01/2027,BAKERY,,60.00',
  ]);
  expect(amounts).toEqual([-6000]);
});

test('infers the columns of a file with no header', async () => {
  const { amounts } = await readTestStatement([
    '13/01/2027,BAKERY,,60.00,940.00',
    '14/01/2027,NISHA,500.00,,1440.00',
  ]);
  expect(amounts).toEqual([-6000, 50000]);
});

test('rejoins a description that has an unquoted comma', async () => {
  const { rows } = await readTestStatement([HEADER, VALID_ROW, '14/01/2027,ACME, INC,25.00,']);
  expect(rows[1]).toMatchObject({ description: 'ACME, INC', direction: 'debit', amount: 2500 });
});

test('joins the wrapped narration of a fixed-width file', async () => {
  const { descriptions } = await readTestStatement([
    'Date      Narration              Withdrawal     Deposit',
    '13/01/27  UPI-BAKERY-7013000          60.00',
    '          44120-BREAD',
  ]);
  expect(descriptions).toEqual(['UPI-BAKERY-701300044120-BREAD']);
});

test('separates a date that is one space from its narration', async () => {
  const { rows } = await readTestStatement([
    'DATE       PARTICULARS     WITHDRAWALS    DEPOSITS',
    '13-01-2027 NISHA                          1,500.00',
  ]);
  expect(rows).toMatchObject([{ description: 'NISHA', direction: 'credit', amount: 150000 }]);
});

test('skips balances and totals, but not a shop that is named like one', async () => {
  const statement = await readTestStatement([
    HEADER,
    '13/01/2027,Opening Balance,,900.00',
    '13/01/2027,TOTAL ENERGIES,60.00,',
    ',Total,60.00,',
  ]);
  expect(statement).toMatchObject({ descriptions: ['TOTAL ENERGIES'], failedRows: [] });
});

test('skips a payment whose status is failed', async () => {
  const { amounts } = await readTestStatement([
    `${HEADER},Status`,
    `${VALID_ROW},FAILED`,
    `${VALID_ROW},SUCCESS`,
  ]);
  expect(amounts).toEqual([-6000]);
});

test.each([
  ['30/02/2027,TAXI,10,', '“30/02/2027” is not a date'],
  ['soon,TAXI,10,', '“soon” is not a date'],
  [',TAXI,10,', 'It has no date'],
  ['14/01/2027,TAXI,,', 'It has no amount'],
  ['14/01/2027,TAXI,ten,', '“ten” is not an amount in rupees and paise'],
  ['14/01/2027,,ten,', '“ten” is not an amount in rupees and paise'],
  ['14/01/2027,TAXI,1.078,', 'The point in “1.078” could mark thousands or paise'],
  ['14/01/2027,TAXI,10,20', 'It has both a debit and a credit'],
  ['14/01/2027,FLAT,10000000.01,', 'It is over the limit of ₹1 crore'],
  [
    '14/01/2027,TAXI,1,200.00,',
    'It has too many cells. Put quotes around amounts that have commas',
  ],
])('reports the line of the malformed row %s', async (row, reason) => {
  const { failedRows } = await readTestStatement([HEADER, '', VALID_ROW, row, VALID_ROW]);
  expect(failedRows).toEqual([{ line: 4, page: 1, reason }]);
});

test('keeps the rows after a stray quote', async () => {
  const { amounts } = await readTestStatement([
    HEADER,
    '13/01/2027,"12 INCH PIZZA,300.00,',
    VALID_ROW,
  ]);
  expect(amounts).toEqual([-30000, -6000]);
});

test('gives a date that stands alone to the rows below it', async () => {
  const { dates } = await readTestStatement([
    HEADER,
    '13/01/2027,,,',
    ',TOTAL ENERGIES,60.00,',
    ',TAXI,90.00,',
  ]);
  expect(dates).toEqual(['2027-01-13', '2027-01-13']);
});

test('does not take a number in a wrapped narration for the account', async () => {
  const { account } = await readTestStatement([HEADER, VALID_ROW, ',TO XXXXXX5512,,']);
  expect(account.digits).toBeNull();
});

test('keeps words that a no-break space separates in one fixed-width cell', async () => {
  const { amounts } = await readTestStatement([
    'Date      Narration    Withdrawal\u00a0Amt.    Deposit\u00a0Amt.',
    '13/01/27  NISHA                                   5.00',
  ]);
  expect(amounts).toEqual([500]);
});
