import { Mutex } from 'async-mutex';
import { omit } from 'es-toolkit';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createSqlConnection } from '../../src/device/phone/sqlConnection';
import type { Sqlite } from '../../src/device/sqlite';
import type { StateStore } from '../fakes/stateStore';

interface FileEntry {
  databaseName: string;
  hexKey: string;
}

/**
 * In a browser, expo-sqlite cannot encrypt, list or rename its files. An index of file names
 * provides the last two, and rejects a wrong key as SQLCipher does.
 */
export function createBrowserSqlite(store: StateStore) {
  const index = store.createState('files', { entries: {} as Record<string, FileEntry> });
  // expo-sqlite's worker fails when two calls initialise it at once.
  const openMutex = new Mutex();

  const sqlite: Sqlite = {
    async openFile(fileName, hexKey) {
      const { entries } = index.get();
      const entry = entries[fileName] ?? { databaseName: crypto.randomUUID(), hexKey };
      if (entry.hexKey !== hexKey) throw new Error('file is not a database');
      index.update({ entries: { ...entries, [fileName]: entry } });
      const database = await openMutex.runExclusive(() =>
        openDatabaseAsync(entry.databaseName, { useNewConnection: true }),
      );
      // expo-sqlite has a pool of six files in a browser, which temporary files would exhaust.
      await database.execAsync('PRAGMA temp_store = MEMORY');
      return createSqlConnection(database);
    },
    hasFile: async (fileName) => fileName in index.get().entries,
    async renameFile(fileName, newFileName) {
      const entry = index.get().entries[fileName];
      if (!entry) return;
      await sqlite.deleteFile(newFileName);
      index.update({ entries: { ...omit(index.get().entries, [fileName]), [newFileName]: entry } });
    },
    async deleteFile(fileName) {
      const entry = index.get().entries[fileName];
      if (!entry) return;
      await deleteDatabaseAsync(entry.databaseName);
      index.update({ entries: omit(index.get().entries, [fileName]) });
    },
  };
  return { sqlite, listDatabaseFiles: () => Object.keys(index.get().entries) };
}
