import {
  addDays,
  countDaysBetween,
  getDayOfMonth,
  toLedgerDate,
  type IsoDate,
} from '../../../model/dates';
import type { NoticeOfKind } from '../../../model/records/notice';

export type StatementNotice = NoticeOfKind<'statement'>;

/** The most common number of days from a statement to its due date. */
export const DEFAULT_DUE_OFFSET_DAYS = 20;
const MAX_MESSAGE_DELAY_DAYS = 2;
// Issuers must allow a fortnight to pay, so a message nearer than this to its due date is a repeat.
const MIN_DAYS_BEFORE_DUE_DATE = 11;

function isLateNotice({
  isReminder,
  statementDate,
  dueDate,
  observedAt,
}: StatementNotice): boolean {
  if (isReminder || statementDate || !dueDate) return isReminder;
  return countDaysBetween(toLedgerDate(observedAt), dueDate) < MIN_DAYS_BEFORE_DUE_DATE;
}

/** The closing date of the statement in `notice`. Most messages state only the due date. */
export function inferStatementDate(notice: StatementNotice, dueOffsetDays: number): IsoDate | null {
  if (notice.statementDate) return notice.statementDate;
  const expectedDate = notice.dueDate && addDays(notice.dueDate, -dueOffsetDays);
  const arrivalDate = toLedgerDate(notice.observedAt);
  const dayBeforeArrival = addDays(arrivalDate, -1);
  if (!expectedDate) return notice.isReminder ? null : dayBeforeArrival;
  const delayDays = countDaysBetween(expectedDate, arrivalDate);
  const isPlausible =
    delayDays >= 0 && (isLateNotice(notice) || delayDays <= MAX_MESSAGE_DELAY_DAYS);
  return isPlausible ? expectedDate : dayBeforeArrival;
}

/** The first notice of the latest statement, which is the nearest to its closing date. */
function selectCycleNotice(notices: readonly StatementNotice[]): StatementNotice | undefined {
  const timelyNotices = notices.filter((notice) => !isLateNotice(notice));
  const [latest] = timelyNotices;
  if (!latest) return notices.find(({ dueDate }) => dueDate);
  if (!latest.dueDate) return latest;
  return timelyNotices.findLast(({ dueDate }) => dueDate === latest.dueDate);
}

/** Infers the cycle from `notices`, newest first. Returns null when none of them gives a date. */
export function inferCycle(notices: readonly StatementNotice[]) {
  const notice = selectCycleNotice(notices);
  const statementDate = notice && inferStatementDate(notice, DEFAULT_DUE_OFFSET_DAYS);
  if (!statementDate) return null;
  const dueOffsetDays = notice.dueDate ? countDaysBetween(statementDate, notice.dueDate) : 0;
  return {
    statementDay: getDayOfMonth(statementDate),
    dueOffsetDays: dueOffsetDays > 0 ? dueOffsetDays : DEFAULT_DUE_OFFSET_DAYS,
  };
}
