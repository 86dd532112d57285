import { chunk, groupBy, uniq } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { getMonth } from '../../../model/dates';
import { yieldToEventLoop, type WorkOptions } from '../../../model/progress';
import { describeSource } from '../rules/describeSource';
import { LedgerDraft } from '../rules/reconcile/ledgerDraft';
import { getDerivationContext } from './getDerivationContext';
import {
  IN_JSON_LIST,
  selectNearbyIds,
  selectRefundedIds,
  type Credit,
  type Probe,
} from './selectWindowIds';

const ITEMS_PER_YIELD = 500;

async function loadMissing(reader: Reader, draft: LedgerDraft, rows: readonly { id: string }[]) {
  const ids = rows.map(({ id }) => id).filter((id) => !draft.findTransaction(id));
  const transactions = await reader.selectRecords('transactions', `WHERE id ${IN_JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
  draft.addStored(transactions);
  return transactions;
}

function describeCredit({ source, direction }: Probe): Credit {
  const { date, amount, ref } = source;
  return {
    date,
    amount,
    ref,
    merchant: describeSource(source, { direction, isCard: false }).merchant,
  };
}

/** Returns the number of transactions that it added to `draft`. */
async function loadWindow(
  reader: Reader,
  draft: LedgerDraft,
  probes: readonly Probe[],
): Promise<number> {
  const accountIds = probes.every(({ source }) => source.accountIds)
    ? uniq(probes.flatMap(({ source }) => source.accountIds ?? []))
    : draft.accounts.map(({ id }) => id);
  const nearby = await loadMissing(
    reader,
    draft,
    await selectNearbyIds(reader, probes, accountIds),
  );
  // A stored credit looks for its debit again when a new source joins it.
  const credits = [
    ...probes.filter(({ direction }) => direction === 'credit').map(describeCredit),
    ...nearby.filter(
      ({ direction, linkedId, accountId }) =>
        direction === 'credit' && linkedId === null && accountIds.includes(accountId),
    ),
  ];
  if (credits.length === 0) return nearby.length;
  const debits = await loadMissing(
    reader,
    draft,
    await selectRefundedIds(reader, credits, accountIds),
  );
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
