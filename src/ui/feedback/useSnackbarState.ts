import { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { SnackbarMessage } from './useFeedback';

const TIMEOUT_MS = 6_000;
const UNDO_TIMEOUT_MS = 10_000;

interface SnackbarState {
  message: SnackbarMessage | null;
  setMessage: (message: SnackbarMessage | null) => void;
  /** The host that registered last, which belongs to the topmost screen or sheet. */
  activeHostId: string | undefined;
  /** Returns the function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

export const SnackbarContext = createContext<SnackbarState | null>(null);

export function useSnackbarState(): SnackbarState {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [hostId, ...ids]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), message.onUndo ? UNDO_TIMEOUT_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const [activeHostId] = hostIds;
  return useMemo(
    () => ({ message, setMessage, activeHostId, registerHost }),
    [message, activeHostId, registerHost],
  );
}
