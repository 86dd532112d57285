import type { Reader } from '../../../db/reader';
import { getSettings } from '../../../db/settings';
import { BUILT_IN_CATEGORIES, type Category } from '../../../model/categories';

/** The built-in categories, then the user's own. */
export async function listCategories(reader: Reader): Promise<Category[]> {
  const { customCategories } = await getSettings(reader, 'ledger');
  return [...BUILT_IN_CATEGORIES, ...customCategories];
}
