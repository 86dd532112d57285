import { groupBy } from 'es-toolkit';

import { countDaysBetween, type IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';
import { sumPoints, type Lot } from './pointsLots';
import { formatPoints } from './rewardText';

export const EXPIRY_WARNING_DAYS = 30;

export interface PointsExpiry {
  expiresOn: IsoDate;
  points: number;
  value: Paise;
  isEstimate: boolean;
}

/** One entry for each expiry date, in the order of `lots`. `pointValue` is in paise. */
export function groupByExpiry(lots: readonly Lot[], pointValue: number): PointsExpiry[] {
  const expiringLots = lots.filter(({ expiresOn }) => expiresOn !== null);
  const lotsByDate = groupBy(expiringLots, ({ expiresOn }) => String(expiresOn));
  return Object.entries(lotsByDate).map(([expiresOn, dateLots]) => {
    const points = sumPoints(dateLots);
    const isEstimate = dateLots.some((lot) => lot.isEstimate);
    return { expiresOn, points, value: toPaise(points * pointValue), isEstimate };
  });
}

/** "About 1,200 points expire" */
export function describeExpiry({ points, isEstimate }: PointsExpiry): string {
  const verb = points === 1 ? 'expires' : 'expire';
  return `${isEstimate ? 'About ' : ''}${formatPoints(points)} ${verb}`;
}

export function isExpiringSoon({ expiresOn }: PointsExpiry, today: IsoDate): boolean {
  return countDaysBetween(today, expiresOn) <= EXPIRY_WARNING_DAYS;
}
