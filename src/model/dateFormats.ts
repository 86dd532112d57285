import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  countDaysBetween,
  getStartOfDay,
  HOUR_MS,
  MINUTE_MS,
  toLedgerDate,
  type Instant,
  type IsoDate,
  type IsoMonth,
} from './dates';

/** "8 Jan 2027" */
export function formatDate(date: IsoDate): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** "8 Jan" */
export function formatDayAndMonth(date: IsoDate): string {
  return format(parseISO(date), 'd MMM');
}

/** "January 2027" */
export function formatMonth(month: IsoMonth): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** "Jan" */
export function formatShortMonth(month: IsoMonth): string {
  return format(parseISO(month), 'MMM');
}

/** "today", "tomorrow", "in 3 days", "yesterday" or "3 days ago" */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  return dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`;
}

/** "Today", "Yesterday", "Fri, 8 Jan" or, in another year, "Thu, 31 Dec 2026" */
export function formatDayHeading(date: IsoDate, today: IsoDate): string {
  if (date === today) return 'Today';
  if (countDaysBetween(date, today) === 1) return 'Yesterday';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseISO(date), isCurrentYear ? 'EEE, d MMM' : 'EEE, d MMM yyyy');
}

/** "8:05 pm", in Indian time. */
export function formatTime(instant: Instant): string {
  const elapsedMs = instant - getStartOfDay(toLedgerDate(instant));
  const hour = Math.floor(elapsedMs / HOUR_MS);
  const minute = Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS);
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
}
