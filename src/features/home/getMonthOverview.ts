import type { Reader } from '../../db/reader';
import { getMonthRange, type IsoDate, type IsoMonth } from '../../model/dates';
import type { ForeignMoney, Paise } from '../../model/money';
import { getSpendSummary } from '../ledger/queries/getSpendSummary';
import { listSpendEntries } from './listSpendEntries';
import { compareSpend, getComparisonRange, type Comparison } from './rules/comparison';
import type { SpendDimension } from './rules/createSpendFilter';
import type { SpendEntry } from './rules/spendShares';

export interface MonthOverview {
  month: IsoMonth;
  dimension: SpendDimension;
  total: Paise;
  unconverted: ForeignMoney[];
  comparison: Comparison | null;
  entries: SpendEntry[];
}

export async function getMonthOverview(
  reader: Reader,
  { month, dimension, today }: { month: IsoMonth; dimension: SpendDimension; today: IsoDate },
): Promise<MonthOverview> {
  const { total, unconverted } = await getSpendSummary(reader, getMonthRange(month));
  const comparisonRange = getComparisonRange(month, today);
  const previous = await getSpendSummary(reader, comparisonRange);
  return {
    month,
    dimension,
    total,
    unconverted,
    comparison: compareSpend(total, { total: previous.total, range: comparisonRange }),
    entries: await listSpendEntries(reader, month, dimension),
  };
}
