import { uniq } from 'es-toolkit';

import type { Writer } from '../../../db/writer';
import type { CategoryId } from '../../../model/categories';
import type { Transaction } from '../../../model/records/transaction';
import { getMerchantRuleId, listMerchantNames } from '../rules/merchantRules';
import type { LedgerUndo } from './undoChange';

/** Makes `category` the category of later transactions at the merchants of `corrected`. */
export async function learnCategory(
  writer: Writer,
  corrected: readonly Transaction[],
  category: CategoryId,
): Promise<LedgerUndo['rules']> {
  const learnedIds = uniq(corrected.flatMap(listMerchantNames).map(getMerchantRuleId));
  const previous = await writer.getByIds('merchants', learnedIds);
  await writer.upsertRecords(
    'merchants',
    learnedIds.map((id) => ({ id, category })),
  );
  return { learnedIds, previous };
}
