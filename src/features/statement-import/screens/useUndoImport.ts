import { useAction } from '../../../hooks/useAction';
import type { StatementImport } from '../../../model/records/statementImport';
import { formatQuantity } from '../../../model/text';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { undoImport } from '../undoImport';

export function useUndoImport(onUndone?: () => void) {
  const { requestConfirmation, showSnackbar } = useFeedback();
  const undo = useAction(undoImport, {
    onSuccess() {
      onUndone?.();
      showSnackbar('Import undone');
    },
  });
  const confirmUndo = ({ id, fileName, importedCount }: StatementImport) =>
    requestConfirmation({
      title: 'Undo this import?',
      message: `This removes the ${formatQuantity(importedCount, 'transaction')} and any balance, dues and points that came from ${fileName}.`,
      confirmLabel: 'Undo import',
      cancelLabel: 'Keep',
      isDestructive: true,
      onConfirm: () => undo.run(id),
    });
  return { confirmUndo, isUndoing: undo.isPending };
}
