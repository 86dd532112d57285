import { beforeEach, expect, test, vi } from 'vitest';

import { createTestApp } from '../../../test/support/createTestApp';
import { buildAccount } from '../../../test/support/records';
import {
  CARD_PAGE,
  createPdf,
  createPickedFile,
  SAVINGS_CSV,
} from '../../../test/support/statementFiles';
import { listCardsWithDues } from '../cards/queries/listCardsWithDues';
import { getAccountBalances } from '../ledger/queries/getAccountBalances';
import { commitImport } from './commitImport';
import { openStatementFile, prepareImport } from './prepareImport';
import { undoImport } from './undoImport';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

const cardPdf = await createPdf([CARD_PAGE]);
const openFile = (content, choices = {}, options = {}) =>
  openStatementFile(app.context, { file: createPickedFile(content), ...choices }, options);
const importFile = async (content) => commitImport(app.context, await openFile(content));
const listRecords = (name) => app.database.read((reader) => reader.findRecords(name));
const listImportedRecords = async () =>
  (await Promise.all(['transactions', 'notices', 'imports'].map(listRecords))).flat();

test('a card statement sets the limit of its card', async () => {
  await importFile(cardPdf);
  expect(await app.runQuery(listCardsWithDues, '2027-01-15')).toMatchObject([{ limit: 15000000 }]);
});

test('a card statement stores its dues and points', async () => {
  await importFile(cardPdf);
  expect(await listRecords('notices')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ kind: 'statement', totalDue: 311800, dueDate: '2027-02-01' }),
      expect.objectContaining({ event: 'balance', points: 960 }),
      expect.objectContaining({ event: 'expiry', points: 150, expiresOn: '2027-02-11' }),
    ]),
  );
});

test('a card statement covers its whole cycle', async () => {
  const { record } = await importFile(cardPdf);
  expect(record.period).toEqual({ start: '2026-12-13', end: '2027-01-12' });
});

test('a bank statement sets the balance of its account', async () => {
  await importFile(SAVINGS_CSV);
  expect(await app.runQuery(getAccountBalances)).toMatchObject([
    { account: { name: 'Federal 1907' }, balance: { amount: 9600750 } },
  ]);
});

test('a second import of a statement stores nothing', async () => {
  await importFile(cardPdf);
  const recordsBefore = await listImportedRecords();
  await importFile(cardPdf);
  expect(await listImportedRecords()).toEqual(recordsBefore);
});

test('a copy that a spreadsheet saved again adds no row', async () => {
  await importFile(SAVINGS_CSV);
  const { record } = await importFile(
    SAVINGS_CSV.replaceAll(',', ';').replaceAll('.00', '').toLowerCase(),
  );
  expect(record).toMatchObject({ importedCount: 0, skippedCount: 4 });
});

test('a row that the user leaves out is not stored', async () => {
  await commitImport(app.context, await openFile(SAVINGS_CSV), { 0: 'skip' });
  const transactions = await listRecords('transactions');
  expect(transactions.map(({ direction }) => direction)).toEqual(['debit', 'debit', 'debit']);
});

test('undo removes the rows, the notices and the import', async () => {
  const { record } = await importFile(cardPdf);
  await undoImport(app.context, record.id);
  expect(await listImportedRecords()).toEqual([]);
});

test('undo of a long statement reports progress, and removes refunds with their purchases', async () => {
  const rowPairs = Array.from(
    { length: 300 },
    (_, index) => `13/01/2027,CROMA,${100 + index},\n14/01/2027,CROMA,,${100 + index}\n`,
  );
  const { record } = await importFile(
    `Credit Card No : 5241XXXXXXXX7719\nDate,Details,Debit,Credit\n${rowPairs.join('')}`,
  );
  const onProgress = vi.fn();

  await undoImport(app.context, record.id, { onProgress });

  expect(onProgress).toHaveBeenCalled();
  expect(await listImportedRecords()).toEqual([]);
});

test('a failure in the last write of an import stores nothing', async () => {
  const draft = await openFile(cardPdf, { columnMappings: { other: ['invalid role'] } });
  await expect(commitImport(app.context, draft)).rejects.toThrow('invalid record');
  expect(await listImportedRecords()).toEqual([]);
});

test('reading stops when it is cancelled', async () => {
  await expect(openFile(SAVINGS_CSV, {}, { signal: AbortSignal.abort() })).rejects.toThrow(
    /abort/i,
  );
});

test('a column mapping is remembered for the next file with the same titles', async () => {
  const createCsv = (amount) => `Tarikh,Vivaran,Jama\n13/01/2027,TUITION,${amount}\n`;
  const { source, statement } = await openFile(createCsv(700));
  const columnMappings = { [statement.layout.id]: ['date', 'description', 'credit'] };
  await commitImport(
    app.context,
    await prepareImport(app.context, source, { account: buildAccount(), columnMappings }),
  );

  const nextDraft = await openFile(createCsv(800));
  expect(nextDraft.statement.rows).toMatchObject([{ direction: 'credit', amount: 80000 }]);
});

test('a file with other digits is not planned into the account that the import started from', async () => {
  const { record } = await importFile(SAVINGS_CSV);
  const { plan } = await openFile(cardPdf, { preferredAccountId: record.accountId });
  expect(plan).toBeNull();
});

test("a payment app's file is imported one paying account at a time", async () => {
  const csv =
    'Date,Details,Amount,Your Account\n13/01/2027,TAXI,-90,XX1907\n14/01/2027,BAKERY,-60,XX5520\n';
  const { statement } = await openFile(csv, { payingDigits: '5520' });
  expect(statement).toMatchObject({
    account: { digits: '5520' },
    rows: [{ description: 'BAKERY' }],
  });
});
