import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from '../sqlite';
import { deleteIfExists } from './phoneFiles';
import { createSqlConnection } from './sqlConnection';

/** A database in WAL mode is up to three files. */
const FILE_SUFFIXES = ['', '-wal', '-shm'];

function getFile(fileName: string): File {
  return new File(`file://${String(defaultDatabaseDirectory)}`, fileName);
}

export const phoneSqlite: Sqlite = {
  async openFile(fileName, hexKey) {
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    try {
      await database.execAsync(`PRAGMA key = "x'${hexKey}'"`);
      // Plain SQLite ignores PRAGMA key, and would write the ledger unencrypted.
      if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
        throw new Error('expo-sqlite was built without useSQLCipher');
      }
      // SQLCipher checks the key on the first read.
      await database.getFirstAsync('SELECT count(*) FROM sqlite_schema');
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return createSqlConnection(database);
  },
  hasFile: (fileName) => Promise.resolve(getFile(fileName).exists),
  async renameFile(fileName, newFileName) {
    for (const suffix of FILE_SUFFIXES) {
      const file = getFile(fileName + suffix);
      if (file.exists) await file.move(getFile(newFileName + suffix));
    }
  },
  deleteFile(fileName) {
    for (const suffix of FILE_SUFFIXES) deleteIfExists(getFile(fileName + suffix));
    return Promise.resolve();
  },
};
