import { groupBy, orderBy } from 'es-toolkit';

import type { IsoDate } from '../../../../model/dates';
import type { Transaction } from '../../../../model/records/transaction';
import { hasSharedReference } from './comparisons';
import { findRow, type DuplicateMatch } from './findDuplicates';

/** Takes each of `matches`, in order, of which neither transaction is taken yet. */
function selectOneToOne(matches: readonly DuplicateMatch[]): DuplicateMatch[] {
  const selected: DuplicateMatch[] = [];
  const takenIds = new Set<string>();
  for (const match of matches) {
    if (takenIds.has(match.candidate.id) || takenIds.has(match.existing.id)) continue;
    takenIds.add(match.candidate.id).add(match.existing.id);
    selected.push(match);
  }
  return selected;
}

/** Equal for matches that differ only in their dates. A confirmed match has a key of its own. */
function getSeriesKey({ candidate, existing }: DuplicateMatch): string {
  const isConfirmed =
    hasSharedReference(candidate, existing) ||
    (candidate.reportedBalance !== null && candidate.reportedBalance === existing.reportedBalance);
  if (isConfirmed) return `${candidate.id} ${existing.id}`;
  return [candidate.amount, candidate.merchant, existing.amount, existing.merchant].join('|');
}

function getPostingDate({ candidate, existing }: DuplicateMatch): IsoDate {
  return (findRow(candidate) ?? findRow(existing) ?? candidate).date;
}

/**
 * When equal daily payments all post late, each row ranks the next payment's alert best, and the
 * last row is left over. Such a series is paired again, latest row first, where that pairs more.
 */
function realignSeries(
  matches: readonly DuplicateMatch[],
  selected: readonly DuplicateMatch[],
): DuplicateMatch[] {
  const selectedBySeries = groupBy(selected, getSeriesKey);
  const seriesKeysById = new Map<string, string>();
  for (const [key, pairs] of Object.entries(selectedBySeries)) {
    for (const { candidate, existing } of pairs)
      seriesKeysById.set(candidate.id, key).set(existing.id, key);
  }
  const matchesBySeries = groupBy(matches, getSeriesKey);

  return Object.entries(selectedBySeries).flatMap(([key, pairs]) => {
    const available = (matchesBySeries[key] ?? []).filter(({ candidate, existing }) =>
      [candidate, existing].every(({ id }) => (seriesKeysById.get(id) ?? key) === key),
    );
    const realigned = selectOneToOne(orderBy(available, [getPostingDate, 'rank'], ['desc', 'asc']));
    if (realigned.length <= pairs.length) return pairs;
    for (const { candidate, existing } of realigned)
      seriesKeysById.set(candidate.id, key).set(existing.id, key);
    return realigned;
  });
}

/** Pairs candidates with transactions one to one, best rank first. Keyed by candidate id. */
export function assignDuplicates(matches: readonly DuplicateMatch[]): Map<string, Transaction> {
  const selected = selectOneToOne([...matches].sort((first, second) => first.rank - second.rank));
  const candidateCount = new Set(matches.map(({ candidate }) => candidate.id)).size;
  const pairs = selected.length < candidateCount ? realignSeries(matches, selected) : selected;
  return new Map(pairs.map(({ candidate, existing }) => [candidate.id, existing]));
}
