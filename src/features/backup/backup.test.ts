import { describe, expect, it } from 'vitest';

import { buildCardSms, DEBIT_SMS } from '../../../test/fixtures/messages';
import { createTestApp } from '../../../test/support/createTestApp';
import { createPickedFile } from '../../../test/support/statementFiles';
import { getSettings, updateSettings } from '../../db/settings';
import { getBackupStatus } from './backupStatus';
import { exportBackup } from './exportBackup';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

const listTransactions = (reader) => reader.findRecords('transactions');

async function createAppWithBackup({ isPro = false } = {}) {
  const app = await createTestApp();
  await app.database.write((writer) => updateSettings(writer, 'entitlement', { isPro }));
  await app.deliverSms(DEBIT_SMS);
  await exportBackup(app.context, { destination: 'directory' });
  const { text } = app.phone.getLastExportedFile();
  return { app, text, backup: await readBackup(createPickedFile(text)) };
}

describe('exportBackup', () => {
  it('writes a section for every table of the database', async () => {
    const { app, text } = await createAppWithBackup();

    const tables = await app.database.read((reader) =>
      reader.selectRows(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB '*_*'",
      ),
    );

    expect(Object.keys(JSON.parse(text).collections).sort()).toEqual(
      tables.map(({ name }) => name).sort(),
    );
  });

  it('never carries the Pro entitlement', async () => {
    const { text } = await createAppWithBackup({ isPro: true });

    expect(text).not.toContain('isPro');
  });

  it('does not count a cancelled save as a backup', async () => {
    const app = await createTestApp();
    app.phone.cancelNextFileSave();

    await exportBackup(app.context, { destination: 'directory' });

    expect(await app.runQuery(getBackupStatus, '2027-01-15')).toMatchObject({
      lastBackupDate: null,
    });
  });

  it.each([
    ['2027-02-14', false],
    ['2027-02-15', true],
  ])('on %s, a backup of 15 January is due again: %s', async (today, isBackupDue) => {
    const { app } = await createAppWithBackup();

    expect(await app.runQuery(getBackupStatus, today)).toMatchObject({ isBackupDue });
  });
});

describe('readBackup', () => {
  const editJson = (edit) => (text) => {
    const json = JSON.parse(text);
    edit(json);
    return JSON.stringify(json);
  };

  it.each([
    ['an empty file', () => '', 'not a backup'],
    ['another app’s JSON', () => '{"version":1,"items":[]}', 'not a backup'],
    ['a cut-off file', (text) => text.slice(0, 400), 'cut off'],
    ['a newer version', editJson((json) => (json.version += 1)), 'newer version'],
    [
      'a missing collection',
      editJson((json) => delete json.collections.bills),
      'number of its bills',
    ],
    [
      'a missing record',
      editJson((json) => json.collections.transactions.pop()),
      'number of its transactions',
    ],
    [
      'a fractional amount',
      editJson((json) => (json.collections.transactions[0].amount = 4.5)),
      'entry 1',
    ],
    [
      'a missing account',
      editJson((json) => (json.collections.accounts[0].id = 'x')),
      'account that is missing',
    ],
  ])('refuses %s', async (_name, damageText, expectedReason) => {
    const { text } = await createAppWithBackup();

    await expect(readBackup(createPickedFile(damageText(text)))).rejects.toThrow(expectedReason);
  });

  it('refuses a file over 200 MB without reading it', async () => {
    await expect(readBackup({ name: 'large.json', byteCount: 201 * 2 ** 20 })).rejects.toThrow(
      '200 MB',
    );
  });

  it('reads a backup that an editor indented and saved as UTF-16', async () => {
    const { text, backup } = await createAppWithBackup();
    const bytes = Buffer.from(`\uFEFF${JSON.stringify(JSON.parse(text), null, 2)}`, 'utf16le');

    expect(await readBackup(createPickedFile(bytes))).toEqual(backup);
  });
});

describe('restoreBackup', () => {
  const deliverLaterAlert = (app) =>
    app.deliverSms(buildCardSms({ rupees: 90, receivedAt: app.phone.device.clock.getNow() }));

  it('removes what was added after the backup', async () => {
    const { app, backup } = await createAppWithBackup();
    const expected = await app.runQuery(listTransactions);
    await deliverLaterAlert(app);

    await restoreBackup(app.context, backup);

    expect(await app.runQuery(listTransactions)).toEqual(expected);
  });

  it('changes nothing when it fails part-way', async () => {
    const { app, backup } = await createAppWithBackup();
    await deliverLaterAlert(app);

    await expect(
      restoreBackup(app.context, backup, { signal: AbortSignal.abort() }),
    ).rejects.toThrow();

    expect(await app.runQuery(listTransactions)).toHaveLength(2);
  });

  it('ignores an entitlement in the file', async () => {
    const { app, backup } = await createAppWithBackup();
    backup.collections.settings.push({ id: 'entitlement', isPro: true });

    await restoreBackup(app.context, backup);

    expect(await app.runQuery(getSettings, 'entitlement')).toMatchObject({ isPro: false });
  });

  it('keeps the entitlement of this phone', async () => {
    const { app, backup } = await createAppWithBackup({ isPro: true });

    await restoreBackup(app.context, backup);

    expect(await app.runQuery(getSettings, 'entitlement')).toMatchObject({ isPro: true });
  });
});
