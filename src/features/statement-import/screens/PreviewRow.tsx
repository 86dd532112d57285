import type { Category } from '../../../model/categories';
import { formatDate, formatDayAndMonth } from '../../../model/dateFormats';
import { Amount } from '../../../ui/Amount';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { StatusLabel } from '../../../ui/StatusLabel';
import type { RowOutcome } from '../../ledger/rules/statementRow';
import { describeTransaction } from '../../ledger/rules/transactionText';
import type { StatementRow } from '../rules/rows/entry';

interface PreviewRowProps {
  row: StatementRow;
  outcome?: RowOutcome;
  categories: Category[];
  isIncluded: boolean;
  onToggle: () => void;
}

export function PreviewRow({ row, outcome, categories, isIncluded, onToggle }: PreviewRowProps) {
  const transaction = outcome?.transaction;
  if (!transaction) return null;
  const isDuplicate = outcome.result === 'duplicate';
  const { title, classification } = describeTransaction(transaction, { accounts: [], categories });
  const isUncategorized = 'id' in classification && classification.id === 'other';
  const details = [
    formatDate(row.date),
    isDuplicate &&
      transaction.date !== row.date &&
      `saved under ${formatDayAndMonth(transaction.date)}`,
    !isDuplicate && !isUncategorized && classification.name !== title && classification.name,
  ];

  return (
    <Row
      role="checkbox"
      aria-checked={isIncluded}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <Icon
          name={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={isIncluded ? 'accent' : 'muted'}
        />
      }
      trailing={
        <>
          <Amount
            value={row.amount}
            isCredit={row.direction === 'credit'}
            tone={isIncluded ? undefined : 'muted'}
          />
          {isDuplicate ? <StatusLabel label="Duplicate" tone="muted" /> : null}
        </>
      }
      onPress={onToggle}
    />
  );
}
