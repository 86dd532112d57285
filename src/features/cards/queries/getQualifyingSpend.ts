import type { Reader } from '../../../db/reader';
import type { CategoryId } from '../../../model/categories';
import type { DateRange, IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';
import { translateFilter } from '../../ledger/queries/translateFilter';
import { calculateSpend, sumSpend, type SpendItem } from '../../ledger/rules/spend';

interface QualifyingSpendFilter {
  cardId: string;
  dateRange: DateRange;
  excludedCategories?: readonly CategoryId[];
}

/** A refund with a `chargeType` reverses a fee, which never counted. */
function translateQualifyingFilter(filter: QualifyingSpendFilter) {
  const { cardId, dateRange, excludedCategories = [] } = filter;
  const { sql, params } = translateFilter({ accountId: cardId, dateRange });
  return {
    sql: `${sql} AND (kind = 'purchase' OR (kind = 'refund' AND chargeType IS NULL))
          AND category NOT IN (SELECT value FROM json_each(?))`,
    params: [...params, JSON.stringify(excludedCategories)],
  };
}

/** Purchases less refunds: the spend that issuers count toward a waiver or a lounge. */
export async function getQualifyingSpend(
  reader: Reader,
  filter: QualifyingSpendFilter,
): Promise<Paise> {
  const { sql, params } = translateQualifyingFilter(filter);
  return sumSpend(
    await reader.selectRows<SpendItem>(
      `SELECT kind, sum(amount) AS amount ${sql} GROUP BY kind`,
      params,
    ),
  );
}

/** The running total of `getQualifyingSpend` at the end of each date that has any. */
export async function listRunningSpend(reader: Reader, filter: QualifyingSpendFilter) {
  const { sql, params } = translateQualifyingFilter(filter);
  const rows = await reader.selectRows<SpendItem & { date: IsoDate }>(
    `SELECT date, kind, sum(amount) AS amount ${sql} GROUP BY date, kind ORDER BY date`,
    params,
  );
  const totalsByDate = new Map<IsoDate, Paise>();
  let runningTotal = 0;
  for (const row of rows) {
    runningTotal += calculateSpend(row);
    totalsByDate.set(row.date, toPaise(runningTotal));
  }
  return [...totalsByDate].map(([date, total]) => ({ date, total }));
}
