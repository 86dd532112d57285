import { useAppNavigation } from '../../../hooks/navigation';
import type { MonthOverview } from '../getMonthOverview';
import { createSpendFilter } from '../rules/createSpendFilter';
import type { SpendEntry } from '../rules/spendShares';

/** Returns a function that opens the transactions behind an entry of `overview`. */
export function useOpenSpendEntry({
  month,
  dimension,
}: MonthOverview): (entry: SpendEntry) => void {
  const navigation = useAppNavigation();
  return ({ name, keys }) =>
    navigation.navigate('TransactionList', {
      title: name,
      filter: createSpendFilter(month, { dimension, keys }),
    });
}
