import { type } from 'arktype';

const columnRoleSchema = type.enumerated(
  'date',
  'description',
  'debit',
  'credit',
  'amount',
  'direction',
  'balance',
  'balanceDirection',
  'reference',
  'foreign',
  'status',
  'account',
  'ignored',
);
/** What a column of a statement holds. */
export type ColumnRole = typeof columnRoleSchema.infer;

export const importSettingsSchema = type({
  '+': 'reject',
  id: "'import'",
  /** The roles that the user chose, from left to right, keyed by a digest of the column titles. */
  columnMappings: { '[string]': columnRoleSchema.array() },
});
export type ColumnMappings = typeof importSettingsSchema.infer.columnMappings;

export const DEFAULT_IMPORT_SETTINGS: typeof importSettingsSchema.infer = {
  id: 'import',
  columnMappings: {},
};
