import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createNodeSqlite } from '../../test/fakes/nodeSqlite';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import { openDatabase } from './database';

const KEY = 'ab'.repeat(32);

async function openTestDatabase(directory = createTemporaryDirectory()) {
  const connection = await createNodeSqlite(directory).openFile('ledger.db', KEY);
  const database = await openDatabase(connection);
  onTestFinished(() => database.close());
  return { database, connection, directory };
}

const DARK_THEME = { id: 'appearance', theme: 'dark' };
const LIGHT_THEME = { id: 'appearance', theme: 'light' };
const saveSettings = (database, record) =>
  database.write((writer) => writer.upsertRecords('settings', [record]));
const listSettings = (database) => database.read((reader) => reader.findRecords('settings'));

describe('write', () => {
  it('persists records across a reopen', async () => {
    const { database, directory } = await openTestDatabase();
    await saveSettings(database, DARK_THEME);
    await database.close();

    const reopened = await openTestDatabase(directory);

    expect(await listSettings(reopened.database)).toEqual([DARK_THEME]);
  });

  it('rolls back every write of an action that throws', async () => {
    const { database } = await openTestDatabase();
    await saveSettings(database, DARK_THEME);

    const failedWrite = database.write(async (writer) => {
      await writer.upsertRecords('settings', [LIGHT_THEME]);
      await writer.findRecords('settings');
      throw new Error('injected failure');
    });

    await expect(failedWrite).rejects.toThrow('injected failure');
    expect(await listSettings(database)).toEqual([DARK_THEME]);
  });

  it('commits a write that was queued behind a failed one', async () => {
    const { database } = await openTestDatabase();

    await Promise.allSettled([
      database.write(async (writer) => {
        await writer.upsertRecords('settings', [LIGHT_THEME]);
        throw new Error('injected failure');
      }),
      saveSettings(database, DARK_THEME),
    ]);

    expect(await listSettings(database)).toEqual([DARK_THEME]);
  });

  it('rejects a record with an undeclared field', async () => {
    const { database } = await openTestDatabase();

    await expect(saveSettings(database, { ...DARK_THEME, body: 'text' })).rejects.toThrow(
      'body must be removed',
    );
  });

  it('rejects an insert whose id exists', async () => {
    const { database } = await openTestDatabase();
    await saveSettings(database, DARK_THEME);

    const insert = database.write((writer) => writer.insertRecords('settings', [LIGHT_THEME]));

    await expect(insert).rejects.toThrow('status 409');
  });

  it('returns the new record after its id was removed and inserted again', async () => {
    const { database } = await openTestDatabase();
    await saveSettings(database, DARK_THEME);

    const record = await database.write(async (writer) => {
      await writer.removeRecords('settings', ['appearance']);
      await writer.insertRecords('settings', [LIGHT_THEME]);
      return writer.getById('settings', 'appearance');
    });

    expect(record).toEqual(LIGHT_THEME);
  });

  it('reports a full disk and changes nothing', async () => {
    const { database, connection } = await openTestDatabase();
    await connection.all('PRAGMA max_page_count = 1');
    const category = { id: 'long', name: 'x'.repeat(100_000), icon: 'tag' };

    await expect(
      saveSettings(database, { id: 'ledger', customCategories: [category] }),
    ).rejects.toThrow('out of storage');
    expect(await listSettings(database)).toEqual([]);
  });
});

describe('subscribeToCommits', () => {
  it('signals once for a commit with several writes', async () => {
    const { database } = await openTestDatabase();
    const listener = vi.fn();
    database.subscribeToCommits(listener);

    await database.write(async (writer) => {
      await writer.upsertRecords('settings', [LIGHT_THEME]);
      await writer.upsertRecords('settings', [DARK_THEME]);
    });

    expect(listener.mock.calls).toEqual([[new Set(['settings'])]]);
  });

  it('does not signal for an action that wrote nothing', async () => {
    const { database } = await openTestDatabase();
    const listener = vi.fn();
    database.subscribeToCommits(listener);

    await database.write((writer) => writer.upsertRecords('settings', []));

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the database file', () => {
  it('holds no plain text', async () => {
    const { database, directory } = await openTestDatabase();
    await saveSettings(database, DARK_THEME);

    const contents = readdirSync(directory).map((name) =>
      readFileSync(join(directory, name), 'latin1'),
    );

    expect(contents.join()).not.toMatch(/SQLite format|appearance|transactions/);
  });

  it('does not open with another key', async () => {
    const { database, directory } = await openTestDatabase();
    await database.close();

    const open = createNodeSqlite(directory).openFile('ledger.db', 'cd'.repeat(32));

    await expect(open).rejects.toThrow('file is not a database');
  });

  it('is refused when a later release wrote it', async () => {
    const { database, connection, directory } = await openTestDatabase();
    await connection.run('PRAGMA user_version = 99');
    await database.close();

    await expect(openTestDatabase(directory)).rejects.toThrow('newer version');
  });
});
