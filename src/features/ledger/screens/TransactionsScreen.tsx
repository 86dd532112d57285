import { useState } from 'react';

import { useAppNavigation } from '../../../hooks/navigation';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { getMonthRange } from '../../../model/dates';
import { EmptyState } from '../../../ui/EmptyState';
import { Block } from '../../../ui/layout';
import { SearchInput } from '../../../ui/SearchInput';
import { hasConditions, type TransactionFilter } from '../rules/transactionFilter';
import { FilterBar, type FilterChoices } from './list/FilterBar';
import { TransactionBrowser } from './list/TransactionBrowser';

const SEARCH_DELAY_MS = 200;

export function TransactionsScreen() {
  const navigation = useAppNavigation();
  const [typedText, setTypedText] = useState('');
  const [choices, setChoices] = useState<FilterChoices>({});
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const { accountId, category, month, status } = choices;
  const filter: TransactionFilter = {
    searchText,
    accountId,
    status,
    categories: category ? [category] : undefined,
    dateRange: month ? getMonthRange(month) : undefined,
  };
  const isFiltered = hasConditions(filter);

  function clearFilters() {
    setTypedText('');
    setChoices({});
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="magnify"
      message="No transaction matches."
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="text-box-outline"
      message="Payments from bank alerts and statements will appear here."
      action={{
        label: 'Import a statement',
        variant: 'secondary',
        onPress: () => navigation.navigate('Import'),
      }}
    />
  );

  return (
    <TransactionBrowser title="Transactions" filter={filter} emptyState={emptyState}>
      <Block>
        <SearchInput
          label="Search merchant, note or amount"
          value={typedText}
          onChange={setTypedText}
        />
      </Block>
      <FilterBar choices={choices} onChange={setChoices} />
    </TransactionBrowser>
  );
}
