import { formatDate, formatDayAndMonth } from '../../../model/dateFormats';
import type { DateRange } from '../../../model/dates';

/** "3 Jan to 14 Jan 2027", or "19 Dec 2026 to 18 Jan 2027". */
export function formatPeriod({ start, end }: DateRange): string {
  if (start === end) return formatDate(end);
  const isSameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${isSameYear ? formatDayAndMonth(start) : formatDate(start)} to ${formatDate(end)}`;
}
