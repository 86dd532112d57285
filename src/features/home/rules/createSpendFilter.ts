import { getMonthRange, type IsoMonth } from '../../../model/dates';
import { SPEND_KINDS } from '../../ledger/rules/spend';
import type { TransactionFilter } from '../../ledger/rules/transactionFilter';

export type SpendDimension = 'category' | 'accountId' | 'merchant';

/** Selects the transactions behind a month's spend, or behind one entry of it. */
export function createSpendFilter(
  month: IsoMonth,
  entry?: { dimension: SpendDimension; keys: string[] },
): TransactionFilter {
  const filter = { dateRange: getMonthRange(month), kinds: SPEND_KINDS };
  if (!entry) return filter;
  const { dimension, keys } = entry;
  return dimension === 'category'
    ? { ...filter, categories: keys }
    : { ...filter, [dimension]: keys[0] };
}
