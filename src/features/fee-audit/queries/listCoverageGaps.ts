import type { Reader } from '../../../db/reader';
import { addMonthsToDate, type DateRange, type IsoDate } from '../../../model/dates';
import { listCards } from '../../cards/queries/listCards';
import { translateFilter } from '../../ledger/queries/translateFilter';
import { listUncoveredRanges } from '../rules/coverage';

const COVERAGE_MONTH_COUNT = 12;

interface CoverageGap {
  cardId: string;
  cardName: string;
  range: DateRange;
}

/** For each card used in the last year, the latest dates that no imported statement covers. */
export async function listCoverageGaps(reader: Reader, today: IsoDate): Promise<CoverageGap[]> {
  // The last month may have no statement yet.
  const end = addMonthsToDate(today, -1);
  const dateRange = { start: addMonthsToDate(today, -COVERAGE_MONTH_COUNT), end };
  const imports = await reader.findRecords('imports');
  const gaps: CoverageGap[] = [];
  for (const { id, account } of await listCards(reader)) {
    const { sql, params } = translateFilter({ accountId: id, dateRange });
    const [first] = await reader.selectRows<{ date: IsoDate }>(
      `SELECT date ${sql} ORDER BY date LIMIT 1`,
      params,
    );
    if (!first) continue;
    const periods = imports.filter(({ accountId }) => accountId === id).map(({ period }) => period);
    const range = listUncoveredRanges(periods, { start: first.date, end }).at(-1);
    if (range) gaps.push({ cardId: id, cardName: account.name, range });
  }
  return gaps;
}
