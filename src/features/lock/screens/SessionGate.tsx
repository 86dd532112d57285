import { useEffect, useState, type ReactNode } from 'react';

import type { Database } from '../../../db/database';
import type { Session } from '../../../db/session';

interface SessionGateProps {
  session: Session;
  children: (database: Database) => ReactNode;
}

/** Renders `children` once the ledger is open. */
export function SessionGate({ session, children }: SessionGateProps) {
  const [database, setDatabase] = useState<Database | null>(null);
  useEffect(() => {
    void session.getDatabaseIfUnlocked().then(setDatabase);
  }, [session]);
  return database ? children(database) : null;
}
