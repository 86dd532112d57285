import { range, uniqBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { addMonthsToDate, type IsoDate } from '../../../model/dates';
import type { Bill } from '../../../model/records/bill';
import { identifyMerchant } from '../../merchants/rules/identifyMerchant';
import { isKnownMerchant } from '../../merchants/rules/knownMerchants';
import type { BillFacts, Payment } from '../rules/billFacts';
import { getSearchableConsumerNo, TRUNCATED_NAME_LENGTH } from '../rules/payee';
import { listBillPaymentApps } from '../rules/receipts';
import { listLinkedPaymentIds } from '../rules/resolveBills';
import { getHistoryStart, getSearchStart } from '../rules/lookback';
import { selectPayments, type RowIdQuery } from './selectPayments';

/** Radar reads a year of payments to tell how often a provider is paid. */
const RADAR_HISTORY_MONTH_COUNT = 12;

function queryByIndex(
  indexName: string,
  condition: string,
  params: RowIdQuery['params'],
): RowIdQuery {
  return {
    sql: `SELECT rowid FROM transactions INDEXED BY transactions_${indexName} WHERE ${condition}`,
    params,
  };
}

function queryByMerchant(names: readonly string[], start: IsoDate): RowIdQuery {
  const condition = "merchant IN (SELECT value FROM json_each(?) WHERE value != '') AND date >= ?";
  return queryByIndex('byMerchant', condition, [JSON.stringify(names), start]);
}

/** The merchants whose name may be `name` as a bank truncated it. */
function queryByTruncatedName(name: string, start: IsoDate): RowIdQuery {
  const prefixes = range(TRUNCATED_NAME_LENGTH, name.length).map((length) => name.slice(0, length));
  return queryByMerchant(prefixes, start);
}

/** No index finds a text, so one pass over the dates serves all `terms`. */
function queryByText(terms: readonly string[], start: IsoDate): RowIdQuery[] {
  if (terms.length === 0) return [];
  const conditions = terms.map(() => 'merchant || description || note LIKE ?').join(' OR ');
  return [
    queryByIndex('byDate', `date >= ? AND (${conditions})`, [
      start,
      ...terms.map((term) => `%${term}%`),
    ]),
  ];
}

function listBillQueries(bills: readonly Bill[], today: IsoDate): RowIdQuery[] {
  const queries: RowIdQuery[] = [];
  const terms = bills.flatMap((bill) => getSearchableConsumerNo(bill) ?? []);
  for (const bill of bills) {
    const { name, key, providerId } = identifyMerchant(bill.provider);
    const start = getHistoryStart(bill, today);
    queries.push(queryByTruncatedName(name, start));
    if (providerId !== null) {
      queries.push(queryByIndex('byProvider', 'providerId = ? AND date >= ?', [providerId, start]));
    } else {
      queries.push(queryByMerchant([name], start));
      if (name !== '' && !isKnownMerchant(key)) terms.push(name.slice(0, TRUNCATED_NAME_LENGTH));
    }
  }
  return [...queries, ...queryByText(terms, getSearchStart(today))];
}

/** A superset of the debits that can match a bill, settle a notice or appear in Radar. */
export async function listCandidatePayments(
  reader: Reader,
  { bills, decisions, notices }: Omit<BillFacts, 'payments'>,
  today: IsoDate,
): Promise<Payment[]> {
  const linkedPayments = await selectPayments(reader, [
    {
      sql: 'SELECT rowid FROM transactions WHERE id IN (SELECT value FROM json_each(?))',
      params: [JSON.stringify(listLinkedPaymentIds(decisions))],
    },
  ]);
  const relatedMerchants = [...linkedPayments, ...notices].map(({ merchant }) => merchant);
  const radarStart = addMonthsToDate(today, -RADAR_HISTORY_MONTH_COUNT);
  const payments = await selectPayments(reader, [
    queryByIndex('byProvider', 'providerId IS NOT NULL AND date >= ?', [radarStart]),
    queryByIndex('byCategory', "category = 'utilities' AND date >= ?", [radarStart]),
    queryByMerchant([...listBillPaymentApps(), ...relatedMerchants], getSearchStart(today)),
    ...listBillQueries(bills, today),
  ]);
  return uniqBy([...payments, ...linkedPayments], ({ id }) => id);
}
