import {
  addDays,
  addMonths,
  getMonth,
  getMonthRange,
  type DateRange,
  type IsoDate,
} from '../../../model/dates';
import type { LoungeUnlock, UnlockWindow } from '../../../model/records/lounge';
import { getAlignedPeriod, MONTH_END_DAY } from './periods';

const OFFSET_QUARTER_CLOSING_DAY = 25;

/** Spend in `spendRange` unlocks the visits in `accessRange`. */
export interface UnlockPeriod {
  spendRange: DateRange;
  accessRange: DateRange;
}

/** The period that decides access on `date`. */
export function getUnlockPeriod(unlockWindow: UnlockWindow, date: IsoDate): UnlockPeriod {
  const month = getMonthRange(getMonth(date));
  const quarter = getAlignedPeriod(date, 3, MONTH_END_DAY);
  switch (unlockWindow) {
    case 'previousMonth':
      return { accessRange: month, spendRange: getMonthsBefore(month.start, 1) };
    case 'previousThreeMonths':
      return { accessRange: month, spendRange: getMonthsBefore(month.start, 3) };
    case 'previousQuarter':
      return { accessRange: quarter, spendRange: getMonthsBefore(quarter.start, 3) };
    case 'previousOffsetQuarter': {
      const { start } = getMonthsBefore(quarter.start, 3);
      const spendRange = getAlignedPeriod(start, 3, OFFSET_QUARTER_CLOSING_DAY);
      return { accessRange: quarter, spendRange };
    }
    case 'currentQuarter':
      return { accessRange: quarter, spendRange: quarter };
  }
}

function getMonthsBefore(monthStart: IsoDate, monthCount: number): DateRange {
  const { start } = getMonthRange(addMonths(getMonth(monthStart), -monthCount));
  return { start, end: addDays(monthStart, -1) };
}

/** The earliest period that a purchase on `today` counts toward. */
export function getUpcomingUnlockPeriod(unlockWindow: UnlockWindow, today: IsoDate): UnlockPeriod {
  let period = getUnlockPeriod(unlockWindow, today);
  while (period.spendRange.end < today) {
    period = getUnlockPeriod(unlockWindow, addDays(period.accessRange.end, 1));
  }
  return period;
}

export function isNewCardExempt(
  unlock: LoungeUnlock,
  issueDate: IsoDate | null,
  accessDate: IsoDate,
): boolean {
  if (!issueDate || unlock.newCardExemptMonths === 0) return false;
  const issueMonth = getMonth(issueDate);
  const accessMonth = getMonth(accessDate);
  return (
    accessMonth >= issueMonth && accessMonth <= addMonths(issueMonth, unlock.newCardExemptMonths)
  );
}
