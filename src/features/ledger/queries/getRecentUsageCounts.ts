import type { Reader } from '../../../db/reader';
import { addDays, type IsoDate } from '../../../model/dates';
import { getSpendBreakdown } from './getSpendBreakdown';

const USAGE_PERIOD_DAYS = 60;

/** The number of recent spend transactions of each category or account, by its id. */
export async function getRecentUsageCounts(
  reader: Reader,
  today: IsoDate,
  dimension: 'category' | 'accountId',
): Promise<Map<string, number>> {
  const dateRange = { start: addDays(today, -USAGE_PERIOD_DAYS), end: today };
  const groups = await getSpendBreakdown(reader, dateRange, dimension);
  return new Map(groups.map(({ key, count }) => [key, count]));
}
