import { mapValues } from 'es-toolkit';
import { createRxDatabase, type RxCollection, type RxDatabase, type RxJsonSchema } from 'rxdb';

import type { SqlConnection } from '../device/sqlite';
import { computeDigest } from '../model/identifiers';
import type { CollectionName } from './collections';
import { createSqliteStorage } from './storage/sqliteStorage';
import { TABLES, type TableDefinition } from './tables';

export type AppRxDatabase = RxDatabase<Record<CollectionName, RxCollection<{ id: string }>>>;

/** Declares only the queryable fields. arktype validates whole records before they reach RxDB. */
function createRxSchema({ columns }: TableDefinition): RxJsonSchema<{ id: string }> {
  return {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    required: ['id'],
    properties: {
      ...mapValues(columns, (type) => ({ type: [type, 'null'] })),
      id: { type: 'string', maxLength: 200 },
    },
  };
}

/** RxDB's default hash needs `crypto.subtle`, which Hermes lacks. It hashes only schemas here. */
function hashSchema(input: unknown): Promise<string> {
  return Promise.resolve(computeDigest(String(input)));
}

export async function openRxDatabase(connection: SqlConnection): Promise<AppRxDatabase> {
  const rxDatabase: AppRxDatabase = await createRxDatabase({
    name: 'ledger',
    storage: createSqliteStorage(connection),
    instanceCreationOptions: {},
    multiInstance: false,
    // An indexed SQL query is cheaper than replaying change events in an interpreter.
    eventReduce: false,
    hashFunction: hashSchema,
  });
  try {
    await rxDatabase.addCollections(
      mapValues(TABLES, (table) => ({
        schema: createRxSchema(table),
        instanceCreationOptions: { indexes: table.indexes },
      })),
    );
  } catch (error) {
    await rxDatabase.close();
    throw error;
  }
  return rxDatabase;
}
