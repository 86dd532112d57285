import {
  addDays,
  createDate,
  DAY_MS,
  getStartOfDay,
  toLedgerDate,
  type Instant,
  type IsoDate,
} from '../../../../../model/dates';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const DAY_OFFSETS = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
]);
const DATE_PARTS = new RegExp(`\\d+|${MONTHS.join('|')}`, 'g');
const TIME_PARTS = /^(\d+)[:.](\d\d)(?:[:.](\d\d))?/;

/** How far after its message a due date with no year may be. */
const MAX_DUE_DAYS_AHEAD = 180;

function countDaysAhead(date: IsoDate, receivedAt: Instant): number {
  return Math.ceil((getStartOfDay(date) - receivedAt) / DAY_MS);
}

function parseMonth(part: string): number {
  return MONTHS.indexOf(part) + 1 || Number(part);
}

function parseParts(year: string, month: string, day: string): IsoDate | null {
  return createDate(Number(year.padStart(4, '20')), parseMonth(month), Number(day));
}

/** The latest date with this day and month that is at most `maxDaysAhead` after `receivedAt`. */
function inferYear(
  parts: readonly string[],
  receivedAt: Instant,
  maxDaysAhead: number,
): IsoDate | null {
  const [first = '', second = ''] = parts;
  const latest = addDays(toLedgerDate(receivedAt), maxDaysAhead);
  const latestYear = Number(latest.slice(0, 4));
  const dates = [String(latestYear), String(latestYear - 1)].map(
    (year) => parseParts(year, second, first) ?? parseParts(year, first, second),
  );
  return dates.find((date) => date !== null && date <= latest) ?? null;
}

function parseDate(text: string, receivedAt: Instant, maxDaysAhead: number): IsoDate | null {
  const dayOffset = DAY_OFFSETS.get(text);
  if (dayOffset !== undefined) return addDays(toLedgerDate(receivedAt), dayOffset);

  const parts = text.match(DATE_PARTS) ?? [];
  const [first = '', second = '', third] = parts;
  if (third === undefined) return inferYear(parts, receivedAt, maxDaysAhead);
  if (first.length === 4) return parseParts(first, second, third);

  const isNearArrival = (date: IsoDate | null) =>
    date !== null && Math.abs(countDaysAhead(date, receivedAt)) <= 1;
  const dayFirst = parseParts(third, second, first);
  if (isNearArrival(dayFirst)) return dayFirst;
  // India writes the day first. Another order must be the only valid one, or match the arrival.
  const monthFirst = parseParts(third, first, second);
  return (
    [monthFirst, parseParts(first, second, third)].find(isNearArrival) ?? dayFirst ?? monthFirst
  );
}

/** Parses the text of a `date` token for something that has happened. A later date gives null. */
export function parsePastDate(text: string, receivedAt: Instant): IsoDate | null {
  // One day ahead allows for a bank's clock that has passed midnight before the phone's.
  const date = parseDate(text, receivedAt, 1);
  return date !== null && countDaysAhead(date, receivedAt) <= 1 ? date : null;
}

/** Parses the text of a `date` token for a deadline, which may have passed. */
export function parseDueDate(text: string, receivedAt: Instant): IsoDate | null {
  return parseDate(text, receivedAt, MAX_DUE_DAYS_AHEAD);
}

/** Converts the text of a `time` token to HH:MM or HH:MM:SS on the 24-hour clock. */
export function parseTime(text: string): string | null {
  const [, hourText = '', minute = '', second] = TIME_PARTS.exec(text) ?? [];
  let hour = Number(hourText);
  if (text.endsWith('pm') && hour < 12) hour += 12;
  if (text.endsWith('am') && hour === 12) hour = 0;
  if (hour > 23 || Number(minute) > 59 || Number(second) > 59) return null;
  const time = `${String(hour).padStart(2, '0')}:${minute}`;
  return second === undefined ? time : `${time}:${second}`;
}
