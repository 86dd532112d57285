import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Transaction } from '../../../model/records/transaction';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import type { Tone } from '../../../ui/theme/tokens';
import {
  describeTransaction,
  formatSignedAmount,
  STATUS_LABELS,
  type Lookups,
} from '../rules/transactionText';

/** Money that only moves between the user's own accounts is muted. */
export function getAmountTone({ kind, direction }: Transaction): Tone {
  if (kind === 'transfer' || kind === 'cardPayment' || kind === 'emiPrincipal') return 'muted';
  return direction === 'credit' ? 'moneyIn' : 'ink';
}

interface TransactionRowProps {
  transaction: Transaction;
  lookups: Lookups;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  /** Replaces the classification in the second line. */
  caption?: string;
  isStatusHidden?: boolean;
  footer?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

export function TransactionRow({
  transaction,
  lookups,
  isChecked,
  caption,
  isStatusHidden,
  ...rowProps
}: TransactionRowProps) {
  const { title, classification, accountName } = describeTransaction(transaction, lookups);
  const { status } = transaction;
  const defaultCaption =
    transaction.kind === 'refund' ? `${classification.name} refund` : classification.name;
  const isSelectable = isChecked !== undefined;
  const checkboxIcon = isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <Row
      {...rowProps}
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      isSelected={isChecked}
      icon={isSelectable ? checkboxIcon : classification.icon}
      iconTone={isChecked ? 'accent' : 'ink'}
      title={title}
      subtitle={`${caption ?? defaultCaption} · ${accountName}`}
      trailing={
        <>
          <Text variant="heading" tone={getAmountTone(transaction)} style={styles.amount}>
            {formatSignedAmount(transaction)}
          </Text>
          {status === 'saved' || isStatusHidden ? null : (
            <Text variant="caption" tone={status === 'pending' ? 'dueSoon' : 'muted'}>
              {STATUS_LABELS[status]}
            </Text>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
});
