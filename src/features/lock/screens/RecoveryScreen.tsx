import { useState } from 'react';

import type { LedgerState, Session } from '../../../db/session';
import { UserError } from '../../../model/userError';
import { Banner } from '../../../ui/Banner';
import { getUserMessage } from '../../../ui/feedback/getUserMessage';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { RestoreSheet } from '../../backup/screens/RestoreSheet';
import { useRestore } from '../../backup/screens/useRestore';
import { RecoveryCodeEntrySheet } from './RecoveryCodeEntrySheet';

function describeProblem(state: LedgerState): string {
  if (state.status !== 'unreadable') {
    return 'Your data is still here, but this phone has lost its key. That happens when the screen lock is removed.';
  }
  if (state.error instanceof UserError) return state.error.message;
  return 'Your ledger could not be opened. Nothing has been changed or deleted.';
}

export function RecoveryScreen({ session, state }: { session: Session; state: LedgerState }) {
  const { requestConfirmation, showSnackbar } = useFeedback();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const restore = useRestore(session);

  function confirmNewLedger(): void {
    requestConfirmation({
      title: 'Start with an empty ledger?',
      message: 'The old file stays on this phone, encrypted, but the app will no longer open it.',
      confirmLabel: 'Start again',
      isDestructive: true,
      onConfirm() {
        session.replaceLedger().catch((error: unknown) => showSnackbar(getUserMessage(error)));
      },
    });
  }

  return (
    <Screen title="Recover your ledger">
      <Banner tone="dueSoon" message={describeProblem(state)} />
      <Row
        icon="key-outline"
        iconTone="accent"
        title="Enter recovery code"
        subtitle="Opens everything as you left it"
        onPress={() => setIsCodeSheetOpen(true)}
      />
      <Row
        icon="backup-restore"
        iconTone="accent"
        title="Restore a backup"
        subtitle="From a file that you saved"
        onPress={restore.pickBackup}
      />
      <Row icon="refresh" title="Try again" onPress={session.unlockLedger} />
      <Row icon="file-outline" title="Start with an empty ledger" onPress={confirmNewLedger} />
      <RecoveryCodeEntrySheet
        session={session}
        isOpen={isCodeSheetOpen}
        onClose={() => setIsCodeSheetOpen(false)}
      />
      <RestoreSheet restore={restore} />
    </Screen>
  );
}
