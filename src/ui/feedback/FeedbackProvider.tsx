import { useCallback, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { HostRegistryContext } from './FeedbackHost';
import { Snackbar } from './Snackbar';
import { FeedbackContext, type Confirmation, type SnackbarMessage } from './useFeedback';

const SNACKBAR_TIMEOUT_MS = 6_000;
const UNDO_TIMEOUT_MS = 10_000;

export function FeedbackProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const feedback = useMemo(
    () => ({
      showSnackbar: (text: string, options = {}) => setMessage({ text, ...options }),
      requestConfirmation: setConfirmation,
    }),
    [],
  );

  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  useEffect(() => {
    // A dialog covers the snackbar, so the timeout starts when the dialog closes.
    if (!message || confirmation) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutMs = message.onUndo ? UNDO_TIMEOUT_MS : SNACKBAR_TIMEOUT_MS;
    const timer = setTimeout(() => setMessage(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [message, confirmation]);

  const content = (
    <>
      {message ? <Snackbar message={message} onClose={() => setMessage(null)} /> : null}
      {confirmation ? (
        <ConfirmDialog confirmation={confirmation} onClose={() => setConfirmation(null)} />
      ) : null}
    </>
  );

  return (
    <FeedbackContext value={feedback}>
      <HostRegistryContext value={{ content, activeHostId: hostIds.at(-1), registerHost }}>
        {children}
      </HostRegistryContext>
    </FeedbackContext>
  );
}
