import type { AppContext } from '../../../db/appContext';
import { UserError } from '../../../model/userError';
import { getTransactionDetail } from '../queries/getTransactionDetail';
import { applyEdits, markReviewed } from '../rules/applyEdits';
import { changeTransactions } from './changeTransactions';
import type { LedgerUndo } from './undoChange';

/** Accepts or rejects the transfer or card payment that is suggested for a transaction. */
export function answerSuggestion(
  { database }: AppContext,
  { transactionId, isAccepted }: { transactionId: string; isAccepted: boolean },
): Promise<LedgerUndo> {
  return database.write(async (writer) => {
    const suggestion = (await getTransactionDetail(writer, transactionId))?.suggestion;
    if (!suggestion) throw new UserError('This has already been answered.');
    const otherId = suggestion.transaction.id;

    return changeTransactions(writer, [transactionId, otherId], (transaction) => {
      const leg = { ...transaction, suggestedLinkId: null };
      if (isAccepted) {
        const linkedId = leg.id === otherId ? transactionId : otherId;
        return markReviewed(applyEdits(leg, { kind: suggestion.kind, linkedId }));
      }
      // The credit stays open, since its real debit may still arrive.
      return leg.direction === 'debit' ? applyEdits(leg, { linkedId: null }) : leg;
    });
  });
}
