import { type } from 'arktype';

import { instantSchema, isoDateSchema } from '../dates';

export const statementImportSchema = type({
  '+': 'reject',
  id: 'string > 0',
  accountId: 'string > 0',
  fileName: 'string',
  importedAt: instantSchema,
  /** The dates that the file covers, both inclusive. */
  period: { start: isoDateSchema, end: isoDateSchema },
  importedCount: 'number.integer >= 0',
  skippedCount: 'number.integer >= 0',
  failedCount: 'number.integer >= 0',
});
export type StatementImport = typeof statementImportSchema.infer;
