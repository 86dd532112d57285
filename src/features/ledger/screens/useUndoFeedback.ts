import { useAction } from '../../../hooks/useAction';
import { formatQuantity } from '../../../model/text';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { applyCategoryToPast, type EditResult } from '../actions/editTransactions';
import { undoChange, type LedgerUndo } from '../actions/undoChange';

interface UndoFeedback {
  offerUndo: (message: string, undo: LedgerUndo) => void;
  /** Also offers to apply a corrected category to the merchant's other transactions. */
  reportEdit: (message: string, result: EditResult) => void;
}

export function useUndoFeedback(): UndoFeedback {
  const { showSnackbar, requestConfirmation } = useFeedback();
  const undoAction = useAction(undoChange);
  const applyToPast = useAction(applyCategoryToPast, {
    onSuccess: (undo) => offerUndo('Other transactions changed', undo),
  });

  function offerUndo(message: string, undo: LedgerUndo) {
    showSnackbar(message, { onUndo: () => undoAction.run(undo) });
  }

  function reportEdit(message: string, { undo, pastChange }: EditResult) {
    offerUndo(message, undo);
    if (!pastChange) return;
    requestConfirmation({
      title: `Change ${formatQuantity(pastChange.transactionIds.length, 'other transaction')} too?`,
      message:
        'New payments to the same merchant will get this category. The ones already recorded can get it too.',
      confirmLabel: 'Change all',
      cancelLabel: 'No',
      onConfirm: () => applyToPast.run(pastChange),
    });
  }

  return { offerUndo, reportEdit };
}
