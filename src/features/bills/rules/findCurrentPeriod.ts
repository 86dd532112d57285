import { countDaysBetween, getMonth, type IsoDate } from '../../../model/dates';
import { isSettled, type Period } from './period';
import { getIntervalDays } from './schedule';
import { extendTimeline, type Timeline } from './timeline';

/** A bill is issued at most this long, and this share of its interval, before it is due. */
const MAX_EARLY_DAYS = 30;
const MAX_EARLY_INTERVAL_SHARE = 2 / 3;

/** The period that a payment made on `date` is for. */
export function findCurrentPeriod(timeline: Timeline, date: IsoDate): Period | undefined {
  extendTimeline(timeline, ({ dueDate }) => dueDate >= date);
  const { periods, bill } = timeline;
  const nextIndex = periods.findIndex(({ dueDate }) => dueDate >= date);
  const next = periods[nextIndex];
  if (!next) return periods.at(-1);
  const previous = periods[nextIndex - 1];

  const isInMonthOf = ({ dueDate }: Period) =>
    bill.schedule.unit === 'month' && getMonth(dueDate) === getMonth(date);
  const daysEarly = countDaysBetween(date, next.dueDate);
  const maxDaysEarly = Math.min(
    MAX_EARLY_DAYS,
    getIntervalDays(bill.schedule) * MAX_EARLY_INTERVAL_SHARE,
  );

  if (isInMonthOf(next)) return next;
  if (daysEarly > maxDaysEarly) return previous;
  if (!previous || isSettled(previous)) return next;
  if (previous.isTracked) return isInMonthOf(previous) ? previous : next;
  return daysEarly < countDaysBetween(previous.dueDate, date) ? next : previous;
}
