import { useAction } from '../../../../hooks/useAction';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { formatDayAndMonth } from '../../../../model/dateFormats';
import { Banner } from '../../../../ui/Banner';
import { answerSuggestion } from '../../actions/answerSuggestion';
import { chooseAccount } from '../../actions/chooseAccount';
import { getTransactionDetail } from '../../queries/getTransactionDetail';
import { describeTransaction, formatKnownAmount, type Lookups } from '../../rules/transactionText';
import { useUndoFeedback } from '../useUndoFeedback';

interface TransactionQuestionsProps {
  transactionId: string;
  lookups: Lookups;
}

/** Asks what the alerts left open: the account, or a transfer or card payment that may be one. */
export function TransactionQuestions({ transactionId, lookups }: TransactionQuestionsProps) {
  const { data: detail } = useDatabaseQuery(getTransactionDetail, transactionId);
  const { offerUndo } = useUndoFeedback();
  const accountChoice = useAction(chooseAccount, {
    onSuccess: (undo) => offerUndo('Account saved', undo),
  });
  const answer = useAction(answerSuggestion, {
    onSuccess: (undo) => offerUndo('Answer saved', undo),
  });
  if (!detail) return null;
  const { accountCandidates, suggestion } = detail;

  if (accountCandidates.length > 0) {
    return (
      <Banner
        tone="dueSoon"
        title="Which account was this?"
        message="The alert fits more than one."
        actions={accountCandidates.map(({ id, name }) => ({
          label: name,
          onPress: () => accountChoice.run({ transactionId, accountId: id }),
        }))}
      />
    );
  }
  if (!suggestion) return null;

  const otherLeg = suggestion.transaction;
  const { accountName } = describeTransaction(otherLeg, lookups);
  const movement = otherLeg.direction === 'credit' ? 'reached' : 'left';
  return (
    <Banner
      tone="dueSoon"
      title={
        suggestion.kind === 'cardPayment'
          ? 'Was this a card payment?'
          : 'Was this your own transfer?'
      }
      message={`${formatKnownAmount(otherLeg)} ${movement} ${accountName} on ${formatDayAndMonth(otherLeg.date)}. If so, it is not spend.`}
      actions={[
        { label: 'No', onPress: () => answer.run({ transactionId, isAccepted: false }) },
        { label: 'Yes', onPress: () => answer.run({ transactionId, isAccepted: true }) },
      ]}
    />
  );
}
