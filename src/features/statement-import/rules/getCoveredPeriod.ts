import { addDays, addMonthsToDate, type DateRange, type IsoDate } from '../../../model/dates';
import type { Statement } from './readStatement';

function getStatedPeriod({ period, statementDate, dueDate }: Statement['summary']) {
  if (period ?? !(statementDate && dueDate)) return period;
  return { start: addDays(addMonthsToDate(statementDate, -1), 1), end: statementDate };
}

/** The stated period, else a card's cycle, else the dates of the rows. Never later than `today`. */
export function getCoveredPeriod({ rows, summary }: Statement, today: IsoDate): DateRange {
  const stated = getStatedPeriod(summary);
  const statedDates = stated ? [stated.start, stated.end < today ? stated.end : today] : [];
  const dates = [...statedDates, ...rows.map(({ date }) => date)].sort();
  return { start: dates[0] ?? today, end: dates.at(-1) ?? today };
}
