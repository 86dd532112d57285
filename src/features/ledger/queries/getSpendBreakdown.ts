import { orderBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { DateRange } from '../../../model/dates';
import { sumPaise, ZERO_PAISE, type Paise } from '../../../model/money';
import { calculateSpend, SPEND_KINDS, type SpendItem } from '../rules/spend';
import { translateFilter } from './translateFilter';

const KEY_EXPRESSIONS = {
  category: 'category',
  accountId: 'accountId',
  merchant: 'merchant',
  month: 'substr(date, 1, 7)',
};

interface SpendGroup {
  key: string;
  /** Negative when refunds exceed purchases. */
  amount: Paise;
  count: number;
}

/** The spend of `dateRange` by `dimension`, largest first. The groups add up to its total. */
export async function getSpendBreakdown(
  reader: Reader,
  dateRange: DateRange,
  dimension: keyof typeof KEY_EXPRESSIONS,
): Promise<SpendGroup[]> {
  const { sql, params } = translateFilter({ dateRange, kinds: SPEND_KINDS });
  const rows = await reader.selectRows<SpendItem & { key: string; count: number }>(
    `SELECT ${KEY_EXPRESSIONS[dimension]} AS key, kind, sum(amount) AS amount, count(*) AS count
     ${sql} GROUP BY key, kind`,
    params,
  );
  const groups = new Map<string, SpendGroup>();
  for (const { key, count, ...item } of rows) {
    const group = groups.get(key) ?? { amount: ZERO_PAISE, count: 0 };
    const amount = sumPaise([group.amount, calculateSpend(item)]);
    groups.set(key, { key, amount, count: group.count + count });
  }
  return orderBy([...groups.values()], ['amount'], ['desc']);
}
