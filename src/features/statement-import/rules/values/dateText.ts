import { MONTH_PATTERN } from '../../../../model/data/monthNames';
import { addDays, toLedgerDate, type IsoDate } from '../../../../model/dates';
import { parseTypedDate } from '../../../../model/typedDates';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date as written. `first` and `second` are a day and a month in an order still unknown. */
export type DateParts = Partial<Record<'first' | 'second' | 'day' | 'month' | 'year', string>>;

interface DateContext {
  order: DateOrder;
  /** A date with no year is the last one that is not after this date. */
  latestDate: IsoDate | null;
}

const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?`;
const YEAR = String.raw`((?:19|20)\d\d|\d\d)(?![\d:]|[.,]\d)`;
const GAP = String.raw`[\s/.,'’-]{0,3}`;
const SEPARATOR = String.raw`(?: ?[/.-] ?| )`;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6}[\s,.]+/i;
const TIME =
  /^[\s,|/·•T-]*(?:at )?\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?|\.\d\d(?:\.\d\d|(?= ?[ap]m)))(?: ?[ap]\.?m\b\.?)?(?: ?(?:ist\b|z\b|[+-]\d\d:?\d\d))?/i;

const FORMATS = (
  [
    [
      String.raw`((?:19|20)\d\d)[/.-](\d{1,2}|${MONTH_PATTERN})[/.-](\d{1,2})`,
      ['year', 'month', 'day'],
    ],
    [String.raw`(\d{1,2})${SEPARATOR}(\d{1,2})${SEPARATOR}${YEAR}`, ['first', 'second', 'year']],
    [String.raw`(\d\d),(\d\d),(20\d\d)\b`, ['first', 'second', 'year']],
    [`${DAY}${GAP}(${MONTH_PATTERN})(?:${GAP}${YEAR})?`, ['day', 'month', 'year']],
    // As Java prints a date: Jan 13 14:05:09 IST 2027.
    [String.raw`(${MONTH_PATTERN}) (\d\d) [\d:]{8} IST (20\d\d)`, ['month', 'day', 'year']],
    [String.raw`(${MONTH_PATTERN})${GAP}${DAY}(?!\d)(?:${GAP}${YEAR})?`, ['month', 'day', 'year']],
    [String.raw`(\d\d)/(\d\d)(?![\d/])`, ['first', 'second']],
  ] as const
).map(([source, names]) => ({ source, names, pattern: new RegExp(`^${source}`, 'i') }));

/** Rejects most cells before each format is tried. */
const DATE_START = /^(?:[a-z]{3,9}\W{0,3}){0,2}\d{1,4}(?!\d|\.\d\d$)/i;
const ANY_DATE = new RegExp(`\\b(?:${FORMATS.map((format) => format.source).join('|')})`, 'gi');

/** Matches a date, and the time after it, at the start of `text`. */
export function matchLeadingDate(text: string): { parts: DateParts; rest: string } | null {
  if (!DATE_START.test(text)) return null;
  const dateText = text.replace(WEEKDAY, '');
  for (const { pattern, names } of FORMATS) {
    const match = pattern.exec(dateText);
    if (!match) continue;
    const parts: DateParts = {};
    names.forEach((name, index) => (parts[name] = match[index + 1]));
    return { parts, rest: dateText.slice(match[0].length).replace(TIME, '') };
  }
  return null;
}

export function isDateText(text: string): boolean {
  const match = matchLeadingDate(text);
  return match !== null && /^[\s.|]*$/.test(match.rest);
}

export function findDates(text: string): DateParts[] {
  return (text.match(ANY_DATE) ?? []).flatMap((date) => matchLeadingDate(date)?.parts ?? []);
}

const SPREADSHEET_EPOCH = '1899-12-30';

function convertSerialToDate(serialNumber: number): IsoDate {
  return addDays(SPREADSHEET_EPOCH, Math.floor(serialNumber));
}

/** Parses a cell of a date column, where a plain number is a date too. */
export function parseDateCell(text: string): DateParts | null {
  return matchLeadingDate(expandDateCell(text))?.parts ?? null;
}

function expandDateCell(text: string): string {
  if (/^[345]\d{4}([.,]\d+)?$/.test(text)) return convertSerialToDate(parseInt(text, 10));
  const zonedInstant = /T\d\d:.*(Z|[+-]\d\d:\d\d)$/.test(text) ? Date.parse(text) : NaN;
  if (!Number.isNaN(zonedInstant)) return toLedgerDate(zonedInstant);
  return text
    .replace(/^(20\d\d)(0\d|1[0-2])(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d)(\d\d)(20\d\d|\d\d)$/, '$1/$2/$3');
}

/** Returns null when `parts` name no real date, or have no year and `latestDate` is null. */
export function resolveDate(parts: DateParts, { order, latestDate }: DateContext): IsoDate | null {
  const [day = parts.day, month = parts.month] =
    order === 'dayFirst' ? [parts.first, parts.second] : [parts.second, parts.first];
  const getDateInYear = (year: string | number) => parseTypedDate([day, month, year].join(' '));
  if (parts.year) return getDateInYear(parts.year);
  if (!latestDate) return null;
  const latestYear = Number(latestDate.slice(0, 4));
  const date = getDateInYear(latestYear);
  return date && date <= latestDate ? date : getDateInYear(latestYear - 1);
}
