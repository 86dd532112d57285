import { pick } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { Transaction } from '../../../model/records/transaction';
import { hasConditions, type TransactionFilter } from '../rules/transactionFilter';
import { translateFilter } from './translateFilter';

/** The sort key of the last transaction of a page. */
type PageCursor = Pick<Transaction, 'date' | 'occurredAt' | 'id'>;

interface TransactionPage {
  transactions: Transaction[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
  /**
   * The filter whose total the list shows. Null without matches, where a total would only repeat
   * the search, and without conditions, where it would read the whole ledger.
   */
  totalFilter: TransactionFilter | null;
}

const PAGE_SIZE = 50;
const NEWEST_FIRST = 'ORDER BY date DESC, occurredAt DESC, id DESC';

/** Newest first. The review queue is the filter `{ status: 'pending' }`. */
export async function getTransactionPage(
  reader: Reader,
  filter: TransactionFilter,
  cursor: PageCursor | null = null,
): Promise<TransactionPage> {
  const { sql, params } = translateFilter(filter);
  const afterCursor = cursor ? 'AND (date, occurredAt, id) < (?, ?, ?)' : '';
  const records = await reader.selectRecords(
    'transactions',
    `WHERE rowid IN (SELECT rowid ${sql} ${afterCursor} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE + 1})
     ${NEWEST_FIRST}`,
    cursor ? [...params, cursor.date, cursor.occurredAt, cursor.id] : params,
  );
  const transactions = records.slice(0, PAGE_SIZE);
  const last = records.length > PAGE_SIZE ? transactions.at(-1) : undefined;
  return {
    transactions,
    nextCursor: last ? pick(last, ['date', 'occurredAt', 'id']) : null,
    totalFilter: transactions.length > 0 && hasConditions(filter) ? filter : null,
  };
}
