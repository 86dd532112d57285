import { expect, test } from 'vitest';

import { readTestStatement } from '../../../../test/support/readTestStatement';
import { createCardRow, createPdf, HALF_WRAP, WRAP } from '../../../../test/support/statementFiles';

const HEADER = createCardRow('Date', 'Details', 'Amount');
const readPage = async (...lines) => readTestStatement(await createPdf([lines]));

test.each([
  [
    'an unknown title beside the credit column',
    ['Date,Details,Payments,Receipts', '13/01/2027,TAXI,90,', '14/01/2027,NISHA,,500'],
  ],
  [
    'a column of C and T beside the direction',
    ['Date,Details,Part,Type,Amount', '13/01/2027,TAXI,D,T,90', '14/01/2027,NISHA,C,C,500'],
  ],
  [
    'a foreign amount before the local one',
    ['Date,Details,Amount,Local Amount', '13/01/2027,TAXI,1,90', '14/01/2027,NISHA,6,500 Cr'],
  ],
  [
    'titles that extra tabs align',
    ['Date\t\tDetails\t\tDebit\tCredit', '13/01/2027\tTAXI\t90\t0', '14/01/2027\tNISHA\t0\t500'],
  ],
  [
    'a dated balance between the rows',
    [
      'Date,Details,Amount,Balance',
      '13/01/2027,TAXI,-90,10',
      '13/01/2027,Balance as on 13 Jan,,10',
      '14/01/2027,NISHA,500,510',
    ],
  ],
  [
    'merged cells that start before their titles',
    [
      '<table><tr><td>Date</td><td colspan="2">Details</td><td colspan="2">Debit</td><td>Credit</td></tr>',
      '<tr><td>13/01/2027</td><td>TAXI</td><td colspan="2">90</td><td colspan="2"></td></tr>',
      '<tr><td>14/01/2027</td><td>NISHA</td><td colspan="2"></td><td colspan="2">500</td></tr></table>',
    ],
  ],
])('reads %s', async (_, lines) => {
  expect(await readTestStatement(lines)).toMatchObject({ amounts: [-9000, 50000], failedRows: [] });
});

test.each(['"13,01,2027"', 'Wed Jan 13 09:41:00 IST 2027'])('reads the date %s', async (date) => {
  const { dates } = await readTestStatement(['Date,Details,Debit', `${date},TAXI,90`]);
  expect(dates).toEqual(['2027-01-13']);
});

test('takes the year from the month in the title', async () => {
  const { dates } = await readTestStatement([
    'Statement for January 2027',
    'Date,Details,Debit',
    '28 Dec,TAXI,90',
  ]);
  expect(dates).toEqual(['2026-12-28']);
});

test('reads dates that are printed under their descriptions', async () => {
  const { rows } = await readPage(
    createCardRow('BAKERY', '', '60.00'),
    WRAP,
    createCardRow('13 Jan 2027 | UPI', '', ''),
    8,
    createCardRow('CROMA', '', '+900.00'),
    WRAP,
    createCardRow('14 Jan 2027', '', ''),
  );
  expect(rows).toMatchObject([
    { date: '2027-01-13', description: 'BAKERY', direction: 'debit' },
    { date: '2027-01-14', description: 'CROMA', direction: 'credit' },
  ]);
});

test('reads a month and year that are printed under their day', async () => {
  const { dates } = await readPage(
    createCardRow('03', 'BAKERY', '60.00'),
    WRAP,
    createCardRow('Jan 27', '', ''),
  );
  expect(dates).toEqual(['2027-01-03']);
});

test('joins a date that wraps inside its year', async () => {
  const { dates } = await readPage(
    HEADER,
    createCardRow('13/Jan/20', 'BAKERY', '60.00'),
    WRAP,
    createCardRow('27', '', ''),
  );
  expect(dates).toEqual(['2027-01-13']);
});

test('joins an amount that wraps after its currency', async () => {
  const { amounts } = await readPage(
    HEADER,
    createCardRow('13/01/2027', 'CROMA', 'INR'),
    createCardRow('', '', '24000.00'),
  );
  expect(amounts).toEqual([-2400000]);
});

test("leaves the payer's note out of the description", async () => {
  const { descriptions } = await readPage(
    HEADER,
    createCardRow('13/01/2027', 'NISHA', '60.00'),
    WRAP,
    createCardRow('', 'Note: refund for tea', ''),
  );
  expect(descriptions).toEqual(['NISHA']);
});

test('does not report a dated page footer as a failed row', async () => {
  const { failedRows } = await readPage(
    HEADER,
    createCardRow('13/01/2027', 'BAKERY', '60.00'),
    createCardRow('15/01/2027', 'Call us', 'Page 1 of 1'),
  );
  expect(failedRows).toEqual([]);
});

test('points out the only row that has no date', async () => {
  const datedRows = Array.from({ length: 4 }, () => createCardRow('13/01/2027', 'BAKERY', '60.00'));
  const { suspectedTotal } = await readPage(
    HEADER,
    ...datedRows,
    createCardRow('', 'This card', '240.00'),
  );
  expect(suspectedTotal).toBe('This card');
});

test('joins numbered description columns', async () => {
  const { descriptions } = await readTestStatement([
    'Date,Description 1,Description 2,Debit',
    '13/01/2027,TRANSFER,NISHA,90',
  ]);
  expect(descriptions).toEqual(['TRANSFER NISHA']);
});

test('ignores a dated remark that leaves the balance unchanged', async () => {
  const { failedRows } = await readTestStatement([
    'Date,Details,Debit,Balance',
    '13/01/2027,TAXI,90,910',
    '14/01/2027,RATE CHANGED,,910',
  ]);
  expect(failedRows).toEqual([]);
});

test('reads a balance that wraps around the line of its amount', async () => {
  const { rows } = await readPage(
    [...createCardRow('Date', 'Details', 'Balance'), ['Debit', -450]],
    createCardRow('', '', '940.00'),
    HALF_WRAP,
    [...createCardRow('13/01/2027', 'BAKERY', ''), ['60.00', -450]],
    HALF_WRAP,
    createCardRow('', '', 'Dr'),
  );
  expect(rows).toMatchObject([{ amount: 6000, balance: -94000 }]);
});
