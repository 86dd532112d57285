import { noop } from 'es-toolkit';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

import type { Database } from '../../../db/database';
import type { Session } from '../../../db/session';
import { drainCaptureQueue } from '../../sms/capture/drainCaptureQueue';
import { LockScreen } from './LockScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { ResumeLock } from './ResumeLock';

interface SessionGateProps {
  session: Session;
  children: (database: Database) => ReactNode;
}

/** Renders `children` once the ledger is open and holds all that was captured while locked. */
export function SessionGate({ session, children }: SessionGateProps) {
  const state = useSyncExternalStore(session.subscribeToLedgerState, session.getLedgerState);
  const database = state.status === 'open' ? state.database : null;
  const [drainedDatabase, setDrainedDatabase] = useState<Database | null>(null);
  // Android can destroy the activity and keep the process, so the ledger may be open with no prompt.
  const [databaseAtMount] = useState(database);

  useEffect(() => void session.getDatabaseIfUnlocked(), [session]);

  useEffect(() => {
    if (!database) return;
    // After a failure, such as a full disk, the inbox catch-up drains again and reports it.
    void drainCaptureQueue(session, database)
      .catch(noop)
      .then(() => setDrainedDatabase(database));
  }, [session, database]);

  switch (state.status) {
    case 'closed':
      return null;
    case 'locked':
      return <LockScreen session={session} onUnlock={session.unlockLedger} />;
    case 'keyMissing':
    case 'unreadable':
      return <RecoveryScreen session={session} state={state} />;
    case 'open':
      if (state.database !== drainedDatabase) return null;
      return (
        <ResumeLock session={session} startsLocked={state.database === databaseAtMount}>
          {children(state.database)}
        </ResumeLock>
      );
  }
}
