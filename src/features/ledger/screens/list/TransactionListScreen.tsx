import type { ScreenProps } from '../../../../hooks/navigation';
import { EmptyState } from '../../../../ui/EmptyState';
import { TransactionBrowser } from './TransactionBrowser';

export function TransactionListScreen({ route, navigation }: ScreenProps<'TransactionList'>) {
  const { title, filter } = route.params;
  return (
    <TransactionBrowser
      title={title}
      filter={filter}
      emptyState={
        <EmptyState
          icon="text-box-outline"
          message="There are no transactions here."
          action={{
            label: 'Add a transaction',
            onPress: () => navigation.navigate('AddTransaction', { accountId: filter.accountId }),
          }}
        />
      }
    />
  );
}
