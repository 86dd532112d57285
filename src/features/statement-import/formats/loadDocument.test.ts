import { CFB } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';

import { readTestStatement } from '../../../../test/support/readTestStatement';
import {
  CARD_PAGE,
  CARD_PASSWORD,
  createPdf,
  createPickedFile,
  createWorkbook,
  SAVINGS_CSV,
  SAVINGS_TABLE,
} from '../../../../test/support/statementFiles';
import { REFUSALS } from '../data/refusals';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from '../rules/limits';
import { loadDocument } from './loadDocument';

const HTML_ROWS = SAVINGS_TABLE.map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`);

test.each([
  ['UTF-8 with a byte order mark', `\ufeff${SAVINGS_CSV}`],
  ['UTF-16', new Uint8Array(Buffer.from(`\ufeff${SAVINGS_CSV}`, 'utf16le'))],
  ['text without a final line break', SAVINGS_CSV.trimEnd()],
  [
    'CR line ends with an LF in a title',
    SAVINGS_CSV.replaceAll('\n', '\r').replace('Deposit', '"Deposit\n(Rs)"'),
  ],
  ['XLS', createWorkbook([SAVINGS_TABLE], 'biff8')],
  ['the second sheet of an XLSX', createWorkbook([[['Notes']], SAVINGS_TABLE])],
  ['HTML', `<html><body><table>${HTML_ROWS.join('')}</table></body></html>`],
])('reads %s', async (_, content) => {
  expect(await readTestStatement(content)).toMatchObject({
    dates: ['2027-01-02', '2027-01-04', '2027-01-13', '2027-01-13'],
    amounts: [8400000, -41250, -4000, -4000],
  });
});

test('reads the date and number cells of a workbook', async () => {
  const sheet = [
    ['Date', 'Details', 'Debit'],
    [new Date('2027-01-02T23:50Z'), 'TAXI', 0.1 + 0.2],
  ];
  const { rows } = await readTestStatement(createWorkbook([sheet]));
  expect(rows).toMatchObject([{ date: '2027-01-02', amount: 30 }]);
});

/** Excel stores an encrypted XLSX as these two streams of a compound file. */
function createLockedWorkbook() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptionInfo', [4, 0, 4, 0, 64, 0, 0, 0]);
  CFB.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3, 4]);
  return new Uint8Array(CFB.write(container, { type: 'buffer' }));
}

function createOversizedArchive() {
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(1) }, { level: 0 }));
  const unpackedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(MAX_UNPACKED_BYTES + 1, unpackedSizeOffset);
  return new Uint8Array(archive);
}

const createLongCsv = (rowCount) =>
  `Date,Details,Debit\n${'13/01/2027,TAXI,90\n'.repeat(rowCount)}`;

test.each([
  ['an empty file', () => '', REFUSALS.empty],
  ['a photo', () => new Uint8Array([0x89, 0x50, 0x4e, 0x47]), REFUSALS.photo],
  ['a binary file', () => new Uint8Array([7, 0, 1, 0]), REFUSALS.unsupported],
  ['a letter', () => 'Dear customer,\nthank you.', REFUSALS.noTransactions],
  ['a PDF without text', () => createPdf([[]]), REFUSALS.scanned],
  ['a locked PDF', () => createPdf([CARD_PAGE], CARD_PASSWORD), REFUSALS.passwordMissing],
  ['a locked XLSX', createLockedWorkbook, REFUSALS.lockedWorkbook],
  ['a ZIP of other files', () => zipSync({ 'a.pdf': new Uint8Array(1) }), REFUSALS.archive],
  ['a truncated PDF', async () => (await createPdf([CARD_PAGE])).slice(0, -200), REFUSALS.damaged],
  ['a truncated XLSX', () => createWorkbook([SAVINGS_TABLE]).slice(0, -200), REFUSALS.damaged],
  [
    'a truncated XLS',
    () => createWorkbook([SAVINGS_TABLE], 'biff8').slice(0, -700),
    REFUSALS.damaged,
  ],
  ['a truncated HTML table', () => `<table>${HTML_ROWS.join('').slice(0, -40)}`, REFUSALS.damaged],
  ['a truncated CSV', () => SAVINGS_CSV.slice(0, -15), REFUSALS.damaged],
  ['an archive over the unpacked limit', createOversizedArchive, REFUSALS.tooLargeUnpacked],
  ['one row over the limit', () => createLongCsv(MAX_ROW_COUNT + 1), REFUSALS.tooManyRows],
])('refuses %s', async (_, createContent, message) => {
  await expect(readTestStatement(await createContent())).rejects.toThrow(message);
});

test.each([
  ['the digits of an amount', 'TAXI,1250.00', 'TAXI,12'],
  ['a quoted amount', 'TAXI,"1,250"', 'TAXI,"1,2'],
  ['a Dr or Cr', 'TAXI,1250.00 Dr', 'TAXI,1250.00'],
])('refuses a CSV that is cut inside its last cell, at %s', async (_, cells, cutCells) => {
  const text = `Date,Details,Amount\n${`13/01/2027,${cells}\n`.repeat(3)}14/01/2027,${cutCells}`;
  await expect(readTestStatement(text)).rejects.toThrow(REFUSALS.damaged);
});

test('reads a file at the row limit', async () => {
  const { rows } = await readTestStatement(createLongCsv(MAX_ROW_COUNT));
  expect(rows).toHaveLength(MAX_ROW_COUNT);
});

test('refuses a file over the size limit without reading it', async () => {
  const file = { name: 'large.csv', byteCount: MAX_FILE_BYTES + 1, readBytes: vi.fn() };
  await expect(loadDocument(file)).rejects.toThrow(REFUSALS.tooLarge);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses a wrong password', async () => {
  const file = createPickedFile(await createPdf([CARD_PAGE], CARD_PASSWORD));
  await expect(loadDocument(file, { password: 'guess' })).rejects.toThrow(REFUSALS.passwordWrong);
});
