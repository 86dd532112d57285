import { MONTH_NAMES } from './data/monthNames';
import { createDate, isInRange, isValidDate, type IsoDate } from './dates';

// A year outside this range is a typing mistake.
const PLAUSIBLE_DATES = { start: '1970-01-01', end: '2099-12-31' };

const SEPARATED_DATE = /^(\d{1,2})[\s/.,-]+(\d{1,2}|[a-z]{3,9})[\s/.,-]+(\d{4}|\d\d)$/;
// A phone's number keypad may have no slash.
const COMPACT_DATE = /^(\d\d)(\d\d)(\d{4}|\d\d)$/;

/** Parses a day-first date such as "8/1/27", "08012027" or "8 Jan 2027", or an ISO date. */
export function parseTypedDate(text: string): IsoDate | null {
  const date = parseDateText(text.trim().toLowerCase());
  return date && isInRange(date, PLAUSIBLE_DATES) ? date : null;
}

function parseDateText(text: string): IsoDate | null {
  if (isValidDate(text)) return text;
  const [, day, month, year] = SEPARATED_DATE.exec(text) ?? COMPACT_DATE.exec(text) ?? [];
  if (!day || !month || !year) return null;
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
  return createDate(Number(year.padStart(4, '20')), monthNumber, Number(day));
}

/** "08/01/2027", the text of a date field. Null gives an empty field. */
export function formatDateInput(date: IsoDate | null): string {
  return date?.split('-').reverse().join('/') ?? '';
}
