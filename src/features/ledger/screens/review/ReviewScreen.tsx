import { useState } from 'react';

import type { ScreenProps } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../../../hooks/usePagedQuery';
import type { Transaction } from '../../../../model/records/transaction';
import { formatQuantity } from '../../../../model/text';
import { Button } from '../../../../ui/Button';
import { EmptyState } from '../../../../ui/EmptyState';
import { QueryResult } from '../../../../ui/QueryResult';
import { Screen } from '../../../../ui/Screen';
import { getTransactionPage } from '../../queries/getTransactionPage';
import { listCategories } from '../../queries/listCategories';
import { CategorySheet } from '../CategorySheet';
import { TransactionList } from '../list/TransactionList';
import { useReviewActions } from '../useReviewActions';
import { hasOpenQuestion, ReviewItem } from './ReviewItem';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const query = usePagedQuery(getTransactionPage, { status: 'pending' });
  const { data: categories = [] } = useDatabaseQuery(listCategories);
  const actions = useReviewActions();
  const [categoryTarget, setCategoryTarget] = useState<Transaction | null>(null);
  const transactions = query.data?.flatMap((page) => page.transactions) ?? [];
  // Approving in bulk must not bury a question.
  const approvableIds = transactions
    .filter((transaction) => !hasOpenQuestion(transaction))
    .map(({ id }) => id);

  return (
    <Screen
      title="Review"
      isScrollable={false}
      footer={
        approvableIds.length > 1 ? (
          <Button
            label={`Approve ${formatQuantity(approvableIds.length, 'transaction')}`}
            onPress={() => actions.approve(approvableIds)}
          />
        ) : null
      }
    >
      <QueryResult query={query}>
        {() => (
          <TransactionList
            transactions={transactions}
            onEndReached={query.loadNextPage}
            emptyState={
              <EmptyState
                icon="check-all"
                message="Nothing is left to review."
                action={{ label: 'Done', onPress: () => navigation.goBack() }}
              />
            }
            renderTransaction={(transaction, lookups) => (
              <ReviewItem
                transaction={transaction}
                lookups={lookups}
                actions={actions}
                onChangeCategory={() => setCategoryTarget(transaction)}
              />
            )}
          />
        )}
      </QueryResult>
      {categoryTarget ? (
        <CategorySheet
          categories={categories}
          selectedId={categoryTarget.category}
          onSelect={(category) =>
            actions.recategorize({ transactionIds: [categoryTarget.id], category })
          }
          onClose={() => setCategoryTarget(null)}
        />
      ) : null}
    </Screen>
  );
}
