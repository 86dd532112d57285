import { useMemo, useState, type PropsWithChildren } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { FeedbackContext, type Confirmation } from './useFeedback';
import { SnackbarContext, useSnackbarState } from './useSnackbarState';

export function FeedbackProvider({ children }: PropsWithChildren) {
  const snackbar = useSnackbarState();
  const { setMessage } = snackbar;
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const feedback = useMemo(
    () => ({
      showSnackbar: (text: string, options = {}) => setMessage({ text, ...options }),
      requestConfirmation: setConfirmation,
    }),
    [setMessage],
  );

  return (
    <FeedbackContext value={feedback}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
      {confirmation ? (
        <ConfirmDialog confirmation={confirmation} onClose={() => setConfirmation(null)} />
      ) : null}
    </FeedbackContext>
  );
}
