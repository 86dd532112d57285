import { partition, sortBy, sumBy } from 'es-toolkit';

import { addMonths, getMonth, getMonthRange, type IsoDate } from '../../../model/dates';
import type { PointsLot } from '../../../model/records/pointsLot';

export type Lot = Omit<PointsLot, 'id' | 'cardId'>;

const NO_EXPIRY_SORT_KEY = '9999-12-31';

export function sumPoints(lots: readonly Lot[]): number {
  return sumBy(lots, ({ points }) => points);
}

/** The points of one month are assumed to expire together, at the end of a month. */
export function estimateExpiry(earnedOn: IsoDate, validityMonths: number | null): IsoDate | null {
  if (validityMonths === null) return null;
  return getMonthRange(addMonths(getMonth(earnedOn), validityMonths)).end;
}

export function createEstimatedLot(
  points: number,
  earnedOn: IsoDate,
  validityMonths: number | null,
): Lot {
  return {
    points,
    earnedOn,
    expiresOn: estimateExpiry(earnedOn, validityMonths),
    isEstimate: true,
  };
}

export function removeExpiredLots(lots: readonly Lot[], date: IsoDate): Lot[] {
  return lots.filter(({ expiresOn }) => expiresOn === null || expiresOn >= date);
}

export function sortByExpiry(lots: readonly Lot[]): Lot[] {
  return sortBy(lots, [({ expiresOn }) => expiresOn ?? NO_EXPIRY_SORT_KEY, 'earnedOn']);
}

/** Takes `points` from `lots` in their order, or all of them when they hold fewer. */
export function deductPoints(lots: readonly Lot[], points: number): Lot[] {
  let remainingPoints = Math.max(points, 0);
  return lots.flatMap((lot) => {
    const deductedPoints = Math.min(lot.points, remainingPoints);
    remainingPoints -= deductedPoints;
    return deductedPoints < lot.points ? [{ ...lot, points: lot.points - deductedPoints }] : [];
  });
}

/** Uses the lot that expires first. */
export function redeemFromLots(lots: readonly Lot[], points: number): Lot[] {
  return deductPoints(sortByExpiry(lots), points);
}

/** Treats a shortfall against `balance.points` as redeemed, and a surplus as part of `balance`. */
export function applyBalance(lots: readonly Lot[], balance: Lot): Lot[] {
  const surplus = balance.points - sumPoints(lots);
  return surplus > 0 ? [...lots, { ...balance, points: surplus }] : redeemFromLots(lots, -surplus);
}

/**
 * Replaces the lots that expire in the month of `stated` with it. Where the bank states more
 * points than those lots held, the difference moves from later lots.
 */
export function applyStatedExpiry(
  lots: readonly Lot[],
  stated: Lot & { expiresOn: IsoDate },
): Lot[] {
  const { start, end } = getMonthRange(getMonth(stated.expiresOn));
  const getExpiry = ({ expiresOn }: Lot) => expiresOn ?? NO_EXPIRY_SORT_KEY;
  const [earlierLots, otherLots] = partition(lots, (lot) => getExpiry(lot) < start);
  const [replacedLots, laterLots] = partition(otherLots, (lot) => getExpiry(lot) <= end);
  return [
    ...earlierLots,
    ...(stated.points > 0 ? [stated] : []),
    ...redeemFromLots(laterLots, stated.points - sumPoints(replacedLots)),
  ];
}
