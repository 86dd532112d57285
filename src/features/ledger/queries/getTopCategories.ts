import { sortBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { Category } from '../../../model/categories';
import type { IsoDate } from '../../../model/dates';
import { getRecentUsageCounts } from './getRecentUsageCounts';
import { listCategories } from './listCategories';

const TOP_CATEGORY_COUNT = 5;

/** The categories used most often lately. Ties keep the order of `listCategories`. */
export async function getTopCategories(reader: Reader, today: IsoDate): Promise<Category[]> {
  const counts = await getRecentUsageCounts(reader, today, 'category');
  const categories = (await listCategories(reader)).filter(({ id }) => id !== 'other');
  return sortBy(categories, [({ id }) => -(counts.get(id) ?? 0)]).slice(0, TOP_CATEGORY_COUNT);
}
