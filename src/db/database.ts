import { Mutex } from 'async-mutex';

import type { SqlConnection } from '../device/sqlite';
import { COLLECTION_NAMES, type CollectionName } from './collections';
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
  /** Like `read`, for output too large to hold in memory. Other work waits until iteration ends. */
  readChunks: <Chunk>(query: (reader: Reader) => AsyncIterable<Chunk>) => AsyncIterable<Chunk>;
  /** Commits all that `action` writes, or nothing when it rejects. */
  write: <Result>(action: (writer: Writer) => Promise<Result>) => Promise<Result>;
  /** Like `write`, but every collection is emptied first, in the same SQL transaction. */
  overwrite: (action: (writer: Writer) => Promise<void>) => Promise<void>;
  /** Calls `listener` after each commit that wrote a record. Returns the unsubscribe function. */
  subscribeToCommits: (listener: CommitListener) => () => void;
  /** Waits for queued work, then closes the connection. */
  close: () => Promise<void>;
}

const PAGE_CACHE_KIB = 16_000;

/** Each page that misses the cache is decrypted again. Statement journals and sorts need no file. */
export async function configureMemory(connection: SqlConnection): Promise<void> {
  await connection.run(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  await connection.run('PRAGMA temp_store = MEMORY');
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await checkFormatVersion(connection);
  await configureDurability(connection);
  await configureMemory(connection);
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

  async function commitAction<Result>(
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

  function notifyListeners(changedCollections: ReadonlySet<CollectionName>): void {
    if (changedCollections.size === 0) return;
    for (const listener of listeners) listener(changedCollections);
  }

  return {
    read: (query) =>
      queue.runExclusive(async () => query(createReader(await getRxDatabase(), connection))),
    async *readChunks(query) {
      const releaseQueue = await queue.acquire();
      try {
        yield* query(createReader(await getRxDatabase(), connection));
      } finally {
        releaseQueue();
      }
    },
    async write(action) {
      const changedCollections = new Set<CollectionName>();
      const result = await queue.runExclusive(() => commitAction(action, changedCollections));
      notifyListeners(changedCollections);
      return result;
    },
    async overwrite(action) {
      const changedCollections = new Set(COLLECTION_NAMES);
      await queue.runExclusive(async () => {
        // Deleting through RxDB would load every record. A new instance has no cache to go stale.
        await closeRxDatabase();
        await commitAction(async (writer) => {
          for (const name of COLLECTION_NAMES) await connection.run(`DELETE FROM ${name}`);
          await action(writer);
        }, changedCollections);
      });
      notifyListeners(changedCollections);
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
