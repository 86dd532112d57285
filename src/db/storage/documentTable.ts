import { chunk } from 'es-toolkit';
import type { RxDocumentData } from 'rxdb';

import type { SqlConnection, SqlValue } from '../../device/sqlite';
import { listStoredColumns, quoteIdentifiers, type TableLayout } from './tableLayout';
import type { SqlFragment } from './translateQuery';

interface DocumentRow {
  revision: string;
  writtenAt: number;
  data: string;
}

// Each statement is one call into native code, and SQLite allows it 32,766 parameters.
const ROWS_PER_STATEMENT = 100;
const ID_FILTER = 'WHERE id IN (SELECT value FROM json_each(?))';

/** Reads and writes RxDB documents as the rows of one table. */
export class DocumentTable<Document> {
  constructor(
    private readonly connection: SqlConnection,
    readonly layout: TableLayout,
  ) {}

  async selectDocuments({ sql, params }: SqlFragment): Promise<RxDocumentData<Document>[]> {
    const rows = await this.connection.all<DocumentRow>(
      `SELECT revision, writtenAt, data FROM "${this.layout.name}" ${sql}`,
      params,
    );
    return rows.map((row) => {
      const document = JSON.parse(row.data) as RxDocumentData<Document>;
      document._rev = row.revision;
      document._meta = { lwt: row.writtenAt };
      document._deleted = false;
      document._attachments = {};
      return document;
    });
  }

  selectDocumentsById(ids: readonly string[]): Promise<RxDocumentData<Document>[]> {
    return this.selectDocuments({ sql: ID_FILTER, params: [JSON.stringify(ids)] });
  }

  async countDocuments(where: SqlFragment): Promise<number> {
    const [row] = await this.connection.all<{ count: number }>(
      `SELECT count(*) AS count FROM "${this.layout.name}" WHERE ${where.sql}`,
      where.params,
    );
    return row?.count ?? 0;
  }

  async upsertDocuments(documents: readonly RxDocumentData<Document>[]): Promise<void> {
    const columns = listStoredColumns(this.layout);
    const placeholders = `(${columns.map(() => '?').join(', ')})`;
    for (const batch of chunk(documents, ROWS_PER_STATEMENT)) {
      const params: SqlValue[] = [];
      for (const document of batch) params.push(...this.serializeDocument(document));
      await this.connection.run(
        `INSERT OR REPLACE INTO "${this.layout.name}" (${quoteIdentifiers(columns)})
         VALUES ${batch.map(() => placeholders).join(', ')}`,
        params,
      );
    }
  }

  async deleteDocuments(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.connection.run(`DELETE FROM "${this.layout.name}" ${ID_FILTER}`, [
      JSON.stringify(ids),
    ]);
  }

  dropTable(): Promise<void> {
    return this.connection.run(`DROP TABLE "${this.layout.name}"`);
  }

  private serializeDocument(document: RxDocumentData<Document>): SqlValue[] {
    const { _rev, _meta, _deleted, _attachments, ...record } = document;
    const fields = record as Record<string, SqlValue | undefined>;
    const values = this.layout.columns.map((column) => fields[column] ?? null);
    return [fields.id ?? null, ...values, _rev, _meta.lwt, JSON.stringify(record)];
  }
}
