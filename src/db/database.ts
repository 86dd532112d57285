import { Mutex } from 'async-mutex';

import type { SqlConnection } from '../device/sqlite';
import type { CollectionName } from './collections';
import { checkFormatVersion } from './formatVersion';
import { createReader, type Reader } from './reader';
import { openRxDatabase, type AppRxDatabase } from './rxDatabase';
import { configureDurability, runSqlTransaction } from './sqlTransaction';
import { createWriter, type Writer } from './writer';

type CommitListener = (changedCollections: ReadonlySet<CollectionName>) => void;

/**
 * Reads and writes run one at a time, in call order. A callback that calls `read` or `write`
 * deadlocks: pass its `reader` or `writer` down instead.
 */
export interface Database {
  read: <Result>(query: (reader: Reader) => Promise<Result>) => Promise<Result>;
  /** Commits all that `action` writes, or nothing when it rejects. */
  write: <Result>(action: (writer: Writer) => Promise<Result>) => Promise<Result>;
  /** Calls `listener` after each commit that wrote a record. Returns the unsubscribe function. */
  subscribeToCommits: (listener: CommitListener) => () => void;
  /** Waits for queued work, then closes the connection. */
  close: () => Promise<void>;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await checkFormatVersion(connection);
  await configureDurability(connection);
  let rxDatabase: AppRxDatabase | null = await openRxDatabase(connection);
  let isClosed = false;
  const queue = new Mutex();
  const listeners = new Set<CommitListener>();

  async function getRxDatabase(): Promise<AppRxDatabase> {
    if (isClosed) throw new Error('database is closed');
    rxDatabase ??= await openRxDatabase(connection);
    return rxDatabase;
  }

  async function closeRxDatabase(): Promise<void> {
    await rxDatabase?.close();
    rxDatabase = null;
  }

  async function commit<Result>(
    action: (writer: Writer) => Promise<Result>,
    changedCollections: Set<CollectionName>,
  ): Promise<Result> {
    const current = await getRxDatabase();
    const writer = createWriter(current, createReader(current, connection), changedCollections);
    try {
      return await runSqlTransaction(connection, () => action(writer));
    } catch (error) {
      // RxDB's caches still hold the rolled-back writes.
      if (changedCollections.size > 0) await closeRxDatabase();
      throw error;
    }
  }

  return {
    read: (query) =>
      queue.runExclusive(async () => query(createReader(await getRxDatabase(), connection))),
    async write(action) {
      const changedCollections = new Set<CollectionName>();
      const result = await queue.runExclusive(() => commit(action, changedCollections));
      if (changedCollections.size > 0) {
        for (const listener of listeners) listener(changedCollections);
      }
      return result;
    },
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () =>
      queue.runExclusive(async () => {
        if (isClosed) return;
        isClosed = true;
        await closeRxDatabase();
        await connection.close();
      }),
  };
}
