import { useAction } from '../../../hooks/useAction';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { markStatement } from '../actions/markStatement';

/** `markStatement`, confirmed by a snackbar that can undo it. */
export function useMarkStatement() {
  const { showSnackbar } = useFeedback();
  const undoMark = useAction(markStatement);
  return useAction(markStatement, {
    onSuccess: (mark) =>
      showSnackbar(mark.isPaid ? 'Marked as paid' : 'Marked as not paid', {
        onUndo: () => undoMark.run({ ...mark, isPaid: !mark.isPaid }),
      }),
  });
}
