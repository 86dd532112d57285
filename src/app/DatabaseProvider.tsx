import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import type { Database } from '../db/database';
import type { Session } from '../db/session';
import { AppContextProvider } from '../hooks/useAppContext';
import { createQueryClient, refreshQueries } from './queryClient';

interface DatabaseProviderProps {
  session: Session;
  database: Database;
  children: ReactNode;
}

/** Provides the app context and a query cache that follows `database`. */
export function DatabaseProvider({ session, database, children }: DatabaseProviderProps) {
  const [queryClient] = useState(createQueryClient);
  const context = useMemo(
    () => ({ session, database, device: session.device }),
    [session, database],
  );

  useEffect(() => {
    const unsubscribeFromCommits = database.subscribeToCommits(
      () => void refreshQueries(queryClient),
    );
    const unsubscribeFromVisibility = session.device.lifecycle.subscribeToVisibility(
      (visibility) => {
        if (visibility === 'foreground') void refreshQueries(queryClient);
      },
    );
    return () => {
      unsubscribeFromCommits();
      unsubscribeFromVisibility();
      queryClient.clear();
    };
  }, [session, database, queryClient]);

  return (
    <AppContextProvider value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppContextProvider>
  );
}
