import { useState } from 'react';

import type { AppContext } from '../../../db/appContext';
import { useAction } from '../../../hooks/useAction';
import type { StatementImport } from '../../../model/records/statementImport';
import { formatQuantity } from '../../../model/text';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { undoImport } from '../undoImport';

export function useUndoImport(onUndone?: () => void) {
  const { requestConfirmation, showSnackbar } = useFeedback();
  const [progress, setProgress] = useState(0);

  function undoWithProgress(context: AppContext, importId: string) {
    setProgress(0);
    return undoImport(context, importId, { onProgress: setProgress });
  }

  const undo = useAction(undoWithProgress, {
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
  return { confirmUndo, undoProgress: undo.isPending ? progress : null };
}
