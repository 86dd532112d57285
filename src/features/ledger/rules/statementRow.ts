import type { IsoDate } from '../../../model/dates';
import type { ForeignMoney, Paise } from '../../../model/money';
import type { Account } from '../../../model/records/account';
import type { Direction, Transaction } from '../../../model/records/transaction';

/** What the ledger needs from one row of a statement file. */
export interface LedgerRow {
  date: IsoDate;
  direction: Direction;
  amount: Paise;
  description: string;
  /** The file's reference column. A reference inside `description` is found without it. */
  ref?: string | null;
  /** The running balance after the row. */
  balance?: Paise | null;
  foreign?: ForeignMoney | null;
}

/** `import` adds a row that was found to be a duplicate; `skip` leaves a row out. */
export type RowOverride = 'import' | 'skip';

export interface StatementInput {
  /** A stored account, or a new one from `createAccount`, which is stored with the rows. */
  account: Account;
  importId: string;
  /** In the order of the file. */
  rows: readonly LedgerRow[];
  /** Keyed by index into `rows`. */
  overrides?: Readonly<Record<number, RowOverride>>;
}

export type RowOutcome =
  | { result: 'new'; transaction: Transaction }
  /** `transaction` is the stored match, as it was before the import. */
  | { result: 'duplicate'; transaction: Transaction }
  | { result: 'skipped'; transaction: null };
