import { type } from 'arktype';

export const statementImportSchema = type({
  '+': 'reject',
  id: 'string > 0',
  accountId: 'string > 0',
});
export type StatementImport = typeof statementImportSchema.infer;
