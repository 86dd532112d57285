import { useAppNavigation, type ScreenProps } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { formatDayAndMonth } from '../../../../model/dateFormats';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { IconButton } from '../../../../ui/IconButton';
import { Block } from '../../../../ui/layout';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { StatusLabel } from '../../../../ui/StatusLabel';
import { Text } from '../../../../ui/Text';
import { deleteTransactions } from '../../actions/reviewTransactions';
import {
  describeTransaction,
  formatSignedAmount,
  KIND_LABELS,
  STATUS_LABELS,
} from '../../rules/transactionText';
import { TransactionQuestions } from '../review/TransactionQuestions';
import { getAmountTone, TransactionRow } from '../TransactionRow';
import { useReviewActions } from '../useReviewActions';
import { useUndoFeedback } from '../useUndoFeedback';
import { SourceSection } from './SourceSection';
import { TransactionFacts } from './TransactionFacts';
import { TransactionLoader, type LoadedTransaction } from './TransactionLoader';

const TITLE = 'Transaction';

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>) {
  return (
    <TransactionLoader title={TITLE} transactionId={route.params.transactionId}>
      {(loaded) => <LoadedDetail {...loaded} />}
    </TransactionLoader>
  );
}

function LoadedDetail(loaded: LoadedTransaction) {
  const { transaction, linkedTransactions, lookups } = loaded;
  const { id: transactionId, status } = transaction;
  const navigation = useAppNavigation();
  const { approve, restore } = useReviewActions();
  const { offerUndo } = useUndoFeedback();
  const deletion = useAction(deleteTransactions, {
    onSuccess(undo) {
      navigation.goBack();
      offerUndo('Transaction deleted', undo);
    },
  });
  const openEditForm = () => navigation.navigate('EditTransaction', { transactionId });

  const actions = (
    <>
      <IconButton icon="pencil-outline" label="Edit" onPress={openEditForm} />
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        onPress={() => deletion.run([transactionId])}
      />
    </>
  );
  const footer = {
    pending: <Button label="Approve" onPress={() => approve([transactionId])} />,
    discarded: <Button label="Restore" onPress={() => restore([transactionId])} />,
    saved: null,
  }[status];

  return (
    <Screen title={TITLE} actions={status === 'discarded' ? null : actions} footer={footer}>
      <Block gap="xs">
        <Text variant="heading">{describeTransaction(transaction, lookups).title}</Text>
        <Text variant="figure" tone={getAmountTone(transaction)}>
          {formatSignedAmount(transaction)}
        </Text>
        {status === 'saved' ? null : (
          <StatusLabel
            label={STATUS_LABELS[status]}
            tone={status === 'pending' ? 'dueSoon' : 'muted'}
          />
        )}
      </Block>
      {transaction.amount === null ? (
        <Banner
          message="This joins your totals once it has a rupee value, from you or from a statement."
          actions={[{ label: 'Enter the rupee value', onPress: openEditForm }]}
        />
      ) : null}
      <TransactionQuestions transactionId={transactionId} lookups={lookups} />
      <TransactionFacts {...loaded} />
      {linkedTransactions.length > 0 ? (
        <Section title="Linked to">
          {linkedTransactions.map((linked) => (
            <TransactionRow
              key={linked.id}
              transaction={linked}
              lookups={lookups}
              caption={`${KIND_LABELS[linked.kind].name} on ${formatDayAndMonth(linked.date)}`}
              onPress={() => navigation.push('TransactionDetail', { transactionId: linked.id })}
            />
          ))}
        </Section>
      ) : null}
      <SourceSection transaction={transaction} />
    </Screen>
  );
}
