import { union } from 'es-toolkit';

import type { AppContext } from '../../../db/appContext';
import { getSettings, updateSettings } from '../../../db/settings';
import { changeBills, type BillsSnapshot } from './changeBills';

/** Hides Radar payments or recurring series, by their `ids`. */
export function dismissSuggestions(
  context: AppContext,
  ids: readonly string[],
): Promise<BillsSnapshot> {
  return changeBills(context, async (writer) => {
    const { dismissedIds } = await getSettings(writer, 'bills');
    await updateSettings(writer, 'bills', { dismissedIds: union(dismissedIds, ids) });
  });
}
