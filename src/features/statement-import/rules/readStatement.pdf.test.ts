import { expect, test } from 'vitest';

import { readTestStatement } from '../../../../test/support/readTestStatement';
import {
  CARD_PAGE,
  CARD_SUMMARY_LINES,
  createCardRow,
  createPdf,
  HALF_WRAP,
  WRAP,
} from '../../../../test/support/statementFiles';

const readPdf = async (...pages) => readTestStatement(await createPdf(pages));
const readCardRows = (...lines) => readPdf([...CARD_SUMMARY_LINES, ...lines]);
const createSavingsRow = (...texts) =>
  texts.map((text, index) => [text, [30, 110, -380, -470, -560][index]]);

test('reads the summary of a card, with points apart from rupees', async () => {
  const { summary } = await readPdf(CARD_PAGE);
  expect(summary).toMatchObject({
    statementDate: '2027-01-12',
    dueDate: '2027-02-01',
    totalDue: 311800,
    limit: 15000000,
    points: 960,
    expiringPoints: [{ points: 150, expiresOn: '2027-02-11' }],
  });
});

test('detects the card', async () => {
  const { account } = await readPdf(CARD_PAGE);
  expect(account).toEqual({ issuerId: 'rbl', type: 'card', digits: '7719' });
});

test('joins a description that wraps above and below its date', async () => {
  const { descriptions } = await readCardRows(
    createCardRow('18/12/2026', 'BAKERY', '60.00'),
    createCardRow('', 'LATE PAYMENT', ''),
    HALF_WRAP,
    createCardRow('19/12/2026', '', '500.00'),
    HALF_WRAP,
    createCardRow('', 'FEE', ''),
  );
  expect(descriptions).toEqual(['BAKERY', 'LATE PAYMENT FEE']);
});

test('gives a tax row with no date the date above it', async () => {
  const { dates } = await readCardRows(
    createCardRow('18 Dec 26', 'ANNUAL FEE', '500.00 D'),
    createCardRow('', 'IGST', '90.00 D'),
  );
  expect(dates).toEqual(['2026-12-18', '2026-12-18']);
});

test.each(['', 'Card Number XXXX-XXXXXX-41007'])(
  'reads a CR on the next line beside "%s"',
  async (heading) => {
    const { amounts } = await readCardRows(
      createCardRow('December 18', 'DECATHLON', '60.00'),
      WRAP,
      createCardRow(heading, '', 'CR'),
    );
    expect(amounts).toEqual([6000]);
  },
);

test('ignores a side panel that shares the baseline of a row', async () => {
  const { rows } = await readPdf([
    [
      ['Date', 200],
      ['Details', 280],
      ['Amount', -560],
    ],
    [
      ['Travel 41', 30],
      ['18/12/2026', 200],
      ['BAKERY', 280],
      ['60.00 Dr', -560],
    ],
  ]);
  expect(rows).toMatchObject([{ description: 'BAKERY', amount: 6000 }]);
});

test.each([
  ['Illustration of interest', '20/12/2026'],
  ['How interest works', '10/04/2019'],
])('ignores the worked example under "%s"', async (heading, date) => {
  const { rows } = await readPdf(CARD_PAGE, [
    [[heading, 30]],
    createCardRow(date, 'Purchase', '5,000.00'),
  ]);
  expect(rows).toHaveLength(4);
});

test('ignores a table of loans', async () => {
  const { rows } = await readPdf([
    ...CARD_PAGE,
    20,
    createSavingsRow('Date', 'Merchant', 'Tenure', '', 'Amount'),
    createSavingsRow('20/12/2026', 'CROMA', '6', '', '30,000.00'),
  ]);
  expect(rows).toHaveLength(4);
});

test('reads wrapped dates, and a page that does not repeat the header', async () => {
  const { rows } = await readPdf(
    [
      createSavingsRow('Txn Date', 'Narration', 'Debit', 'Credit', 'Balance'),
      createSavingsRow('13 Jan', 'NEFT FROM BRIGHTLEAF', '', '900.00', '1,900.00'),
      WRAP,
      createSavingsRow('2027', 'LABS'),
    ],
    [createSavingsRow('14 Jan', 'BAKERY', '60.00', '', '1,840.00'), WRAP, createSavingsRow('2027')],
  );
  expect(rows).toMatchObject([
    { date: '2027-01-13', direction: 'credit', description: 'NEFT FROM BRIGHTLEAF LABS' },
    { date: '2027-01-14', direction: 'debit', description: 'BAKERY' },
  ]);
});

test('assigns a right-aligned amount to the left-aligned title of its column', async () => {
  const { amounts } = await readPdf([
    [
      ['Date', 30],
      ['Narration', 110],
      ['Debit', 295],
      ['Credit', 385],
    ],
    createSavingsRow('13/01/2027', 'BAKERY', '60.00'),
  ]);
  expect(amounts).toEqual([-6000]);
});

test('gives a date to the rows below it, where amounts are on the last line of a row', async () => {
  const { dates } = await readPdf([
    createSavingsRow('Date', 'Narration', 'Debit', 'Credit', 'Balance'),
    createSavingsRow('13Jan2027', 'TRANSFER'),
    WRAP,
    createSavingsRow('', 'NISHA', '60.00', '', '940.00'),
    WRAP,
    createSavingsRow('', 'TRANSFER'),
    WRAP,
    createSavingsRow('', 'RAVI', '40.00', '', '900.00'),
    WRAP,
    createSavingsRow('14Jan2027', 'TRANSFER'),
    WRAP,
    createSavingsRow('', 'NISHA', '10.00', '', '890.00'),
  ]);
  expect(dates).toEqual(['2027-01-13', '2027-01-13', '2027-01-14']);
});

test('joins an amount that wraps in a narrow cell', async () => {
  const { amounts } = await readCardRows(
    createCardRow('18/12/2026', 'CROMA', '16,974.3'),
    WRAP,
    createCardRow('', '', '9'),
  );
  expect(amounts).toEqual([-1697439]);
});

test("separates the reference and the paying account from a payment app's payee", async () => {
  const { rows } = await readPdf([
    createCardRow('Date', 'Transaction Details', 'Amount'),
    createCardRow('Jan 13, 2027', 'Paid to Nisha', '60.00'),
    WRAP,
    createCardRow('', 'UTR No. 701355208841', ''),
    WRAP,
    createCardRow('', 'Paid by XXXX1907', ''),
  ]);
  expect(rows).toMatchObject([
    { description: 'Paid to Nisha', ref: '701355208841', accountDigits: '1907' },
  ]);
});

test('leaves an EMI offer out of the description', async () => {
  const { descriptions } = await readCardRows([
    ...createCardRow('18/12/2026', 'CROMA', '9,000.00'),
    ['EMI', 84],
  ]);
  expect(descriptions).toEqual(['CROMA']);
});

test('reads a date and its title that wrap around the line of the amount', async () => {
  const { rows } = await readPdf([
    [['Date of', 30]],
    HALF_WRAP,
    createSavingsRow('', 'Narration', 'Amount', 'Type'),
    HALF_WRAP,
    [['Transaction', 30]],
    [['13 January', 30]],
    HALF_WRAP,
    createSavingsRow('', 'NISHA', '60.00', 'CR'),
    HALF_WRAP,
    [['2027', 30]],
  ]);
  expect(rows).toMatchObject([{ date: '2027-01-13', direction: 'credit' }]);
});
