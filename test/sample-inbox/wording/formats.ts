import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getStartOfDay, toLedgerDate, type Instant, type IsoDate } from '../../../src/model/dates';
import { formatCount, formatDecimal } from '../../../src/model/money';

export function formatDate(date: IsoDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Formats `instant` as the time in India. */
export function formatTime(instant: Instant, pattern: string): string {
  const date = toLedgerDate(instant);
  const timeOfDay = new Date(instant - getStartOfDay(date)).toISOString().slice(11, 19);
  return format(parseISO(`${date}T${timeOfDay}`), pattern);
}

/** "1,23,456.00". */
export function formatGrouped(paise: number): string {
  return formatCount(Math.floor(paise / 100)) + formatDecimal(paise).slice(-3);
}
