import type { CardPeriod } from '../../../model/cardPeriod';
import {
  addDays,
  addMonths,
  getDateInMonth,
  getDayOfMonth,
  getMonth,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '../../../model/dates';
import type { Card } from '../../../model/records/card';

export type CardCalendar = Pick<Card, 'statementDay' | 'anniversary'>;

/** A cycle that closes on this day is the calendar month. */
export const MONTH_END_DAY = 31;

function getClosingMonth(date: IsoDate, closingDay: number): IsoMonth {
  return addMonths(getMonth(date), getDayOfMonth(date) <= closingDay ? 0 : 1);
}

/** The period of `monthCount` months that contains `date`. One of them closes in each December. */
export function getAlignedPeriod(date: IsoDate, monthCount: number, closingDay: number): DateRange {
  const closingMonth = getClosingMonth(date, closingDay);
  const monthsToDecember = 12 - Number(closingMonth.slice(5));
  const lastMonth = addMonths(closingMonth, monthsToDecember % monthCount);
  return {
    start: addDays(getDateInMonth(addMonths(lastMonth, -monthCount), closingDay), 1),
    end: getDateInMonth(lastMonth, closingDay),
  };
}

/** The cycle that contains `date`. Its `end` is the statement date. */
export function getStatementCycle(date: IsoDate, statementDay: number): DateRange {
  return getAlignedPeriod(date, 1, statementDay);
}

/** The card year that contains `date`. It starts on the day and month of `anniversary`. */
export function getCardYear(date: IsoDate, anniversary: IsoDate): DateRange {
  const day = getDayOfMonth(anniversary);
  const month = `${date.slice(0, 4)}-${anniversary.slice(5, 7)}`;
  const startMonth = getDateInMonth(month, day) <= date ? month : addMonths(month, -12);
  return {
    start: getDateInMonth(startMonth, day),
    end: addDays(getDateInMonth(addMonths(startMonth, 12), day), -1),
  };
}

/** The first anniversary after `today`. */
export function getRenewalDate(today: IsoDate, anniversary: IsoDate): IsoDate {
  return addDays(getCardYear(today, anniversary).end, 1);
}

/**
 * The `period` that contains `date`. Without a statement day or an anniversary, a period that
 * depends on it is the calendar period of the same length.
 */
export function getPeriodRange(period: CardPeriod, date: IsoDate, card: CardCalendar): DateRange {
  const statementDay = card.statementDay ?? MONTH_END_DAY;
  switch (period) {
    case 'month':
      return getAlignedPeriod(date, 1, MONTH_END_DAY);
    case 'cycle':
      return getStatementCycle(date, statementDay);
    case 'quarter':
      return getAlignedPeriod(date, 3, MONTH_END_DAY);
    case 'statementQuarter':
      return getAlignedPeriod(date, 3, statementDay);
    case 'halfYear':
      return getAlignedPeriod(date, 6, MONTH_END_DAY);
    case 'year':
      return getAlignedPeriod(date, 12, MONTH_END_DAY);
    case 'cardYear':
      return card.anniversary
        ? getCardYear(date, card.anniversary)
        : getPeriodRange('year', date, card);
  }
}
