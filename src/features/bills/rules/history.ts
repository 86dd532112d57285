import { range } from 'es-toolkit';

import { addMonths, getMonth, type IsoDate, type IsoMonth } from '../../../model/dates';
import { sumPaise, type Paise } from '../../../model/money';
import type { ResolvedPeriod } from './resolveBill';

const HISTORY_MONTH_COUNT = 12;

/** What was paid for each of the twelve months that end with the current one. */
export function buildHistory(
  periods: readonly ResolvedPeriod[],
  today: IsoDate,
): { month: IsoMonth; total: Paise }[] {
  return range(1 - HISTORY_MONTH_COUNT, 1).map((offset) => {
    const month = addMonths(getMonth(today), offset);
    const paidPeriods = periods.filter(
      ({ status, dueDate }) => status === 'paid' && getMonth(dueDate) === month,
    );
    return { month, total: sumPaise(paidPeriods.map(({ amount }) => amount)) };
  });
}
