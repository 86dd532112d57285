import {
  addDays,
  createDate,
  DAY_MS,
  getStartOfDay,
  toLedgerDate,
  type Instant,
  type IsoDate,
} from '../../../../../model/dates';
import { parseDigits } from '../tokens/digits';

/** `month` is 1 to 12. The parts may name no real date. */
interface DateParts {
  year: number;
  month: number;
  day: number;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const DATE_FIELDS = new RegExp(`\\d+|${MONTHS.join('|')}`, 'g');
const INDIA_EPOCH = getStartOfDay('1970-01-01');

/** Allows for a bank's clock that has passed midnight before the phone's. */
const MAX_PAST_DAYS_AHEAD = 1;
/** How far after its message a due date with no year may be. */
const MAX_DUE_DAYS_AHEAD = 180;

function countDaysAhead({ year, month, day }: DateParts, receivedAt: Instant): number {
  return Math.ceil((INDIA_EPOCH + Date.UTC(year, month - 1, day) - receivedAt) / DAY_MS);
}

function parseParts(yearText: string, monthText: string, dayText: string): DateParts {
  const year = parseDigits(yearText);
  const month = parseDigits(monthText) || MONTHS.indexOf(monthText) + 1;
  return { year: year < 100 ? 2000 + year : year, month, day: parseDigits(dayText) };
}

function isPlausible({ month, day }: DateParts): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= 31;
}

/** India writes the day first. Another order must be the only plausible one, or match the arrival. */
function chooseOrder(
  [first = '', second = '', third = '']: readonly string[],
  receivedAt: Instant,
): DateParts {
  if (first.length === 4) return parseParts(first, second, third);
  const dayFirst = parseParts(third, second, first);
  if (isNearArrival(dayFirst, receivedAt)) return dayFirst;
  const monthFirst = parseParts(third, first, second);
  const other = [monthFirst, parseParts(first, second, third)].find((parts) =>
    isNearArrival(parts, receivedAt),
  );
  return other ?? (isPlausible(dayFirst) ? dayFirst : monthFirst);
}

function isNearArrival(parts: DateParts, receivedAt: Instant): boolean {
  return isPlausible(parts) && Math.abs(countDaysAhead(parts, receivedAt)) <= 1;
}

/** The latest date with this day and month that is at most `maxDaysAhead` after `receivedAt`. */
function inferYear(
  fields: readonly string[],
  receivedAt: Instant,
  maxDaysAhead: number,
): DateParts {
  const nextYear = new Date(receivedAt).getUTCFullYear() + 1;
  const parts = chooseOrder([...fields, String(nextYear)], receivedAt);
  while (isPlausible(parts) && countDaysAhead(parts, receivedAt) > maxDaysAhead) parts.year--;
  return parts;
}

function parseRelativeDate(text: string, receivedAt: Instant): IsoDate {
  const today = toLedgerDate(receivedAt);
  return text === 'today' ? today : addDays(today, text === 'tomorrow' ? 1 : -1);
}

function parseDate(text: string, receivedAt: Instant, tense: 'past' | 'due'): IsoDate | null {
  const fields = text.match(DATE_FIELDS);
  if (fields === null) return parseRelativeDate(text, receivedAt);
  const maxDaysAhead = tense === 'past' ? MAX_PAST_DAYS_AHEAD : MAX_DUE_DAYS_AHEAD;
  const parts =
    fields.length === 2
      ? inferYear(fields, receivedAt, maxDaysAhead)
      : chooseOrder(fields, receivedAt);
  if (tense === 'past' && countDaysAhead(parts, receivedAt) > maxDaysAhead) return null;
  return createDate(parts.year, parts.month, parts.day);
}

/** Parses the text of a `date` token for something that has happened. A later date gives null. */
export function parsePastDate(text: string, receivedAt: Instant): IsoDate | null {
  return text === 'tomorrow' ? null : parseDate(text, receivedAt, 'past');
}

/** Parses the text of a `date` token for a deadline, which may have passed. */
export function parseDueDate(text: string, receivedAt: Instant): IsoDate | null {
  return parseDate(text, receivedAt, 'due');
}
