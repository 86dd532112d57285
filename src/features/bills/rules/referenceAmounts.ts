import type { Paise } from '../../../model/money';
import type { Payment } from './billFacts';
import { calibrateAmount, findLastYearAmount, listEnteredAmounts } from './expectedAmount';
import { getKnownAmount, type Period } from './period';
import type { Timeline } from './timeline';

/** The amounts around which the bill's tolerance applies to `payment` in `period`. */
export function listReferenceAmounts(
  { bill, periods, linkedPayments }: Timeline,
  period: Period,
  payment: Payment,
): Paise[] {
  const { scheduledDate, notice } = period;
  const noticeAmounts = notice ? [notice.amount] : [];
  if (!period.isTracked) {
    // Calibrating history could drift to the amounts of a second meter that has no bill yet.
    const linkedAmounts = linkedPayments.flatMap(({ amount }) => amount ?? []);
    return [...noticeAmounts, ...listEnteredAmounts(bill), ...linkedAmounts];
  }

  const earlierPeriods = periods.slice(0, periods.indexOf(period));
  const calibratedAmount = calibrateAmount(bill, earlierPeriods, payment.date);
  const isEnteredAmountCurrent =
    calibratedAmount === null || scheduledDate === bill.schedule.firstDueDate;
  return [
    ...noticeAmounts,
    ...(isEnteredAmountCurrent ? listEnteredAmounts(bill) : []),
    calibratedAmount,
    findLastYearAmount(bill, earlierPeriods, scheduledDate),
  ].filter((amount) => amount !== null);
}

/**
 * Calibration stalls while payments await confirmation. These amounts still tell which of two
 * meters an unusual payment is nearer to.
 */
export function listTrendAmounts({ bill, periods }: Timeline, period: Period): Paise[] {
  const previous = periods[periods.indexOf(period) - 1];
  const previousAmount = previous && period.isTracked ? getKnownAmount(previous) : null;
  return [bill.expectedAmount, previousAmount].filter((amount) => amount !== null);
}
