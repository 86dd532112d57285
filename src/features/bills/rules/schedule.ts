import {
  addDays,
  addMonths,
  countDaysBetween,
  getDateInMonth,
  getDayOfMonth,
  getMonth,
  type IsoDate,
} from '../../../model/dates';
import type { Schedule } from '../../../model/records/bill';

const MEAN_DAYS_PER_MONTH = 365 / 12;

export type Cadence = Pick<Schedule, 'unit' | 'interval'>;

export const MONTHLY: Cadence = { unit: 'month', interval: 1 };

export function isMonthly({ unit, interval }: Cadence): boolean {
  return unit === 'month' && interval === 1;
}

export function createSchedule({ unit, interval }: Cadence, firstDueDate: IsoDate): Schedule {
  return unit === 'day'
    ? { unit, interval, firstDueDate }
    : { unit, interval, firstDueDate, dueDay: getDayOfMonth(firstDueDate) };
}

/** A new monthly bill starts with the current month, even when its due day has passed. */
export function createMonthlySchedule(dueDay: number, today: IsoDate): Schedule {
  return {
    unit: 'month',
    interval: 1,
    dueDay,
    firstDueDate: getDateInMonth(getMonth(today), dueDay),
  };
}

/** `intervalCount` may be negative. */
export function addIntervals(schedule: Schedule, dueDate: IsoDate, intervalCount: number): IsoDate {
  const unitCount = schedule.interval * intervalCount;
  return schedule.unit === 'day'
    ? addDays(dueDate, unitCount)
    : getDateInMonth(addMonths(getMonth(dueDate), unitCount), schedule.dueDay);
}

export function getIntervalDays({ unit, interval }: Cadence): number {
  return unit === 'day' ? interval : interval * MEAN_DAYS_PER_MONTH;
}

export function countDaysApart(first: IsoDate, second: IsoDate): number {
  return Math.abs(countDaysBetween(first, second));
}

/** The first date of `schedule` on or after `date`. It may precede `firstDueDate`. */
export function findDueDateFrom(schedule: Schedule, date: IsoDate): IsoDate {
  const { firstDueDate } = schedule;
  const intervalCount = Math.round(
    countDaysBetween(firstDueDate, date) / getIntervalDays(schedule),
  );
  const nearestDate = addIntervals(schedule, firstDueDate, intervalCount);
  return nearestDate >= date ? nearestDate : addIntervals(schedule, nearestDate, 1);
}
