import { useState } from 'react';

import { formatDate } from '../../../../model/dateFormats';
import { formatForeignMoney, formatRupees } from '../../../../model/money';
import { Row } from '../../../../ui/Row';
import { ValueRow } from '../../../../ui/ValueRow';
import { TransactionRewardRow } from '../../../rewards/screens/TransactionRewardRow';
import { isSpendKind } from '../../rules/spend';
import { describeTransaction, KIND_LABELS } from '../../rules/transactionText';
import { CategorySheet } from '../CategorySheet';
import { useReviewActions } from '../useReviewActions';
import type { LoadedTransaction } from './TransactionLoader';

export function TransactionFacts({ transaction, account, lookups }: LoadedTransaction) {
  const { recategorize } = useReviewActions();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const { id, kind, amount, foreign, includedSurcharge, ref: reference, note } = transaction;
  const { classification } = describeTransaction(transaction, lookups);
  const kindName = KIND_LABELS[kind].name;

  return (
    <>
      {isSpendKind(kind) ? (
        <Row
          icon={classification.icon}
          title={classification.name}
          subtitle="Category"
          onPress={() => setIsChoosingCategory(true)}
        />
      ) : null}
      {transaction.status === 'discarded' ? null : <TransactionRewardRow transactionId={id} />}
      <ValueRow label="Date" value={formatDate(transaction.date)} />
      <ValueRow label="Account" value={account.name} />
      <ValueRow
        label="Kind"
        value={isSpendKind(kind) ? kindName : `${kindName}, not counted as spend`}
      />
      {foreign && amount !== null ? (
        <ValueRow label="Foreign amount" value={formatForeignMoney(foreign)} />
      ) : null}
      {includedSurcharge ? (
        <ValueRow label="Surcharge included" value={formatRupees(includedSurcharge)} />
      ) : null}
      {reference ? <ValueRow label="Reference" value={reference} /> : null}
      {note ? <ValueRow label="Note" value={note} /> : null}
      {isChoosingCategory ? (
        <CategorySheet
          categories={lookups.categories}
          selectedId={transaction.category}
          onSelect={(category) => recategorize({ transactionIds: [id], category })}
          onClose={() => setIsChoosingCategory(false)}
        />
      ) : null}
    </>
  );
}
