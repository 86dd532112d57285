import type { RxJsonSchema } from 'rxdb';

/** The SQL table of one collection: indexed fields are columns beside the record's JSON. */
export interface TableLayout {
  name: string;
  columns: string[];
  indexes: string[][];
}

const SCALAR_TYPES = ['string', 'number'];

function isColumn(field: string, type: unknown): boolean {
  const isScalar = [type].flat().some((name) => SCALAR_TYPES.includes(String(name)));
  return isScalar && field !== 'id' && !field.startsWith('_');
}

export function createTableLayout(
  name: string,
  schema: Pick<RxJsonSchema<Record<string, unknown>>, 'properties'>,
  indexes: string[][],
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
    ...indexes.map(
      (fields) =>
        `CREATE INDEX IF NOT EXISTS "${[name, ...fields].join('_')}"
         ON "${name}" (${quoteIdentifiers(fields)})`,
    ),
  ];
}
