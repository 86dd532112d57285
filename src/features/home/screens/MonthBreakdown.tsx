import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { getMonth, type IsoMonth } from '../../../model/dates';
import { ChipChoice } from '../../../ui/ChipChoice';
import { Block } from '../../../ui/layout';
import { MonthPicker } from '../../../ui/MonthPicker';
import type { Option } from '../../../ui/option';
import { QueryResult } from '../../../ui/QueryResult';
import { getMonthOverview, type MonthOverview } from '../getMonthOverview';
import type { SpendDimension } from '../rules/createSpendFilter';
import { addShares } from '../rules/spendShares';
import { EmptyMonth } from './EmptyMonth';
import { ShareBar } from './ShareBar';
import { SpendEntryRow } from './SpendEntryRow';
import { SpendHeadline } from './SpendHeadline';
import { useOpenSpendEntry } from './useOpenSpendEntry';

const DIMENSION_OPTIONS: Option<SpendDimension>[] = [
  { value: 'category', label: 'Category' },
  { value: 'accountId', label: 'Account' },
  { value: 'merchant', label: 'Merchant' },
];

interface MonthBreakdownProps {
  month: IsoMonth;
  onChangeMonth: (month: IsoMonth) => void;
}

export function MonthBreakdown({ month, onChangeMonth }: MonthBreakdownProps) {
  const today = useToday();
  const [dimension, setDimension] = useState<SpendDimension>('category');
  const query = useDatabaseQuery(getMonthOverview, { month, dimension, today });
  return (
    <QueryResult query={query}>
      {(overview) => (
        <EntryList
          overview={overview}
          header={
            <>
              <MonthPicker
                month={overview.month}
                maxMonth={getMonth(today)}
                onChange={onChangeMonth}
              />
              <SpendHeadline overview={overview} />
              <Block>
                <ChipChoice
                  label="Group by"
                  options={DIMENSION_OPTIONS}
                  value={dimension}
                  onChange={setDimension}
                />
              </Block>
            </>
          }
        />
      )}
    </QueryResult>
  );
}

function EntryList({ overview, header }: { overview: MonthOverview; header: ReactElement }) {
  const openEntry = useOpenSpendEntry(overview);
  return (
    <FlashList
      data={addShares(overview.entries)}
      keyExtractor={({ keys }) => keys.join()}
      // Another month reorders the entries, and the list would scroll to follow the first one.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyMonth month={overview.month} />}
      renderItem={({ item }) => (
        <SpendEntryRow entry={item} onPress={() => openEntry(item)}>
          <ShareBar share={item.share} />
        </SpendEntryRow>
      )}
    />
  );
}
