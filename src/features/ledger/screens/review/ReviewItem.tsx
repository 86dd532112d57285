import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../../../hooks/navigation';
import type { Transaction } from '../../../../model/records/transaction';
import { Button } from '../../../../ui/Button';
import { SPACING } from '../../../../ui/theme/tokens';
import { isSpendKind } from '../../rules/spend';
import { describeTransaction, type Lookups } from '../../rules/transactionText';
import { TransactionRow } from '../TransactionRow';
import type { ReviewActions } from '../useReviewActions';
import { TransactionQuestions } from './TransactionQuestions';

export function hasOpenQuestion({ accountCandidates, suggestedLinkId }: Transaction): boolean {
  return accountCandidates.length > 0 || suggestedLinkId !== null;
}

interface ReviewItemProps {
  transaction: Transaction;
  lookups: Lookups;
  actions: ReviewActions;
  onChangeCategory: () => void;
}

export function ReviewItem({ transaction, lookups, actions, onChangeCategory }: ReviewItemProps) {
  const navigation = useAppNavigation();
  const transactionId = transaction.id;
  return (
    <View role="group" aria-label={describeTransaction(transaction, lookups).title}>
      <TransactionRow
        isStatusHidden
        transaction={transaction}
        lookups={lookups}
        onPress={() => navigation.navigate('TransactionDetail', { transactionId })}
        footer={
          <>
            {hasOpenQuestion(transaction) ? (
              <TransactionQuestions
                key={transactionId}
                transactionId={transactionId}
                lookups={lookups}
              />
            ) : null}
            <View style={styles.actions}>
              <Button
                isDestructive
                variant="text"
                label="Discard"
                onPress={() => actions.discard([transactionId])}
              />
              <Button
                variant="text"
                label="Edit"
                onPress={() => navigation.navigate('EditTransaction', { transactionId })}
              />
              {isSpendKind(transaction.kind) ? (
                <Button variant="text" label="Category" onPress={onChangeCategory} />
              ) : null}
              <View style={styles.mainAction}>
                <Button
                  variant="secondary"
                  label="Approve"
                  onPress={() => actions.approve([transactionId])}
                />
              </View>
            </View>
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  mainAction: { marginLeft: 'auto' },
});
