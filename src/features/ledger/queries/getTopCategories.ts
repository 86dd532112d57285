import { sortBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { Category } from '../../../model/categories';
import { addDays, type IsoDate } from '../../../model/dates';
import { getSpendBreakdown } from './getSpendBreakdown';
import { listCategories } from './listCategories';

const TOP_CATEGORY_COUNT = 5;
const USAGE_PERIOD_DAYS = 60;

/** The categories used most often lately. Ties keep the order of `listCategories`. */
export async function getTopCategories(reader: Reader, today: IsoDate): Promise<Category[]> {
  const dateRange = { start: addDays(today, -USAGE_PERIOD_DAYS), end: today };
  const groups = await getSpendBreakdown(reader, dateRange, 'category');
  const counts = new Map(groups.map(({ key, count }) => [key, count]));
  const categories = (await listCategories(reader)).filter(({ id }) => id !== 'other');
  return sortBy(categories, [({ id }) => -(counts.get(id) ?? 0)]).slice(0, TOP_CATEGORY_COUNT);
}
