import { useAction } from '../../../hooks/useAction';
import { recategorizeTransactions, type CategoryChange } from '../actions/editTransactions';
import {
  approveTransactions,
  discardTransactions,
  restoreTransactions,
} from '../actions/reviewTransactions';
import type { LedgerUndo } from '../actions/undoChange';
import { useUndoFeedback } from './useUndoFeedback';

export interface ReviewActions {
  approve: (transactionIds: readonly string[]) => void;
  discard: (transactionIds: readonly string[]) => void;
  restore: (transactionIds: readonly string[]) => void;
  recategorize: (change: CategoryChange) => void;
}

/** Each action offers Undo, then calls `onSuccess`. */
export function useReviewActions({ onSuccess }: { onSuccess?: () => void } = {}): ReviewActions {
  const { offerUndo, reportEdit } = useUndoFeedback();

  function createOptions(message: string) {
    return {
      onSuccess(undo: LedgerUndo) {
        offerUndo(message, undo);
        onSuccess?.();
      },
    };
  }

  return {
    approve: useAction(approveTransactions, createOptions('Approved')).run,
    discard: useAction(discardTransactions, createOptions('Discarded')).run,
    restore: useAction(restoreTransactions, createOptions('Restored')).run,
    recategorize: useAction(recategorizeTransactions, {
      onSuccess(result) {
        reportEdit('Category saved', result);
        onSuccess?.();
      },
    }).run,
  };
}
