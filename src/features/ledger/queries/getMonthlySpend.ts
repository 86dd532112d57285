import { range } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { addMonths, getMonthRange, type IsoMonth } from '../../../model/dates';
import { ZERO_PAISE, type Paise } from '../../../model/money';
import { getSpendBreakdown } from './getSpendBreakdown';

/** The spend of each of the `monthCount` months that end with `lastMonth`, oldest first. */
export async function getMonthlySpend(
  reader: Reader,
  lastMonth: IsoMonth,
  monthCount: number,
): Promise<{ month: IsoMonth; amount: Paise }[]> {
  const firstMonth = addMonths(lastMonth, 1 - monthCount);
  const dateRange = { start: getMonthRange(firstMonth).start, end: getMonthRange(lastMonth).end };
  const groups = await getSpendBreakdown(reader, dateRange, 'month');
  return range(monthCount).map((offset) => {
    const month = addMonths(firstMonth, offset);
    return { month, amount: groups.find(({ key }) => key === month)?.amount ?? ZERO_PAISE };
  });
}
