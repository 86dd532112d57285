import { uniq } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { addDays, type IsoDate } from '../../../model/dates';
import type { Direction, Transaction, TransactionSource } from '../../../model/records/transaction';
import { POSTING_DELAYS } from '../rules/reconcile/compareRow';
import { listMatchingAmounts } from '../rules/reconcile/postedAmounts';
import {
  NEARBY_WINDOW,
  REFUND_WINDOW_DAYS,
  REFUND_WINDOWS,
  type DateWindow,
} from '../rules/reconcile/transactionIndex';

/** A source that is about to be reconciled. An alert's account is not known yet. */
export interface Probe {
  source: Omit<TransactionSource, 'accountIds'> & { accountIds?: string[] };
  direction: Direction;
}

export type Credit = Pick<Transaction, 'date' | 'amount' | 'merchant' | 'ref'>;

export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

function getDateBounds(
  items: readonly { date: IsoDate }[],
  { daysBefore, daysAfter }: DateWindow,
): IsoDate[] {
  const dates = items.map(({ date }) => date).sort();
  return [addDays(dates[0] ?? '', -daysBefore), addDays(dates.at(-1) ?? '', daysAfter)];
}

function listAmounts(probes: readonly Probe[], direction: Direction) {
  return probes.filter((probe) => probe.direction === direction).map(({ source }) => source.amount);
}

/** Possible duplicates in `accountIds`, and possible other legs and their reversals anywhere. */
export function selectNearbyIds(
  reader: Reader,
  probes: readonly Probe[],
  accountIds: readonly string[],
) {
  const sources = probes.map(({ source }) => source);
  const dateBounds = getDateBounds(sources, NEARBY_WINDOW);
  // The row of a foreign spend can have any amount.
  const postingDates = sources
    .filter(({ type, foreign }) => type === 'alert' && foreign)
    .flatMap(({ date }) => POSTING_DELAYS.map((delayDays) => addDays(date, delayDays)));
  const lists = [
    accountIds,
    uniq(sources.flatMap(listMatchingAmounts)),
    postingDates,
    listAmounts(probes, 'debit'),
    listAmounts(probes, 'credit'),
    // An earlier version of the reader may have stored an alert under another amount or date.
    sources.filter(({ type }) => type === 'alert').map(({ id }) => id),
  ];
  return reader.selectRows<{ id: string }>(
    `SELECT id FROM transactions WHERE sourceDate BETWEEN ? AND ?
     UNION ALL
     SELECT id FROM transactions INDEXED BY transactions_byDate
     WHERE date BETWEEN ? AND ?
       AND (accountId ${IN_JSON_LIST}
              AND (amount ${IN_JSON_LIST} OR date ${IN_JSON_LIST} OR kind IN ('fee', 'refund'))
            OR direction = 'credit' AND amount ${IN_JSON_LIST}
            OR amount ${IN_JSON_LIST})
     UNION ALL
     SELECT id FROM transactions WHERE id ${IN_JSON_LIST}`,
    [...dateBounds, ...dateBounds, ...lists.map((list) => JSON.stringify(list))],
  );
}

/** The stored credits that can be refunds of `debits`. */
export function selectRefundIds(
  reader: Reader,
  debits: readonly { date: IsoDate }[],
  accountIds: readonly string[],
) {
  return reader.selectRows<{ id: string }>(
    `SELECT id FROM transactions INDEXED BY transactions_byKind
     WHERE kind IN ('refund', 'income', 'cardPayment') AND date BETWEEN ? AND ?
       AND accountId ${IN_JSON_LIST}`,
    [...getDateBounds(debits, REFUND_WINDOWS.debit), JSON.stringify(accountIds)],
  );
}

/** For each credit, the debits with its reference and each account's latest at its merchant. */
export async function selectRefundedDebitIds(
  reader: Reader,
  credits: readonly Credit[],
  { accountIds, excludedIds }: Record<'accountIds' | 'excludedIds', readonly string[]>,
) {
  const merchantProbes = credits
    .filter(({ merchant }) => merchant !== '')
    .map(({ merchant, date, amount }) => [
      merchant,
      addDays(date, -REFUND_WINDOW_DAYS),
      date,
      amount ?? 0,
    ]);
  const byMerchant = await reader.selectRows<{ id: string }>(
    `WITH credit AS MATERIALIZED (
       SELECT key, value ->> 0 AS name, value ->> 1 AS startDate, value ->> 2 AS endDate,
              value ->> 3 AS minAmount
       FROM json_each(?))
     SELECT id, max(occurredAt)
     FROM credit CROSS JOIN transactions INDEXED BY transactions_byMerchant
     WHERE merchant = name AND date BETWEEN startDate AND endDate AND accountId ${IN_JSON_LIST}
       AND direction = 'debit' AND status != 'discarded' AND coalesce(amount >= minAmount, TRUE)
       AND id NOT ${IN_JSON_LIST}
     GROUP BY key, accountId`,
    [merchantProbes, accountIds, excludedIds].map((list) => JSON.stringify(list)),
  );
  const references = uniq(credits.flatMap(({ ref }) => ref ?? []));
  if (references.length === 0) return byMerchant;
  const byReference = await reader.selectRows<{ id: string }>(
    `SELECT id FROM transactions INDEXED BY transactions_byDate
     WHERE date BETWEEN ? AND ? AND ref ${IN_JSON_LIST}`,
    [...getDateBounds(credits, REFUND_WINDOWS.credit), JSON.stringify(references)],
  );
  return [...byMerchant, ...byReference];
}
