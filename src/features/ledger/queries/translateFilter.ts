import type { SqlValue } from '../../../device/sqlite';
import { parseRupees } from '../../../model/money';
import type { TransactionFilter } from '../rules/transactionFilter';

interface Condition {
  sql: string;
  params: readonly SqlValue[];
}

const MAX_SEARCH_LENGTH = 100;
const TEXT_COLUMNS = ['merchant', 'description', 'note', 'ref'];

// SQLite uses a partial index only when the condition holds a literal, not a parameter.
const STATUS_CONDITIONS = {
  pending: "status = 'pending'",
  saved: "status = 'saved'",
  discarded: "status = 'discarded'",
  any: "status != 'discarded'",
};

function translateSearchTerm(term: string): Condition {
  const escapedTerm = term.replace(/[\\%_]/g, '\\$&');
  const operator = escapedTerm === term ? 'LIKE ?' : "LIKE ? ESCAPE '\\'";
  const tests = TEXT_COLUMNS.map((column) => `${column} ${operator}`);
  const params: SqlValue[] = TEXT_COLUMNS.map(() => `%${escapedTerm}%`);
  const amount = parseRupees(term);
  if (amount !== null) {
    // Whole rupees find any paise: 450 finds ₹450.75.
    tests.push('amount BETWEEN ? AND ?');
    params.push(amount, /\d\.\d/.test(term) ? amount : amount + 99);
  }
  return { sql: `(${tests.join(' OR ')})`, params };
}

function splitSearchTerms(searchText = ''): string[] {
  const text = searchText.trim().slice(0, MAX_SEARCH_LENGTH);
  return parseRupees(text) === null ? (text.match(/\S+/g) ?? []) : [text];
}

function translateMembership(column: string, values: string | string[] | undefined): Condition[] {
  if (values === undefined) return [];
  const params = [values].flat();
  return [{ sql: `${column} IN (${params.map(() => '?').join(', ')})`, params }];
}

/** SQLite keeps no statistics here, so the most selective covering index is named for it. */
function chooseIndex(filter: TransactionFilter): string {
  if (filter.merchant !== undefined) return 'byMerchant';
  if (filter.searchText?.trim()) return 'byDate';
  if (filter.status === 'pending' || filter.status === 'discarded') return 'byStatus';
  if (filter.categories) return 'byCategory';
  if (filter.kinds && !filter.dateRange) return 'byKind';
  return filter.accountId === undefined ? 'byDate' : 'byAccount';
}

/** Translates `filter` to a FROM clause and a WHERE clause, to which a caller may append AND. */
export function translateFilter(filter: TransactionFilter): Condition {
  const { dateRange } = filter;
  const conditions: Condition[] = [
    ...translateMembership('accountId', filter.accountId),
    ...translateMembership('category', filter.categories),
    ...translateMembership('kind', filter.kinds),
    ...translateMembership('merchant', filter.merchant),
    ...(dateRange
      ? [{ sql: 'date BETWEEN ? AND ?', params: [dateRange.start, dateRange.end] }]
      : []),
    ...splitSearchTerms(filter.searchText).map(translateSearchTerm),
    { sql: STATUS_CONDITIONS[filter.status ?? 'any'], params: [] },
  ];
  return {
    sql: `FROM transactions INDEXED BY transactions_${chooseIndex(filter)}
          WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}`,
    params: conditions.flatMap(({ params }) => params),
  };
}
