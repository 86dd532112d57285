import {
  addDays,
  countDaysBetween,
  getDayOfMonth,
  getMonth,
  getMonthRange,
  toLedgerDate,
  type IsoDate,
} from '../../../model/dates';
import type { NoticeOfKind } from '../../../model/records/notice';

export type StatementNotice = NoticeOfKind<'statement'>;

/** The most common number of days from a statement to its due date. */
export const DEFAULT_DUE_OFFSET_DAYS = 20;
const MAX_MESSAGE_DELAY_DAYS = 3;

/** The closing date of the statement in `notice`. Most messages state only the due date. */
export function inferStatementDate(notice: StatementNotice): IsoDate | null {
  if (notice.statementDate) return notice.statementDate;
  const usualDate = notice.dueDate && addDays(notice.dueDate, -DEFAULT_DUE_OFFSET_DAYS);
  if (notice.isReminder) return usualDate;
  const arrivalDate = toLedgerDate(notice.observedAt);
  const delayDays = usualDate ? countDaysBetween(usualDate, arrivalDate) : -1;
  return delayDays >= 0 && delayDays <= MAX_MESSAGE_DELAY_DAYS
    ? usualDate
    : addDays(arrivalDate, -1);
}

/** Infers the cycle from `notices`, newest first. Returns null when none of them gives a date. */
export function inferCycle(notices: readonly StatementNotice[]) {
  const notice =
    notices.find(({ isReminder }) => !isReminder) ?? notices.find(({ dueDate }) => dueDate);
  const statementDate = notice && inferStatementDate(notice);
  if (!statementDate) return null;
  const isMonthEnd = statementDate === getMonthRange(getMonth(statementDate)).end;
  const dueOffsetDays = notice.dueDate ? countDaysBetween(statementDate, notice.dueDate) : 0;
  return {
    statementDay: isMonthEnd ? 31 : getDayOfMonth(statementDate),
    dueOffsetDays: dueOffsetDays > 0 ? dueOffsetDays : DEFAULT_DUE_OFFSET_DAYS,
  };
}
