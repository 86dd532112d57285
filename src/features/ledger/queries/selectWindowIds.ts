import { uniq } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { addDays, type IsoDate } from '../../../model/dates';
import type { Direction, Transaction, TransactionSource } from '../../../model/records/transaction';
import { REFUND_WINDOW_DAYS } from '../rules/reconcile/findRefundedDebit';
import { listMatchingAmounts } from '../rules/reconcile/postedAmounts';
import { NEARBY_DAYS } from '../rules/reconcile/transactionIndex';

/** A source that is about to be reconciled. An alert's account is not known yet. */
export interface Probe {
  source: Omit<TransactionSource, 'accountIds'> & { accountIds?: string[] };
  direction: Direction;
}

export type Credit = Pick<Transaction, 'date' | 'amount' | 'merchant' | 'ref'>;

export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

function getDateBounds(items: readonly { date: IsoDate }[], daysBefore: number): IsoDate[] {
  const dates = items.map(({ date }) => date).sort();
  return [addDays(dates[0] ?? '', -daysBefore), addDays(dates.at(-1) ?? '', NEARBY_DAYS)];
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
  const dateBounds = getDateBounds(sources, NEARBY_DAYS);
  const lists = [
    accountIds,
    sources.flatMap(listMatchingAmounts),
    listAmounts(probes, 'debit'),
    listAmounts(probes, 'credit'),
  ];
  return reader.selectRows<{ id: string }>(
    `SELECT id FROM transactions WHERE sourceDate BETWEEN ? AND ?
     UNION ALL
     SELECT id FROM transactions INDEXED BY transactions_byDate
     WHERE date BETWEEN ? AND ?
       AND (accountId ${IN_JSON_LIST} AND amount ${IN_JSON_LIST}
            OR direction = 'credit' AND amount ${IN_JSON_LIST}
            OR amount ${IN_JSON_LIST})`,
    [...dateBounds, ...dateBounds, ...lists.map((list) => JSON.stringify(list))],
  );
}

/** For each credit, the debits with its reference and each account's latest at its merchant. */
export async function selectRefundedIds(
  reader: Reader,
  credits: readonly Credit[],
  accountIds: readonly string[],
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
     GROUP BY key, accountId`,
    [JSON.stringify(merchantProbes), JSON.stringify(accountIds)],
  );
  const references = uniq(credits.flatMap(({ ref }) => ref ?? []));
  if (references.length === 0) return byMerchant;
  const byReference = await reader.selectRows<{ id: string }>(
    `SELECT id FROM transactions INDEXED BY transactions_byDate
     WHERE date BETWEEN ? AND ? AND ref ${IN_JSON_LIST}`,
    [...getDateBounds(credits, REFUND_WINDOW_DAYS), JSON.stringify(references)],
  );
  return [...byMerchant, ...byReference];
}
