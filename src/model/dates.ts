import { type } from 'arktype';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar date in India, YYYY-MM-DD. String order is date order. */
export type IsoDate = string;
/** A calendar month, YYYY-MM. */
export type IsoMonth = string;
/** Both ends are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has no daylight saving time. UTC arithmetic with this offset gives the same result in
// every device time zone, which the local-time functions of date-fns do not.
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

function formatUtcDate(instant: Instant): IsoDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function isValidDate(text: string): boolean {
  // Hermes's Date.parse rolls a month over 12 into the next year, so the pattern checks the month.
  const instant = /^\d{4}-(?:0[1-9]|1[0-2])-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return new Date(instant).getUTCDate() === getDayOfMonth(text);
}

// A predicate that takes arktype's context would put every record on its slow validation path.
export const isoDateSchema = type('string')
  .narrow(isValidDate)
  .configure({ expected: 'a date in the form YYYY-MM-DD' }, 'predicate');
export const instantSchema = type('0 <= number.integer < 253402300800000');

/** Returns null when the parts name no real date. `month` is 1 to 12. */
export function createDate(year: number, month: number, day: number): IsoDate | null {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return isValidDate(date) ? date : null;
}

export function toLedgerDate(instant: Instant): IsoDate {
  return formatUtcDate(instant + INDIA_OFFSET_MS);
}

/** The instant at which `date` begins in India. */
export function getStartOfDay(date: IsoDate): Instant {
  return Date.parse(date) - INDIA_OFFSET_MS;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const monthIndex = Number(month.slice(5, 7)) - 1 + monthCount;
  return getMonth(formatUtcDate(Date.UTC(Number(month.slice(0, 4)), monthIndex)));
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { start: `${month}-01`, end: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Clamps `day` to the length of `month`: day 31 of February is its last day. */
export function getDateInMonth(month: IsoMonth, day: number): IsoDate {
  const date = `${month}-${String(day).padStart(2, '0')}`;
  return isValidDate(date) ? date : getMonthRange(month).end;
}

export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return getDateInMonth(addMonths(getMonth(date), monthCount), getDayOfMonth(date));
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}
