import {
  categorizeBulkWriteRows,
  ensureRxStorageInstanceParamsAreCorrect,
  RXDB_VERSION,
  type EventBulk,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type StringKeys,
} from 'rxdb';
import { Subject } from 'rxjs';

import type { SqlConnection } from '../../device/sqlite';
import { DocumentTable } from './documentTable';
import { buildCreateStatements, createTableLayout, type IndexDefinitions } from './tableLayout';
import { translateQuery, translateSelector } from './translateQuery';

interface SqliteStorageOptions {
  /** SQL indexes. The `indexes` of an RxDB schema cannot hold a nullable field. */
  indexes?: IndexDefinitions;
}

function getDocumentId(document: unknown): string {
  return (document as { id: string }).id;
}

function createInstance<Document>(
  table: DocumentTable<Document>,
  params: RxStorageInstanceCreationParams<Document, SqliteStorageOptions>,
): RxStorageInstance<Document, null, SqliteStorageOptions> {
  const changes = new Subject<EventBulk<RxStorageChangeEvent<RxDocumentData<Document>>, unknown>>();
  const instance: RxStorageInstance<Document, null, SqliteStorageOptions> = {
    databaseName: params.databaseName,
    collectionName: params.collectionName,
    schema: params.schema,
    options: params.options,
    internals: null,

    async bulkWrite(writeRows, context) {
      const storedDocuments = await table.selectDocumentsById(
        writeRows.map((row) => getDocumentId(row.document)),
      );
      const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk } = categorizeBulkWriteRows(
        instance,
        'id' as StringKeys<Document>,
        new Map(storedDocuments.map((document) => [getDocumentId(document), document])),
        writeRows,
        context,
      );
      const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map((row) => row.document);
      await table.upsertDocuments(documents.filter((document) => !document._deleted));
      await table.deleteDocuments(
        documents.filter((document) => document._deleted).map(getDocumentId),
      );
      if (eventBulk.events.length > 0) changes.next(eventBulk);
      return { error: errors };
    },
    findDocumentsById: (ids) => table.selectDocumentsById(ids),
    async query({ query }) {
      return { documents: await table.selectDocuments(translateQuery(table.layout, query)) };
    },
    async count({ query }) {
      const count = await table.countDocuments(translateSelector(table.layout, query.selector));
      return { count, mode: 'fast' };
    },
    getAttachmentData: () => Promise.reject(new Error('attachments are not supported')),
    changeStream: () => changes.asObservable(),
    cleanup: () => Promise.resolve(true),
    close() {
      changes.complete();
      return Promise.resolve();
    },
    async remove() {
      await table.dropTable();
      await instance.close();
    },
  };
  return instance;
}

/**
 * An RxStorage on `connection`, for schemas whose primary key is `id`. The caller owns the
 * connection, serialises writes and wraps them in SQL transactions.
 *
 * Nothing replicates, so a deleted document leaves no tombstone, which would keep its content.
 */
export function createSqliteStorage(
  connection: SqlConnection,
): RxStorage<null, SqliteStorageOptions> {
  return {
    name: 'sqlcipher',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(params) {
      ensureRxStorageInstanceParamsAreCorrect(params);
      const { collectionName, schema, options } = params;
      const layout = createTableLayout(collectionName, schema, options.indexes ?? {});
      for (const statement of buildCreateStatements(layout)) await connection.run(statement);
      return createInstance(new DocumentTable(connection, layout), params);
    },
  };
}
