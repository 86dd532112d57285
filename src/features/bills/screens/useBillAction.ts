import type { AppContext } from '../../../db/appContext';
import { useAction } from '../../../hooks/useAction';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { restoreBills, type BillsSnapshot } from '../actions/changeBills';

/** Runs a change to the bills, then shows `successText` with Undo. */
export function useBillAction<Params extends unknown[]>(
  action: (context: AppContext, ...params: Params) => Promise<BillsSnapshot>,
  successText: string,
  onSuccess?: () => void,
) {
  const { showSnackbar } = useFeedback();
  const undo = useAction(restoreBills);
  return useAction(action, {
    onSuccess(snapshot) {
      showSnackbar(successText, { onUndo: () => undo.run(snapshot) });
      onSuccess?.();
    },
  });
}
