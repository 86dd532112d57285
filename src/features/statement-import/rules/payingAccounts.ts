import { countBy, orderBy } from 'es-toolkit';

import type { Statement } from './readStatement';

/** An account that rows of a payment app's statement name. `digits` is '' for rows that name none. */
export interface PayingAccount {
  digits: string;
  rowCount: number;
}

/** The account with the most rows is first. A bank's own statement has one, with no digits. */
export function listPayingAccounts({ rows }: Statement): PayingAccount[] {
  const rowCounts = countBy(rows, (row) => row.accountDigits ?? '');
  const accounts = Object.entries(rowCounts).map(([digits, rowCount]) => ({ digits, rowCount }));
  return orderBy(accounts, ['rowCount'], ['desc']);
}

/** An import goes into one account, so it takes the rows of one paying account. */
export function selectPayingAccount(statement: Statement, digits: string): Statement {
  return {
    ...statement,
    rows: statement.rows.filter((row) => (row.accountDigits ?? '') === digits),
    account: digits ? { issuerId: null, type: statement.account.type, digits } : statement.account,
  };
}
