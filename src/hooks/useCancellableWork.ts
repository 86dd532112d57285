import { useEffect, useRef, useState } from 'react';

import { getUserMessage } from '../ui/feedback/getUserMessage';
import { useFeedback } from '../ui/feedback/useFeedback';

interface WorkControls<Progress> {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

interface CancellableWorkOptions<Result> {
  onSuccess: (result: Result) => void;
  /** Replaces the snackbar that shows `message`. */
  onError?: (message: string) => void;
}

interface CancellableWork<Result, Progress> {
  /** Cancels the work that is running, if any. */
  startWork: (work: (controls: WorkControls<Progress>) => Promise<Result>) => void;
  cancelWork: () => void;
  isRunning: boolean;
  /** Undefined until the running work first reports it. */
  progress: Progress | undefined;
}

/** Runs long work with progress. Cancelled work, also by unmounting, reports no result or error. */
export function useCancellableWork<Result, Progress = number>({
  onSuccess,
  onError,
}: CancellableWorkOptions<Result>): CancellableWork<Result, Progress> {
  const { showSnackbar } = useFeedback();
  const [runningWork, setRunningWork] = useState<{ progress?: Progress } | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancelWork(): void {
    abortControllerRef.current?.abort();
    setRunningWork(null);
  }

  async function runWork(work: (controls: WorkControls<Progress>) => Promise<Result>) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (progress: Progress) => {
      if (!signal.aborted) setRunningWork({ progress });
    };
    setRunningWork({});
    try {
      const result = await work({ signal, onProgress });
      if (!signal.aborted) onSuccess(result);
    } catch (error) {
      if (!signal.aborted) (onError ?? showSnackbar)(getUserMessage(error));
    }
    if (!signal.aborted) setRunningWork(null);
  }

  return {
    startWork: (work) => void runWork(work),
    cancelWork,
    isRunning: runningWork !== null,
    progress: runningWork?.progress,
  };
}
