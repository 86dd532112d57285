import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { formatDayHeading } from '../../../../model/dateFormats';
import type { IsoDate } from '../../../../model/dates';
import type { Transaction } from '../../../../model/records/transaction';
import { QueryResult } from '../../../../ui/QueryResult';
import { ScrollBody } from '../../../../ui/ScrollBody';
import { Text } from '../../../../ui/Text';
import { SPACING } from '../../../../ui/theme/tokens';
import { getLookups } from '../../queries/getLookups';
import type { Lookups } from '../../rules/transactionText';

interface TransactionListProps {
  transactions: readonly Transaction[];
  renderTransaction: (transaction: Transaction, lookups: Lookups) => ReactElement;
  emptyState: ReactElement;
  onEndReached: () => void;
}

/** Puts each date before its first transaction. `transactions` is in date order. */
function insertDayHeadings(transactions: readonly Transaction[]): (IsoDate | Transaction)[] {
  return transactions.flatMap((transaction, index) =>
    transaction.date === transactions[index - 1]?.date
      ? [transaction]
      : [transaction.date, transaction],
  );
}

export function TransactionList({
  transactions,
  renderTransaction,
  emptyState,
  onEndReached,
}: TransactionListProps) {
  const today = useToday();
  const lookupsQuery = useDatabaseQuery(getLookups);
  const listRef = useRef<FlashListRef<IsoDate | Transaction>>(null);
  useScrollToTop(listRef);
  if (transactions.length === 0) return <ScrollBody>{emptyState}</ScrollBody>;

  return (
    <QueryResult query={lookupsQuery}>
      {(lookups) => (
        <FlashList
          ref={listRef}
          data={insertDayHeadings(transactions)}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <Text role="heading" variant="label" tone="muted" style={styles.heading}>
                {formatDayHeading(item, today)}
              </Text>
            ) : (
              renderTransaction(item, lookups)
            )
          }
          // The default would keep a new transaction out of sight, above the first row.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReachedThreshold={2}
          onEndReached={onEndReached}
        />
      )}
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
