import type { Reader } from '../../../db/reader';
import type { DateRange } from '../../../model/dates';
import type { ForeignMoney, Paise } from '../../../model/money';
import { getTransactionTotal } from './getTransactionTotal';

export async function getSpendSummary(
  reader: Reader,
  dateRange: DateRange,
): Promise<{ total: Paise; unconverted: ForeignMoney[] }> {
  const { spend, unconverted } = await getTransactionTotal(reader, { dateRange });
  return { total: spend, unconverted };
}
