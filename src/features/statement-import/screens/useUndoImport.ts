import { useAction } from '../../../hooks/useAction';
import type { StatementImport } from '../../../model/records/statementImport';
import { formatQuantity } from '../../../model/text';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { undoImport } from '../undoImport';

/** Returns a function that asks for confirmation, and then undoes an import. */
export function useUndoImport(onUndone?: () => void): (record: StatementImport) => void {
  const { requestConfirmation, showSnackbar } = useFeedback();
  const undo = useAction(undoImport, {
    onSuccess() {
      onUndone?.();
      showSnackbar('Import undone');
    },
  });
  return ({ id, fileName, importedCount }) =>
    requestConfirmation({
      title: 'Undo this import?',
      message: `This removes the ${formatQuantity(importedCount, 'transaction')} and any balance, dues and points that came from ${fileName}.`,
      confirmLabel: 'Undo import',
      cancelLabel: 'Keep',
      isDestructive: true,
      onConfirm: () => undo.run(id),
    });
}
