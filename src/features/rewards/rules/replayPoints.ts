import { sortBy } from 'es-toolkit';

import { getMonth, toLedgerDate, type Instant, type IsoDate } from '../../../model/dates';
import type { NoticeOfKind } from '../../../model/records/notice';
import {
  applyBalance,
  applyStatedExpiry,
  createEstimatedLot,
  deductPoints,
  removeExpiredLots,
  sortByExpiry,
  type Lot,
} from './pointsLots';
import { CENTIPOINTS_PER_POINT } from './rewardRate';

export type PointsNotice = Pick<
  NoticeOfKind<'points'>,
  'event' | 'points' | 'expiresOn' | 'observedAt'
>;

export interface PointsEarning {
  date: IsoDate;
  occurredAt: Instant;
  /** Negative for a refund. */
  centipoints: number;
}

interface PointsActivity {
  storedLots: readonly Lot[];
  /** The estimated earnings and the bank's notices since `storedLots` were stored. */
  earnings: readonly PointsEarning[];
  notices: readonly PointsNotice[];
  validityMonths: number | null;
}

function applyNotice(lots: readonly Lot[], notice: PointsNotice, validityMonths: number | null) {
  const { event, points, expiresOn } = notice;
  const lot = createEstimatedLot(points, toLedgerDate(notice.observedAt), validityMonths);
  const validLots = removeExpiredLots(lots, lot.earnedOn);
  if (event === 'balance') return applyBalance(validLots, lot);
  if (event === 'earned') return points > 0 ? [...validLots, lot] : validLots;
  if (expiresOn === null) return validLots;
  return applyStatedExpiry(validLots, { ...lot, expiresOn, isEstimate: false });
}

/** The lots that are valid on `today`, earliest expiry first. A month's earnings form one lot. */
export function replayPoints(activity: PointsActivity, today: IsoDate): Lot[] {
  const { validityMonths } = activity;
  let lots = [...activity.storedLots];
  let pending = { centipoints: 0, date: today };

  // A fraction of a point stays pending. A net refund comes out of the newest lots.
  function flushPendingPoints(): void {
    const points = Math.floor(pending.centipoints / CENTIPOINTS_PER_POINT);
    pending.centipoints -= points * CENTIPOINTS_PER_POINT;
    if (points > 0) lots.push(createEstimatedLot(points, pending.date, validityMonths));
    if (points < 0) lots = deductPoints(sortByExpiry(lots).reverse(), -points);
  }

  const events = sortBy(
    [
      ...activity.earnings,
      ...activity.notices.map((notice) => ({ occurredAt: notice.observedAt, notice })),
    ],
    ['occurredAt'],
  );
  for (const event of events) {
    if ('notice' in event) {
      flushPendingPoints();
      lots = applyNotice(lots, event.notice, validityMonths);
    } else {
      if (getMonth(event.date) !== getMonth(pending.date)) flushPendingPoints();
      pending = { centipoints: pending.centipoints + event.centipoints, date: event.date };
    }
  }
  flushPendingPoints();
  return sortByExpiry(removeExpiredLots(lots, today));
}
