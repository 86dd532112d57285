import { useState } from 'react';

import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import type { Transaction } from '../../../../model/records/transaction';
import { Button } from '../../../../ui/Button';
import { Inline } from '../../../../ui/layout';
import { getLookups } from '../../queries/getLookups';
import { CategorySheet } from '../CategorySheet';
import { useReviewActions } from '../useReviewActions';

interface SelectionActionsProps {
  transactions: readonly Transaction[];
  onSuccess: () => void;
}

export function SelectionActions({ transactions, onSuccess }: SelectionActionsProps) {
  const actions = useReviewActions({ onSuccess });
  const { data: lookups } = useDatabaseQuery(getLookups);
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const transactionIds = transactions.map(({ id }) => id);
  const isEmpty = transactions.length === 0;

  if (transactions.some(({ status }) => status === 'discarded')) {
    return <Button label="Restore" onPress={() => actions.restore(transactionIds)} />;
  }
  return (
    <Inline>
      <Button
        isExpanded
        isDestructive
        variant="secondary"
        label="Discard"
        isDisabled={isEmpty}
        onPress={() => actions.discard(transactionIds)}
      />
      <Button
        isExpanded
        variant="secondary"
        label="Category"
        isDisabled={isEmpty}
        onPress={() => setIsChoosingCategory(true)}
      />
      <Button
        isExpanded
        label="Approve"
        isDisabled={!transactions.some(({ status }) => status === 'pending')}
        onPress={() => actions.approve(transactionIds)}
      />
      {isChoosingCategory && lookups ? (
        <CategorySheet
          categories={lookups.categories}
          onSelect={(category) => actions.recategorize({ transactionIds, category })}
          onClose={() => setIsChoosingCategory(false)}
        />
      ) : null}
    </Inline>
  );
}
