import type { AppContext } from '../../../db/appContext';
import { createUserStatement, type UserStatement } from '../rules/createUserStatement';

/** Replaces an estimate with a total that the user typed. A total from the bank still wins. */
export function setStatementTotal(
  { database }: AppContext,
  statement: UserStatement,
): Promise<void> {
  return database.write((writer) =>
    writer.upsertRecords('notices', [createUserStatement(statement)]),
  );
}
