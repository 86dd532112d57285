import { sortBy } from 'es-toolkit';

import {
  addDays,
  addMonths,
  getMonth,
  getMonthRange,
  toLedgerDate,
  type DateRange,
  type IsoDate,
} from '../../../model/dates';
import type { RewardProgram } from '../../../model/records/rewardProgram';
import type { PointsNotice } from './replayPoints';

/** How far back points that never expire are estimated while no balance is known. */
const MAX_ESTIMATE_MONTHS = 36;
/** A refund in this many months after a purchase can still reduce that purchase's lot. */
const REFUND_MONTHS = 2;

function getMonthStartBefore(date: IsoDate, monthCount: number): IsoDate {
  return getMonthRange(addMonths(getMonth(date), -monthCount)).start;
}

/** The dates whose earnings affect the lots that are valid on `today`. */
export function getEarningsRange(
  { pointValidityMonths: validityMonths, pointsSnapshotAt }: RewardProgram,
  notices: readonly PointsNotice[],
  today: IsoDate,
): DateRange {
  const sortedNotices = sortBy(notices, ['observedAt']);
  const balanceAt = sortedNotices.filter(({ event }) => event === 'balance').at(-1)?.observedAt;
  if (validityMonths === null) {
    const knownAt = balanceAt ?? pointsSnapshotAt;
    const start = knownAt ? toLedgerDate(knownAt) : getMonthStartBefore(today, MAX_ESTIMATE_MONTHS);
    return { start, end: today };
  }

  // A notice corrects the lots that were valid on its date, some of which have since expired.
  const validSince = getMonthStartBefore(today, validityMonths);
  const firstCorrectionDate = sortedNotices
    .filter(({ observedAt }) => observedAt >= (balanceAt ?? 0))
    .map(({ observedAt }) => toLedgerDate(observedAt))
    .find((date) => date >= validSince);
  const start = getMonthStartBefore(firstCorrectionDate ?? today, validityMonths);
  const snapshotDate = toLedgerDate(pointsSnapshotAt ?? 0);
  return { start: snapshotDate > start ? snapshotDate : start, end: today };
}

/** The dates whose earnings expire within `range`, which starts today, or reduce those that do. */
export function getExpiringEarningsRange(
  program: RewardProgram,
  range: DateRange,
): DateRange | null {
  if (program.pointValidityMonths === null) return null;
  const { start } = getEarningsRange(program, [], range.start);
  const lastExpiryMonth = addMonths(getMonth(addDays(range.end, 1)), -1);
  const { end } = getMonthRange(
    addMonths(lastExpiryMonth, REFUND_MONTHS - program.pointValidityMonths),
  );
  return { start, end };
}
