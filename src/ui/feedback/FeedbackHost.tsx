import { createContext, use, useEffect, useId, type ReactNode } from 'react';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';

interface HostRegistry {
  content: ReactNode;
  /** The host that registered last, which belongs to the topmost screen or sheet. */
  activeHostId: string | undefined;
  /** Returns the function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

export const HostRegistryContext = createContext<HostRegistry | null>(null);

/**
 * Renders the snackbar and the dialog inside the topmost screen or sheet. The snackbar then covers
 * no amount, and iOS, which presents a modal only from the topmost one, can show the dialog.
 */
export function FeedbackHost() {
  const registry = use(HostRegistryContext);
  if (!registry) throw new Error('FeedbackHost was rendered outside FeedbackProvider');
  const { content, activeHostId, registerHost } = registry;
  const hostId = useId();
  const isFocused = useIsScreenFocused();

  useEffect(
    () => (isFocused ? registerHost(hostId) : undefined),
    [isFocused, registerHost, hostId],
  );

  return activeHostId === hostId ? content : null;
}
