import type { RxJsonSchema } from 'rxdb';

/** Keyed by name: `byDate` of table `notices` is `notices_byDate` in SQL. */
export type IndexDefinitions = Record<
  string,
  {
    columns: string[];
    /** The SQL condition of a partial index. */
    where?: string;
  }
>;

/** The SQL table of one collection: indexed fields are columns beside the record's JSON. */
export interface TableLayout {
  name: string;
  columns: string[];
  indexes: IndexDefinitions;
}

const SCALAR_TYPES = ['string', 'number'];

function isColumn(field: string, type: unknown): boolean {
  const isScalar = [type].flat().some((name) => SCALAR_TYPES.includes(String(name)));
  return isScalar && field !== 'id' && !field.startsWith('_');
}

export function createTableLayout(
  name: string,
  schema: Pick<RxJsonSchema<Record<string, unknown>>, 'properties'>,
  indexes: IndexDefinitions,
): TableLayout {
  const columns = Object.entries(schema.properties)
    .filter(([field, { type }]) => isColumn(field, type))
    .map(([field]) => field);
  return { name, columns, indexes };
}

export function quoteIdentifiers(names: readonly string[]): string {
  return names.map((name) => `"${name}"`).join(', ');
}

/** `data` is last, so that SQLite can read the other columns without loading overflow pages. */
export function listStoredColumns(layout: TableLayout): string[] {
  return ['id', ...layout.columns, 'revision', 'writtenAt', 'data'];
}

export function buildCreateStatements(layout: TableLayout): string[] {
  const { name, indexes } = layout;
  const columns = quoteIdentifiers(listStoredColumns(layout));
  return [
    `CREATE TABLE IF NOT EXISTS "${name}" (${columns}, PRIMARY KEY (id))`,
    ...Object.entries(indexes).map(
      ([indexName, index]) =>
        `CREATE INDEX IF NOT EXISTS "${name}_${indexName}"
         ON "${name}" (${quoteIdentifiers(index.columns)})
         ${index.where ? `WHERE ${index.where}` : ''}`,
    ),
  ];
}
