import { dropWhile, maxBy, meanBy } from 'es-toolkit';

import type { IsoMonth } from '../../../model/dates';
import { sumPaise, toPaise, type Paise } from '../../../model/money';

export interface MonthSpend {
  month: IsoMonth;
  amount: Paise;
}

interface MonthsSummary {
  total: Paise;
  /** Leaves out the months before the first spend and the month in progress, which would lower it. */
  mean: Paise | undefined;
  highestMonth: IsoMonth | undefined;
}

/** `months` is in ascending order. */
export function summarizeMonths(
  months: readonly MonthSpend[],
  currentMonth: IsoMonth,
): MonthsSummary {
  const recordedMonths = dropWhile(months, ({ amount }) => amount === 0);
  const completeMonths = recordedMonths.filter(({ month }) => month < currentMonth);
  return {
    total: sumPaise(months.map(({ amount }) => amount)),
    mean:
      completeMonths.length > 0
        ? toPaise(meanBy(completeMonths, ({ amount }) => amount))
        : undefined,
    highestMonth: maxBy(recordedMonths, ({ amount }) => amount)?.month,
  };
}
