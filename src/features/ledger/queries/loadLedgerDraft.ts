import { chunk, groupBy, partition, uniq } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { getMonth } from '../../../model/dates';
import { yieldToEventLoop, type WorkOptions } from '../../../model/progress';
import { describeSource } from '../rules/describeSource';
import { LedgerDraft } from '../rules/reconcile/ledgerDraft';
import { getDerivationContext } from './getDerivationContext';
import {
  IN_JSON_LIST,
  selectNearbyIds,
  selectRefundedDebitIds,
  selectRefundIds,
  type Credit,
  type Probe,
} from './selectWindowIds';

const ITEMS_PER_YIELD = 500;

interface LoadOptions extends WorkOptions {
  /** The transactions that the caller will remove or discard, whose refunds need another debit. */
  excludedIds?: readonly string[];
}

/** Adds the transactions with `ids` to `draft` where it lacks them, and returns all of them. */
async function loadTransactions(reader: Reader, draft: LedgerDraft, ids: readonly string[]) {
  const missingIds = ids.filter((id) => !draft.findTransaction(id));
  if (missingIds.length > 0) {
    const params = [JSON.stringify(missingIds)];
    draft.addStored(await reader.selectRecords('transactions', `WHERE id ${IN_JSON_LIST}`, params));
  }
  return ids.flatMap((id) => draft.findTransaction(id) ?? []);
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

/** Returns the approximate number of transactions that it read. */
async function loadWindow(
  reader: Reader,
  draft: LedgerDraft,
  probes: readonly Probe[],
  { excludedIds = [] }: LoadOptions,
): Promise<number> {
  const accountIds = probes.every(({ source }) => source.accountIds)
    ? uniq(probes.flatMap(({ source }) => source.accountIds ?? []))
    : draft.accounts.map(({ id }) => id);
  const loadRows = (rows: readonly { id: string }[]) =>
    loadTransactions(
      reader,
      draft,
      rows.map(({ id }) => id),
    );
  const nearby = await loadRows(await selectNearbyIds(reader, probes, accountIds));

  const [debitProbes, creditProbes] = partition(probes, ({ direction }) => direction === 'debit');
  const debits = debitProbes.map(({ source }) => source);
  const refunds =
    debits.length > 0 ? await loadRows(await selectRefundIds(reader, debits, accountIds)) : [];
  // A new transaction replaces a link only after comparison with the linked one.
  const linkedIds = [...nearby, ...refunds].flatMap(
    ({ linkedId, suggestedLinkId }) => linkedId ?? suggestedLinkId ?? [],
  );
  await loadTransactions(reader, draft, linkedIds);

  // A stored credit looks for its debit again when a new source joins it.
  const credits = [
    ...creditProbes.map(describeCredit),
    ...nearby.filter(
      ({ direction, linkedId, accountId }) =>
        direction === 'credit' && linkedId === null && accountIds.includes(accountId),
    ),
  ];
  if (credits.length > 0)
    await loadRows(await selectRefundedDebitIds(reader, credits, { accountIds, excludedIds }));
  return nearby.length + refunds.length;
}

/** Loads every transaction that can affect how `probes` reconcile, and few others. */
export async function loadLedgerDraft(
  reader: Reader,
  probes: readonly Probe[],
  options: LoadOptions = {},
): Promise<LedgerDraft> {
  const { accounts, learnedCategories } = await getDerivationContext(reader);
  const draft = new LedgerDraft(accounts, learnedCategories);
  const months = Object.values(groupBy(probes, ({ source }) => getMonth(source.date)));
  const groups = months.flatMap((month) => chunk(month, ITEMS_PER_YIELD));
  let itemCount = 0;
  for (const [index, group] of groups.entries()) {
    itemCount += group.length + (await loadWindow(reader, draft, group, options));
    if (itemCount < ITEMS_PER_YIELD) continue;
    itemCount = 0;
    await yieldToEventLoop(options, (index + 1) / groups.length);
  }
  return draft;
}
