import { partition, sumBy } from 'es-toolkit';

import { sumPaise, type Paise } from '../../../model/money';

const MAX_SLICE_COUNT = 5;

/** The spend of a category, an account or a merchant. */
export interface SpendEntry {
  /** One key, or several where entries were merged. */
  keys: string[];
  name: string;
  icon: string;
  /** Negative when refunds exceed purchases. */
  amount: Paise;
  count: number;
}

/** Adds each entry's fraction of the sum of the positive amounts. */
export function addShares<Entry extends { amount: Paise }>(
  entries: readonly Entry[],
): (Entry & { share: number })[] {
  const positiveTotal = sumBy(entries, ({ amount }) => Math.max(0, amount));
  return entries.map((entry) => ({
    ...entry,
    share: entry.amount > 0 ? entry.amount / positiveTotal : 0,
  }));
}

/**
 * Keeps the five largest of `entries`, which are in descending order, and merges the smaller ones.
 * Net refunds stay apart, since a donut cannot draw them.
 */
export function mergeSmallEntries(entries: readonly SpendEntry[]): SpendEntry[] {
  const [positiveEntries, refundedEntries] = partition(entries, ({ amount }) => amount > 0);
  const smallEntries = positiveEntries.slice(MAX_SLICE_COUNT);
  if (smallEntries.length <= 1) return [...entries];
  const mergedEntry = {
    keys: smallEntries.flatMap(({ keys }) => keys),
    name: `${smallEntries.length} more categories`,
    icon: 'dots-horizontal',
    amount: sumPaise(smallEntries.map(({ amount }) => amount)),
    count: sumBy(smallEntries, ({ count }) => count),
  };
  return [...positiveEntries.slice(0, MAX_SLICE_COUNT), mergedEntry, ...refundedEntries];
}

export function formatShare(share: number): string {
  const percent = Math.round(share * 100);
  return percent === 0 ? 'Under 1%' : `${percent}%`;
}
