import { formatMonth } from '../../../model/dateFormats';
import {
  addMonths,
  addMonthsToDate,
  getMonth,
  getMonthRange,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '../../../model/dates';
import { formatWholeRupees, toPaise, type Paise } from '../../../model/money';

const HALF_RUPEE = 50;

export interface Comparison {
  trend: 'up' | 'down' | 'neutral';
  text: string;
}

/** The month before `month`, cut off at today's day while `month` is in progress. */
export function getComparisonRange(month: IsoMonth, today: IsoDate): DateRange {
  const previousRange = getMonthRange(addMonths(month, -1));
  return month === getMonth(today)
    ? { ...previousRange, end: addMonthsToDate(today, -1) }
    : previousRange;
}

/** Returns null when the earlier period has no spend, which usually means no recorded history. */
export function compareSpend(
  total: Paise,
  previous: { total: Paise; range: DateRange },
): Comparison | null {
  if (previous.total <= 0) return null;
  const { end } = previous.range;
  const isWholeMonth = end === getMonthRange(getMonth(end)).end;
  const period = isWholeMonth ? `in ${formatMonth(getMonth(end))}` : 'this time last month';
  const difference = toPaise(Math.abs(total - previous.total));
  if (difference < HALF_RUPEE) return { trend: 'neutral', text: `The same as ${period}` };
  return total > previous.total
    ? { trend: 'up', text: `${formatWholeRupees(difference)} more than ${period}` }
    : { trend: 'down', text: `${formatWholeRupees(difference)} less than ${period}` };
}
