import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useCallback, useId, useRef } from 'react';

import { getUserMessage } from '../ui/feedback/getUserMessage';
import { useFeedback } from '../ui/feedback/useFeedback';
import { useAppContext, type ScreenContext } from './useAppContext';

interface ActionOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Replaces the snackbar that shows `message`. */
  onError?: (message: string, error: Error) => void;
  /** Runs a repeated request after the pending one, instead of dropping it as a double tap. */
  isQueued?: boolean;
}

interface Action<Params extends unknown[]> {
  run: (...params: Params) => void;
  isPending: boolean;
}

/** Runs `action(context, ...params)` on request, and shows its failure. */
export function useAction<Params extends unknown[], Result>(
  action: (context: ScreenContext, ...params: Params) => Promise<Result>,
  { onSuccess, onError, isQueued = false }: ActionOptions<Result> = {},
): Action<Params> {
  const context = useAppContext();
  const { showSnackbar } = useFeedback();
  const scopeId = useId();
  const pendingParamsRef = useRef<Params | null>(null);

  const { mutate, isPending } = useMutation({
    scope: isQueued ? { id: scopeId } : undefined,
    mutationFn: (params: Params) => action(context, ...params),
    onSuccess: (result) => onSuccess?.(result),
    onError(error) {
      if (onError) onError(getUserMessage(error), error);
      else showSnackbar(getUserMessage(error));
    },
    onSettled() {
      pendingParamsRef.current = null;
    },
  });

  const run = useCallback(
    (...params: Params) => {
      // The second press of a double tap arrives before `isPending` disables the button.
      if (!isQueued && isEqual(params, pendingParamsRef.current)) return;
      pendingParamsRef.current = params;
      mutate(params);
    },
    [isQueued, mutate],
  );

  return { run, isPending };
}
