import { sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { generateSampleInbox } from '../../../test/sample-inbox/generateSampleInbox';
import { createTestApp } from '../../../test/support/createTestApp';
import { buildTransaction } from '../../../test/support/records';
import { getSpendSummary } from '../ledger/queries/getSpendSummary';
import { scanHistory } from '../sms/inbox/scanHistory';
import { exportLedger } from './exportLedger';
import { listExportPresets } from './rules/exportPresets';

const RANGE = { start: '2026-04-01', end: '2026-12-31' };

async function exportRows(app) {
  await exportLedger(app.context, { range: RANGE, destination: 'directory' });
  return Papa.parse(app.phone.getLastExportedFile().text, { header: true, skipEmptyLines: true })
    .data;
}

async function exportTransactions(...overrides) {
  const app = await createTestApp();
  const transactions = overrides.map((fields, index) =>
    buildTransaction({ id: `t${index}`, date: RANGE.start, ...fields }),
  );
  await app.database.write((writer) => writer.insertRecords('transactions', transactions));
  return exportRows(app);
}

it('has a Spend column that adds up to the app’s total', async () => {
  const app = await createTestApp();
  app.phone.addInboxMessages(
    generateSampleInbox(app.phone.device.clock.getNow(), { monthCount: 10 }).messages,
  );
  await scanHistory(app.context, { monthCount: 12 });

  const rows = await exportRows(app);

  const { total } = await app.runQuery(getSpendSummary, RANGE);
  expect(sumBy(rows, (row) => Math.round(Number(row.Spend) * 100))).toBe(total);
});

it('includes both ends of the range and nothing outside it', async () => {
  const dates = ['2026-03-31', '2026-04-01', '2026-12-31', '2027-01-01'];

  const rows = await exportTransactions(...dates.map((date) => ({ date })));

  expect(rows.map((row) => row.Date)).toEqual(['2026-04-01', '2026-12-31']);
});

it('leaves out a discarded transaction', async () => {
  expect(await exportTransactions({ status: 'discarded' }, { status: 'pending' })).toHaveLength(1);
});

it.each(['=1+1', '+91 shop', '-2', '@SUM(A1)', ' =1+1', '000123456789', '1/2'])(
  'marks the note %j as text',
  async (note) => {
    expect(await exportTransactions({ note })).toMatchObject([{ Note: `'${note}` }]);
  },
);

it('keeps quotes, separators and line breaks inside one cell', async () => {
  const note = 'Chai, "special";\nfor two';

  expect(await exportTransactions({ note })).toMatchObject([{ Note: note }]);
});

it.each([
  ['2027-03-31', 'FY 2026–27', '2026-04-01'],
  ['2027-04-01', 'FY 2027–28', '2027-04-01'],
])('on %s offers %s first', (today, label, start) => {
  expect(listExportPresets(today)[0]).toMatchObject({ label, range: { start } });
});
