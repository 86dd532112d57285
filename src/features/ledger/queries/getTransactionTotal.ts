import { groupBy, sumBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { ForeignMoney, Paise } from '../../../model/money';
import { sumSpend, type SpendItem } from '../rules/spend';
import type { TransactionFilter } from '../rules/transactionFilter';
import { translateFilter } from './translateFilter';

interface TransactionTotal {
  count: number;
  spend: Paise;
  /** Net foreign spend that has no rupee value yet, by currency. It is not part of `spend`. */
  unconverted: ForeignMoney[];
}

async function getUnconvertedSpend(reader: Reader, filter: TransactionFilter) {
  const { sql, params } = translateFilter(filter);
  const items = await reader.selectRows<SpendItem & { currency: string }>(
    `SELECT kind, data ->> '$.foreign.currency' AS currency, data ->> '$.foreign.amount' AS amount
     ${sql} AND transactions.amount IS NULL`,
    params,
  );
  return Object.entries(groupBy(items, ({ currency }) => currency))
    .map(([currency, group]) => ({ currency, amount: sumSpend(group) }))
    .filter(({ amount }) => amount > 0);
}

export async function getTransactionTotal(
  reader: Reader,
  filter: TransactionFilter,
): Promise<TransactionTotal> {
  const { sql, params } = translateFilter(filter);
  const groups = await reader.selectRows<SpendItem & { count: number; convertedCount: number }>(
    `SELECT kind, sum(amount) AS amount, count(*) AS count, count(amount) AS convertedCount
     ${sql} GROUP BY kind`,
    params,
  );
  const hasUnconverted = groups.some(({ count, convertedCount }) => convertedCount < count);
  return {
    count: sumBy(groups, ({ count }) => count),
    spend: sumSpend(groups),
    unconverted: hasUnconverted ? await getUnconvertedSpend(reader, filter) : [],
  };
}
