import { keyBy, uniq } from 'es-toolkit';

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
): Promise<LedgerUndo['merchants']> {
  const ids = uniq(corrected.flatMap(listMerchantNames).map(getMerchantRuleId));
  const previousById = keyBy(await writer.getByIds('merchants', ids), ({ id }) => id);
  const rules = ids.map((id) => ({ id, category }));
  await writer.upsertRecords('merchants', rules);
  return rules.map((rule) => ({ id: rule.id, before: previousById[rule.id], after: rule }));
}
