import { getStartOfDay, HOUR_MS } from '../../../../model/dates';
import type { Direction, RowSource } from '../../../../model/records/transaction';
import { findReference, normalizeReference } from '../references';
import type { LedgerRow, StatementInput } from '../statementRow';

/** A row states no time. Rows of one date follow noon, a millisecond apart in file order. */
const ROW_TIME_OF_DAY_MS = 12 * HOUR_MS;

type RowFields = Pick<RowSource, 'date' | 'amount' | 'description'>;

/** Letter case and spacing change when a file is saved again or exported in another format. */
function getRowKey({ date, amount, description }: RowFields, direction: Direction): string {
  return `${date} ${direction} ${String(amount)} ${description.toUpperCase().replace(/\s/g, '')}`;
}

/** Equal for the same row of one account in any file. */
export function getRowIdentity(source: RowSource, direction: Direction): string {
  return `${getRowKey(source, direction)} ${source.ordinal}`;
}

/** Returns a function that must be called with the rows of the statement in order. */
export function createRowSourceFactory({ account, importId }: StatementInput) {
  const countsByKey = new Map<string, number>();
  return (row: LedgerRow, index: number): RowSource => {
    const key = getRowKey(row, row.direction);
    const ordinal = countsByKey.get(key) ?? 0;
    countsByKey.set(key, ordinal + 1);
    return {
      type: 'row',
      id: `${importId}-${String(index).padStart(5, '0')}`,
      accountIds: [account.id],
      amount: row.amount,
      foreign: row.foreign ?? null,
      date: row.date,
      occurredAt: getStartOfDay(row.date) + ROW_TIME_OF_DAY_MS + index,
      description: row.description,
      ref: findReference(row.description) ?? normalizeReference(row.ref),
      balance: row.balance ?? null,
      kind: null,
      importId,
      laterImportIds: [],
      ordinal,
    };
  };
}
