import { MONTH_NAMES } from '../../../../../model/data/monthNames';
import {
  addDays,
  createDate,
  DAY_MS,
  getStartOfDay,
  toLedgerDate,
  type Instant,
  type IsoDate,
} from '../../../../../model/dates';
import { listIntegers } from '../tokens/digits';

/** `month` is 1 to 12. The parts may name no real date. */
interface DateParts {
  year: number;
  month: number;
  day: number;
  /** The count of days after the message's arrival. NaN when `month` or `day` is out of range. */
  daysAhead: number;
}

const MONTHS = MONTH_NAMES.map((name) => name.slice(0, 3));
const MONTH_NAME = new RegExp(MONTHS.join('|'));
const INDIA_EPOCH = getStartOfDay('1970-01-01');

/** Allows for a bank's clock that has passed midnight before the phone's. */
const MAX_PAST_DAYS_AHEAD = 1;
/** How far after its message a due date with no year may be. */
const MAX_DUE_DAYS_AHEAD = 180;

function createParts(
  statedYear: number,
  month: number,
  day: number,
  receivedAt: Instant,
): DateParts {
  const year = statedYear < 100 ? 2000 + statedYear : statedYear;
  const isInRange = month >= 1 && month <= 12 && day >= 1 && day <= 31;
  const start = isInRange ? INDIA_EPOCH + Date.UTC(year, month - 1, day) : NaN;
  return { year, month, day, daysAhead: Math.ceil((start - receivedAt) / DAY_MS) };
}

/** The numbers of a date as written. A month's name becomes the second one. */
function listFields(text: string): number[] {
  const integers = listIntegers(text);
  const nameStart = integers.length < 3 ? text.search(MONTH_NAME) : -1;
  if (nameStart < 0) return integers;
  const [day = 0, year] = integers;
  const month = MONTHS.indexOf(text.slice(nameStart, nameStart + 3)) + 1;
  return year === undefined ? [day, month] : [day, month, year];
}

function isNearArrival({ daysAhead }: DateParts): boolean {
  return Math.abs(daysAhead) <= 1;
}

/** India writes the day first. Another order must be the only one in range, or match the arrival. */
function chooseOrder(
  [first = 0, second = 0, third = 0]: readonly number[],
  receivedAt: Instant,
): DateParts {
  if (first >= 100) return createParts(first, second, third, receivedAt);
  const dayFirst = createParts(third, second, first, receivedAt);
  if (isNearArrival(dayFirst)) return dayFirst;
  const monthFirst = createParts(third, first, second, receivedAt);
  const yearFirst = createParts(first, second, third, receivedAt);
  const fallback = Number.isNaN(dayFirst.daysAhead) ? monthFirst : dayFirst;
  return [monthFirst, yearFirst].find(isNearArrival) ?? fallback;
}

/** The latest date with this day and month that is at most `maxDaysAhead` after `receivedAt`. */
function inferYear(
  fields: readonly number[],
  receivedAt: Instant,
  maxDaysAhead: number,
): DateParts {
  const nextYear = new Date(receivedAt).getUTCFullYear() + 1;
  let parts = chooseOrder([...fields, nextYear], receivedAt);
  while (parts.daysAhead > maxDaysAhead)
    parts = createParts(parts.year - 1, parts.month, parts.day, receivedAt);
  return parts;
}

function parseRelativeDate(text: string, receivedAt: Instant): IsoDate {
  const today = toLedgerDate(receivedAt);
  return text === 'today' ? today : addDays(today, text === 'tomorrow' ? 1 : -1);
}

function parseDate(text: string, receivedAt: Instant, tense: 'past' | 'due'): IsoDate | null {
  const fields = listFields(text);
  if (fields.length === 0) return parseRelativeDate(text, receivedAt);
  const maxDaysAhead = tense === 'past' ? MAX_PAST_DAYS_AHEAD : MAX_DUE_DAYS_AHEAD;
  const parts =
    fields.length === 2
      ? inferYear(fields, receivedAt, maxDaysAhead)
      : chooseOrder(fields, receivedAt);
  if (tense === 'past' && parts.daysAhead > maxDaysAhead) return null;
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
