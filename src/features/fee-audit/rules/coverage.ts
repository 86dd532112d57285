import { sortBy } from 'es-toolkit';

import { addDays, countDaysBetween, type DateRange } from '../../../model/dates';

/** A file that states no period covers only its first to its last row, which leaves short gaps. */
const MAX_IGNORED_GAP_DAYS = 10;

/** The parts of `range` that no imported statement covers, oldest first. */
export function listUncoveredRanges(periods: readonly DateRange[], range: DateRange): DateRange[] {
  const gaps: DateRange[] = [];
  let start = range.start;
  for (const period of sortBy(periods, ['start'])) {
    if (period.end < start || period.start > range.end) continue;
    gaps.push({ start, end: addDays(period.start, -1) });
    start = addDays(period.end, 1);
  }
  gaps.push({ start, end: range.end });
  return gaps.filter((gap) => countDaysBetween(gap.start, gap.end) >= MAX_IGNORED_GAP_DAYS);
}

export function isRangeCovered(periods: readonly DateRange[], range: DateRange): boolean {
  return listUncoveredRanges(periods, range).length === 0;
}
