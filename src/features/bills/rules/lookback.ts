import { addMonths, getMonth, type IsoDate } from '../../../model/dates';
import type { Bill } from '../../../model/records/bill';
import { addIntervals } from './schedule';

/** An older unpaid period lapses into history: by then the biller has billed its arrears again. */
const TRACKED_MONTH_COUNT = 6;

function getEarlierMonthStart(today: IsoDate, monthCount: number): IsoDate {
  return `${addMonths(getMonth(today), -monthCount)}-01`;
}

export function getTrackingStart(today: IsoDate): IsoDate {
  return getEarlierMonthStart(today, TRACKED_MONTH_COUNT);
}

/** The oldest tracked period may have been billed and paid in the month before it. */
export function getSearchStart(today: IsoDate): IsoDate {
  return getEarlierMonthStart(today, TRACKED_MONTH_COUNT + 1);
}

/** Each tracked period is compared with the same month of the year before. */
export function getDefaultHistoryStart(today: IsoDate): IsoDate {
  return getEarlierMonthStart(getSearchStart(today), 12);
}

/** A prepaid plan's due dates depend on every recharge since its first. */
export function getHistoryStart({ schedule }: Bill, today: IsoDate): IsoDate {
  const start = getDefaultHistoryStart(today);
  const planStart = addIntervals(schedule, schedule.firstDueDate, -1);
  return schedule.unit === 'day' && planStart < start ? planStart : start;
}
