import type { MangoQuery, RxDocument } from 'rxdb';

import type { SqlConnection, SqlValue } from '../device/sqlite';
import type { CollectionName, RecordOf } from './collections';
import type { AppRxDatabase } from './rxDatabase';

/** A consistent view of the database. Returned records are shared with a cache: never mutate one. */
export interface Reader {
  getById: <Name extends CollectionName>(name: Name, id: string) => Promise<RecordOf<Name> | null>;
  /** Omits the ids that do not exist. */
  getByIds: <Name extends CollectionName>(
    name: Name,
    ids: readonly string[],
  ) => Promise<RecordOf<Name>[]>;
  /**
   * Returns a bounded list, which RxDB caches until the collection changes. `query` may use the
   * table's columns with $eq, $ne, $gt, $gte, $lt, $lte, $in, $and and $or. Without a
   * `sort` the order is by id, so give a query on a large table the `sort` of its index.
   */
  findRecords: <Name extends CollectionName>(
    name: Name,
    query?: MangoQuery<RecordOf<Name>>,
  ) => Promise<RecordOf<Name>[]>;
  /** Returns uncached records for bulk work. `clauses` is the SQL that follows `FROM table`. */
  selectRecords: <Name extends CollectionName>(
    name: Name,
    clauses: string,
    params?: readonly SqlValue[],
  ) => Promise<RecordOf<Name>[]>;
  /** Runs a read-only statement for sums and projections. A table has its collection's name. */
  selectRows: SqlConnection['all'];
}

function toRecord<Name extends CollectionName>(document: RxDocument<{ id: string }>) {
  return document.toJSON() as RecordOf<Name>;
}

export function createReader(rxDatabase: AppRxDatabase, connection: SqlConnection): Reader {
  const reader: Reader = {
    async getById(name, id) {
      const [record] = await reader.getByIds(name, [id]);
      return record ?? null;
    },
    async getByIds(name, ids) {
      const documentsById = await rxDatabase.collections[name].findByIds([...ids]).exec();
      return [...documentsById.values()].map(toRecord<typeof name>);
    },
    async findRecords(name, query = {}) {
      const documents = await rxDatabase.collections[name].find(query).exec();
      return documents.map(toRecord<typeof name>);
    },
    async selectRecords(name, clauses, params) {
      const rows = await connection.all<{ data: string }>(
        `SELECT data FROM ${name} ${clauses}`,
        params,
      );
      return rows.map((row) => JSON.parse(row.data) as RecordOf<typeof name>);
    },
    selectRows: connection.all,
  };
  return reader;
}
