import { chunk, groupBy, uniq } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { addDays, getMonth, type IsoDate } from '../../../model/dates';
import { yieldToEventLoop, type WorkOptions } from '../../../model/progress';
import type { Direction, Transaction, TransactionSource } from '../../../model/records/transaction';
import { describeSource } from '../rules/describeSource';
import { LedgerDraft, NEARBY_DAYS } from '../rules/reconcile/ledgerDraft';
import { REFUND_WINDOW_DAYS } from '../rules/reconcile/linkRefund';
import { listMatchingAmounts } from '../rules/reconcile/postedAmounts';
import { getDerivationContext } from './getDerivationContext';

/** A source that is about to be reconciled. */
interface Probe {
  source: Omit<TransactionSource, 'accountIds'>;
  direction: Direction;
}

type Credit = Pick<Transaction, 'date' | 'amount' | 'merchant' | 'ref'>;

const ITEMS_PER_YIELD = 500;
const IN_LIST = 'IN (SELECT value FROM json_each(?))';

function getDateBounds(items: readonly { date: IsoDate }[], daysBefore: number): IsoDate[] {
  const dates = items.map(({ date }) => date).sort();
  return [addDays(dates[0] ?? '', -daysBefore), addDays(dates.at(-1) ?? '', NEARBY_DAYS)];
}

/** Possible duplicates and other legs. */
function selectNearbyIds(reader: Reader, probes: readonly Probe[]) {
  const sources = probes.map(({ source }) => source);
  const dateBounds = getDateBounds(sources, NEARBY_DAYS);
  return reader.selectRows<{ id: string }>(
    `SELECT id FROM transactions INDEXED BY transactions_byDate
     WHERE date BETWEEN ? AND ? AND amount ${IN_LIST}
     UNION ALL SELECT id FROM transactions WHERE sourceDate BETWEEN ? AND ?`,
    [...dateBounds, JSON.stringify(sources.flatMap(listMatchingAmounts)), ...dateBounds],
  );
}

/** For each credit, the debits with its reference and each account's latest at its merchant. */
function selectRefundedIds(reader: Reader, credits: readonly Credit[]) {
  const merchantProbes = credits
    .filter(({ merchant }) => merchant !== '')
    .map(({ merchant, date, amount }) => [
      merchant,
      addDays(date, -REFUND_WINDOW_DAYS),
      date,
      amount ?? 0,
    ]);
  return reader.selectRows<{ id: string }>(
    `SELECT id, NULL FROM transactions INDEXED BY transactions_byDate
     WHERE date BETWEEN ? AND ? AND direction = 'debit' AND ref ${IN_LIST}
     UNION ALL
     SELECT debit.id, max(occurredAt)
     FROM json_each(?) AS probe CROSS JOIN transactions AS debit INDEXED BY transactions_byMerchant
     WHERE merchant = value ->> 0 AND date BETWEEN value ->> 1 AND value ->> 2
       AND direction = 'debit' AND status != 'discarded' AND coalesce(amount >= value ->> 3, TRUE)
     GROUP BY probe.key, accountId`,
    [
      ...getDateBounds(credits, REFUND_WINDOW_DAYS),
      JSON.stringify(credits.flatMap(({ ref }) => ref ?? [])),
      JSON.stringify(merchantProbes),
    ],
  );
}

async function loadMissing(reader: Reader, draft: LedgerDraft, rows: readonly { id: string }[]) {
  const ids = uniq(rows.map(({ id }) => id)).filter((id) => !draft.findTransaction(id));
  const transactions = await reader.selectRecords('transactions', `WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
  draft.addStored(transactions);
  return transactions;
}

/** Returns the number of transactions that it added to `draft`. */
async function loadWindow(
  reader: Reader,
  draft: LedgerDraft,
  probes: readonly Probe[],
): Promise<number> {
  const nearby = await loadMissing(reader, draft, await selectNearbyIds(reader, probes));
  const credits: Credit[] = [
    ...probes
      .filter(({ direction }) => direction === 'credit')
      .map(({ source, direction }) => ({
        ...source,
        ...describeSource(source, { direction, isCard: false }),
      })),
    ...nearby.filter(({ direction, linkedId }) => direction === 'credit' && linkedId === null),
  ];
  if (credits.length === 0) return nearby.length;
  const debits = await loadMissing(reader, draft, await selectRefundedIds(reader, credits));
  return nearby.length + debits.length;
}

/** Loads every transaction that can affect how `probes` reconcile, and few others. */
export async function loadLedgerDraft(
  reader: Reader,
  probes: readonly Probe[],
  options: WorkOptions = {},
): Promise<LedgerDraft> {
  const { accounts, learnedCategories } = await getDerivationContext(reader);
  const draft = new LedgerDraft(accounts, learnedCategories);
  const months = Object.values(groupBy(probes, ({ source }) => getMonth(source.date)));
  const groups = months.flatMap((month) => chunk(month, ITEMS_PER_YIELD));
  let itemCount = 0;
  for (const [index, group] of groups.entries()) {
    itemCount += group.length + (await loadWindow(reader, draft, group));
    if (itemCount < ITEMS_PER_YIELD) continue;
    itemCount = 0;
    await yieldToEventLoop(options, (index + 1) / groups.length);
  }
  return draft;
}
