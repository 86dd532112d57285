import { useRef, useState } from 'react';

import type { AppContext } from '../../../db/appContext';
import { useAction } from '../../../hooks/useAction';
import type { WorkOptions } from '../../../model/progress';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import type { DeliveryResult } from '../deliverFile';

/** Runs an export with progress and cancellation. `fraction` is null while none runs. */
export function useExport<Input>(
  exportFile: (context: AppContext, input: Input & WorkOptions) => Promise<DeliveryResult>,
  onSuccess: (result: DeliveryResult) => void,
) {
  const { showSnackbar } = useFeedback();
  const [fraction, setFraction] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  const action = useAction(exportFile, {
    onSuccess,
    onError(message) {
      if (!abortControllerRef.current?.signal.aborted) showSnackbar(message);
    },
  });

  function startExport(input: Input): void {
    setFraction(0);
    abortControllerRef.current = new AbortController();
    action.run({ ...input, signal: abortControllerRef.current.signal, onProgress: setFraction });
  }

  return {
    fraction: action.isPending ? fraction : null,
    startExport,
    cancelExport: () => abortControllerRef.current?.abort(),
  };
}
