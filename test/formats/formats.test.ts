// Each directory holds what one released format wrote, with invented data. Never change its files.
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { mapValues, sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { COLLECTION_NAMES } from '../../src/db/collections';
import { readBackup } from '../../src/features/backup/readBackup';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { DEVICE_SETTINGS_IDS } from '../../src/features/backup/rules/backupFormat';
import { getSpendSummary } from '../../src/features/ledger/queries/getSpendSummary';
import { recoverWithCode } from '../../src/features/lock/appLock';
import { createTestApp } from '../support/createTestApp';
import { createPickedFile } from '../support/statementFiles';

const FORMAT_DIRECTORY = 'test/formats/1';
const readFormatFile = (name) => readFileSync(join(FORMAT_DIRECTORY, name), 'utf8');

const EXPECTED_COLLECTIONS = mapValues(
  JSON.parse(readFormatFile('backup.json')).collections,
  (records) => sortBy(records, ['id']),
);

async function listCollections(reader) {
  const collections = {};
  for (const name of COLLECTION_NAMES) {
    const records = await reader.findRecords(name);
    collections[name] = records.filter(({ id }) => !DEVICE_SETTINGS_IDS.includes(id));
  }
  return collections;
}

async function openStoredDatabase(app) {
  await app.close();
  copyFileSync(join(FORMAT_DIRECTORY, 'ledger.db'), join(app.directory, 'ledger.db'));
  await recoverWithCode(app.session, readFormatFile('recovery-code.txt'));
  await app.restart();
}

describe('format 1', () => {
  it('opens the database with every record', async () => {
    const app = await createTestApp();

    await openStoredDatabase(app);

    expect(await app.runQuery(listCollections)).toEqual(EXPECTED_COLLECTIONS);
  });

  it('sums the spend of the database from its columns', async () => {
    const app = await createTestApp();

    await openStoredDatabase(app);

    const december = { start: '2026-12-01', end: '2026-12-31' };
    expect(await app.runQuery(getSpendSummary, december)).toMatchObject({ total: 8552150 });
  });

  it('gives the database the tables and indexes of a new one', async () => {
    const listDefinitions = (reader) =>
      reader.selectRows('SELECT sql FROM sqlite_schema ORDER BY name');
    const app = await createTestApp();
    const expected = await app.runQuery(listDefinitions);

    await openStoredDatabase(app);

    expect(await app.runQuery(listDefinitions)).toEqual(expected);
  });

  it('restores the backup with every record', async () => {
    const app = await createTestApp();

    await restoreBackup(
      app.context,
      await readBackup(createPickedFile(readFormatFile('backup.json'))),
    );

    expect(await app.runQuery(listCollections)).toEqual(EXPECTED_COLLECTIONS);
  });
});
