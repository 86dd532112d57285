import {
  addDays,
  addMonthsToDate,
  countDaysBetween,
  type DateRange,
  type IsoDate,
} from '../../../model/dates';
import { getPeriodRange, getStatementCycle, type CardCalendar } from './periods';

/** Two closing dates this near each other belong to one statement. */
export const SAME_STATEMENT_DAYS = 14;

export function isSameStatement(date: IsoDate, otherDate: IsoDate): boolean {
  return Math.abs(countDaysBetween(date, otherDate)) <= SAME_STATEMENT_DAYS;
}

/** The latest closing date before `date`. */
export function getPreviousStatementDate(date: IsoDate, statementDay: number): IsoDate {
  return addDays(getStatementCycle(date, statementDay).start, -1);
}

/** The start of the cycle that closed on `statementDate`, when no earlier statement is known. */
export function getFirstCycleStart(card: CardCalendar, statementDate: IsoDate): IsoDate {
  const cycle = getPeriodRange('cycle', statementDate, card);
  return cycle.end === statementDate ? cycle.start : addDays(addMonthsToDate(statementDate, -1), 1);
}

/** The cycle that has not closed by `today`. A bank may close a statement a few days early. */
export function getOpenCycle(
  statementDay: number,
  today: IsoDate,
  lastStatementDate: IsoDate | null,
): DateRange {
  const cycle = getStatementCycle(addDays(today, 1), statementDay);
  if (!lastStatementDate) return cycle;
  const { end } = isSameStatement(cycle.end, lastStatementDate)
    ? getStatementCycle(addDays(cycle.end, 1), statementDay)
    : cycle;
  return { start: addDays(lastStatementDate, 1), end };
}
