import type { ReactElement, ReactNode } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { usePagedQuery } from '../../../../hooks/usePagedQuery';
import { formatCount } from '../../../../model/money';
import { IconButton } from '../../../../ui/IconButton';
import { QueryResult } from '../../../../ui/QueryResult';
import { Screen } from '../../../../ui/Screen';
import { getTransactionPage } from '../../queries/getTransactionPage';
import type { TransactionFilter } from '../../rules/transactionFilter';
import { TransactionRow } from '../TransactionRow';
import { FilterTotal } from './FilterTotal';
import { MoreActions } from './MoreActions';
import { SelectionActions } from './SelectionActions';
import { TransactionList } from './TransactionList';
import { useSelection } from './useSelection';

interface TransactionBrowserProps {
  title: string;
  filter: TransactionFilter;
  emptyState: ReactElement;
  /** Shown above the list. */
  children?: ReactNode;
}

/** A screen of the transactions that match `filter`, of which several can be changed at once. */
export function TransactionBrowser({
  title,
  filter,
  emptyState,
  children,
}: TransactionBrowserProps) {
  const navigation = useAppNavigation();
  const query = usePagedQuery(getTransactionPage, filter);
  const { selectedIds, selectIds, toggleId, endSelection } = useSelection();
  const transactions = query.data?.flatMap((page) => page.transactions) ?? [];
  const totalFilter = query.data?.[0]?.totalFilter;
  // A transaction that the filter no longer matches is not changed unseen.
  const selectedTransactions = transactions.filter(({ id }) => selectedIds?.includes(id));

  const browsingProps = {
    title,
    actions: (
      <>
        <MoreActions onStartSelection={() => selectIds([])} />
        <IconButton
          icon="plus"
          label="Add transaction"
          onPress={() => navigation.navigate('AddTransaction', { accountId: filter.accountId })}
        />
      </>
    ),
  };
  const selectingProps = {
    title: `${formatCount(selectedTransactions.length)} selected`,
    actions: (
      <IconButton
        icon="select-all"
        label="Select all shown"
        onPress={() => selectIds(transactions.map(({ id }) => id))}
      />
    ),
    footer: <SelectionActions transactions={selectedTransactions} onSuccess={endSelection} />,
    onBack: endSelection,
  };

  function handlePress(transactionId: string) {
    if (selectedIds) toggleId(transactionId);
    else navigation.navigate('TransactionDetail', { transactionId });
  }

  return (
    <Screen isScrollable={false} {...(selectedIds ? selectingProps : browsingProps)}>
      {children}
      {totalFilter ? <FilterTotal filter={totalFilter} /> : null}
      <QueryResult query={query}>
        {() => (
          <TransactionList
            // Another filter starts at the top of its results.
            key={JSON.stringify(filter)}
            transactions={transactions}
            emptyState={emptyState}
            onEndReached={query.loadNextPage}
            renderTransaction={(transaction, lookups) => (
              <TransactionRow
                transaction={transaction}
                lookups={lookups}
                isChecked={selectedIds?.includes(transaction.id)}
                onPress={() => handlePress(transaction.id)}
                onLongPress={() => toggleId(transaction.id)}
              />
            )}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
