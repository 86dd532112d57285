import { mean } from 'es-toolkit';

import { addMonths, getMonth, type IsoDate } from '../../../model/dates';
import { calculatePercent, toPaise, type Paise } from '../../../model/money';
import type { Bill } from '../../../model/records/bill';
import { BILL_TYPES } from '../data/billTypes';
import { getKnownAmount, getPaidDate, isSettled, type Period } from './period';

export const DEFAULT_TOLERANCE_PCT = 20;
const CALIBRATION_PERIOD_COUNT = 3;
/** How many times larger or smaller than the entered amount a period's amount can plausibly be. */
const MAX_AMOUNT_RATIOS = { metered: 5, plan: 1.5, fixed: 1.5 };

export function isWithinTolerance(bill: Bill, amount: Paise, reference: Paise): boolean {
  return Math.abs(amount - reference) <= calculatePercent(reference, bill.tolerancePct);
}

export function listEnteredAmounts(bill: Bill): Paise[] {
  return [bill.expectedAmount, ...bill.earlierAmounts];
}

export function isPlausibleAmount(bill: Bill, amount: Paise): boolean {
  const maxRatio = MAX_AMOUNT_RATIOS[BILL_TYPES[bill.type].pricing];
  return listEnteredAmounts(bill).some(
    (entered) => Math.max(amount, entered) <= maxRatio * Math.min(amount, entered),
  );
}

/**
 * The mean of the last paid `periods`, or the last price of a fixed-price bill. Null when none was
 * paid since the user's last edit before `date`.
 */
export function calibrateAmount(
  bill: Bill,
  periods: readonly Period[],
  date: IsoDate,
): Paise | null {
  const { amountEditedOn } = bill;
  const restartDate = amountEditedOn !== null && amountEditedOn <= date ? amountEditedOn : '';
  const periodCount = BILL_TYPES[bill.type].pricing === 'fixed' ? 1 : CALIBRATION_PERIOD_COUNT;
  const amounts = periods
    .filter((period) => isSettled(period) && (getPaidDate(period) ?? '') > restartDate)
    .map(getKnownAmount)
    .filter((amount) => amount !== null)
    .slice(-periodCount);
  return amounts.length > 0 ? toPaise(mean(amounts)) : null;
}

/** Null for a fixed-price bill too, where last year's amount is only an old price. */
export function findLastYearAmount(
  bill: Bill,
  periods: readonly Period[],
  scheduledDate: IsoDate,
): Paise | null {
  if (BILL_TYPES[bill.type].pricing === 'fixed') return null;
  const month = addMonths(getMonth(scheduledDate), -12);
  const period = periods.find((candidate) => candidate.scheduledDate.startsWith(month));
  return period ? getKnownAmount(period) : null;
}
