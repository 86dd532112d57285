import { useState } from 'react';

import type { Database } from '../../../db/database';
import type { Session } from '../../../db/session';
import { useCancellableWork } from '../../../hooks/useCancellableWork';
import { getUserMessage } from '../../../ui/feedback/getUserMessage';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { catchUpInbox } from '../../sms/inbox/catchUpInbox';
import { readBackup, type Backup } from '../readBackup';
import { restoreBackup } from '../restoreBackup';

type RestoreState =
  | { step: 'idle' }
  | { step: 'checking' | 'restoring'; fraction: number }
  | { step: 'confirming'; backup: Backup }
  | { step: 'failed'; message: string };

export interface Restore {
  state: RestoreState;
  pickBackup: () => Promise<void>;
  applyBackup: (backup: Backup) => Promise<void>;
  close: () => void;
}

/** Takes a session and no app context, since the recovery screen has no open ledger. */
export function useRestore(session: Session): Restore {
  const { showSnackbar } = useFeedback();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });
  const fileCheck = useCancellableWork({
    onSuccess: (backup: Backup) => setState({ step: 'confirming', backup }),
    onError: (message) => setState({ step: 'failed', message }),
  });
  const showFailure = (error: unknown) =>
    setState({ step: 'failed', message: getUserMessage(error) });

  function close(): void {
    fileCheck.cancelWork();
    setState({ step: 'idle' });
  }

  async function pickBackup(): Promise<void> {
    const file = await session.device.files.pickFile();
    if (file) fileCheck.startWork((controls) => readBackup(file, controls));
  }

  async function applyBackup(backup: Backup): Promise<void> {
    const onProgress = (fraction: number) => setState({ step: 'restoring', fraction });
    onProgress(0);
    const fillDatabase = (database: Database) =>
      restoreBackup({ database }, backup, { onProgress });
    const ledgerState = session.getLedgerState();
    if (ledgerState.status === 'open') await fillDatabase(ledgerState.database);
    else await session.replaceLedger(fillDatabase);
    close();
    showSnackbar('Backup restored');
    // The inbox may hold alerts from after the backup.
    const database = await session.getDatabaseIfUnlocked();
    if (!database) return;
    await catchUpInbox({ database, device: session.device }).catch((error: unknown) =>
      showSnackbar(getUserMessage(error)),
    );
  }

  return {
    state: fileCheck.isRunning ? { step: 'checking', fraction: fileCheck.progress ?? 0 } : state,
    pickBackup: () => pickBackup().catch(showFailure),
    applyBackup: (backup) => applyBackup(backup).catch(showFailure),
    close,
  };
}
