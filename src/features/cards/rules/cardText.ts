import { formatDate, formatDayAndMonth } from '../../../model/dateFormats';
import type { DateRange } from '../../../model/dates';
import { formatWholeRupees, toPaise, type Paise } from '../../../model/money';
import type { WaiverProgress } from './waiver';

/** "11 Feb to 10 Mar" */
export function formatDateRange({ start, end }: DateRange): string {
  return `${formatDayAndMonth(start)} to ${formatDayAndMonth(end)}`;
}

/** Rounds up, so that spending the amount shown is always enough. */
export function formatRequiredSpend(amount: Paise): string {
  return formatWholeRupees(toPaise(Math.ceil(amount / 100) * 100));
}

export function describeWaiver({ isWaived, remainingSpend, cardYear }: WaiverProgress): string {
  return isWaived
    ? 'Fee waived: you reached the target'
    : `${formatRequiredSpend(remainingSpend)} more by ${formatDate(cardYear.end)} waives the fee`;
}

export function describeWaiverPace(waiver: WaiverProgress): string {
  if (waiver.isWaived) return 'Some banks charge the fee first and reverse it within 30 days.';
  if (waiver.monthlyPace === null) return 'Less than a month is left.';
  const position = waiver.spendRatio >= waiver.elapsedRatio ? 'On track' : 'Behind pace';
  return `${position}. It takes ${formatRequiredSpend(waiver.monthlyPace)} a month from today.`;
}
