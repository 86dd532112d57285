import type { Reader } from '../../../db/reader';
import type { DerivationContext } from '../rules/deriveTransaction';
import { listAccounts } from './listAccounts';

export async function getDerivationContext(reader: Reader): Promise<DerivationContext> {
  const rules = await reader.selectRecords('merchants', '');
  return {
    accounts: await listAccounts(reader),
    learnedCategories: new Map(rules.map(({ id, category }) => [id, category])),
  };
}
