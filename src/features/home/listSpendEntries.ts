import type { Reader } from '../../db/reader';
import { getMonthRange, type IsoMonth } from '../../model/dates';
import { getSpendBreakdown } from '../ledger/queries/getSpendBreakdown';
import { listAccounts } from '../ledger/queries/listAccounts';
import { listCategories } from '../ledger/queries/listCategories';
import { ACCOUNT_ICONS } from '../ledger/rules/accountLabels';
import type { SpendDimension } from './rules/createSpendFilter';
import type { SpendEntry } from './rules/spendShares';

async function listLabels(reader: Reader, dimension: SpendDimension) {
  switch (dimension) {
    case 'category':
      return listCategories(reader);
    case 'accountId':
      return (await listAccounts(reader)).map(({ id, name, type }) => ({
        id,
        name,
        icon: ACCOUNT_ICONS[type],
      }));
    case 'merchant':
      // A merchant's key is its name.
      return [];
  }
}

/** The spend of `month` by `dimension`, largest first. */
export async function listSpendEntries(
  reader: Reader,
  month: IsoMonth,
  dimension: SpendDimension,
): Promise<SpendEntry[]> {
  const labels = await listLabels(reader, dimension);
  const groups = await getSpendBreakdown(reader, getMonthRange(month), dimension);
  return groups.map(({ key, amount, count }) => {
    const label = labels.find(({ id }) => id === key);
    return {
      keys: [key],
      name: label?.name ?? (key || 'No merchant named'),
      icon: label?.icon ?? 'storefront-outline',
      amount,
      count,
    };
  });
}
