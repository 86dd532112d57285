import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3-multiple-ciphers';
import { memoize } from 'es-toolkit';

import type { SqlConnection, Sqlite } from '../../src/device/sqlite';

const FILE_SUFFIXES = ['', '-wal', '-shm'];

function openConnection(path: string, hexKey: string): SqlConnection {
  const database = new BetterSqlite(path);
  try {
    // These two settings select the file format of SQLCipher 4, which the phone writes.
    database.pragma("cipher = 'sqlcipher'");
    database.pragma('legacy = 4');
    database.pragma(`key = "x'${hexKey}'"`);
    database.pragma('schema_version');
  } catch (error) {
    database.close();
    throw error;
  }
  const prepare = memoize((sql: string) => database.prepare(sql));
  return {
    all: async <Row>(sql: string, params: readonly unknown[] = []) =>
      prepare(sql).all(params) as Row[],
    run: async (sql, params = []) => void prepare(sql).run(params),
    close: async () => void database.close(),
  };
}

/** Real encrypted SQLite files in `directory`. */
export function createNodeSqlite(directory: string): Sqlite {
  return {
    openFile: async (fileName, hexKey) => openConnection(join(directory, fileName), hexKey),
    hasFile: async (fileName) => existsSync(join(directory, fileName)),
    async renameFile(fileName, newFileName) {
      for (const suffix of FILE_SUFFIXES) {
        const path = join(directory, fileName + suffix);
        if (existsSync(path)) renameSync(path, join(directory, newFileName + suffix));
      }
    },
    async deleteFile(fileName) {
      for (const suffix of FILE_SUFFIXES) {
        rmSync(join(directory, fileName + suffix), { force: true });
      }
    },
  };
}
