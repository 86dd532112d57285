import { ArkErrors } from 'arktype';
import { chunk } from 'es-toolkit';
import type { RxStorageWriteError } from 'rxdb';

import { getRecordSchema, type CollectionName, type RecordOf } from './collections';
import type { Reader } from './reader';
import type { AppRxDatabase } from './rxDatabase';

type WriteRecords = <Name extends CollectionName>(
  name: Name,
  records: readonly RecordOf<Name>[],
) => Promise<void>;

/** Reads and writes inside one SQL transaction. Its reads see its writes. Await each write. */
export interface Writer extends Reader {
  /** Rejects when an id exists. Cheaper than `upsertRecords` for many new records. */
  insertRecords: WriteRecords;
  upsertRecords: WriteRecords;
  removeRecords: (name: CollectionName, ids: readonly string[]) => Promise<void>;
}

// Bounds the time between two awaits of the driver, during which the UI cannot render.
const RECORDS_PER_BATCH = 500;

function assertValidRecords(name: CollectionName, records: readonly unknown[]): void {
  const schema = getRecordSchema(name, records.length);
  for (const record of records) {
    const result = schema(record);
    if (result instanceof ArkErrors) {
      // arktype's own messages quote the values, which must not reach a log.
      const problems = result.map(
        ({ propString, expected }) => `${propString} must be ${expected}`,
      );
      throw new TypeError(`invalid record for collection "${name}": ${problems.join(', ')}`);
    }
  }
}

/** RxDB's bulk methods return conflicts instead of throwing them. */
function assertNoWriteError(
  name: CollectionName,
  errors: RxStorageWriteError<{ id: string }>[],
): void {
  const [error] = errors;
  if (error) {
    throw new Error(`write of ${name}/${error.documentId} failed with status ${error.status}`);
  }
}

export function createWriter(
  rxDatabase: AppRxDatabase,
  reader: Reader,
  changedCollections: Set<CollectionName>,
): Writer {
  function createWriteMethod(method: 'bulkInsert' | 'bulkUpsert'): WriteRecords {
    return async (name, records) => {
      for (const batch of chunk(records, RECORDS_PER_BATCH)) {
        assertValidRecords(name, batch);
        changedCollections.add(name);
        const { error } = await rxDatabase.collections[name][method](batch);
        assertNoWriteError(name, error);
      }
    };
  }

  return {
    ...reader,
    insertRecords: createWriteMethod('bulkInsert'),
    upsertRecords: createWriteMethod('bulkUpsert'),
    async removeRecords(name, ids) {
      for (const batch of chunk(ids, RECORDS_PER_BATCH)) {
        changedCollections.add(name);
        const { error } = await rxDatabase.collections[name].bulkRemove(batch);
        assertNoWriteError(name, error);
      }
    },
  };
}
