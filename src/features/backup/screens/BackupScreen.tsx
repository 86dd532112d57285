import { useAction } from '../../../hooks/useAction';
import { useAppContext } from '../../../hooks/useAppContext';
import { useCancellableWork } from '../../../hooks/useCancellableWork';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Block } from '../../../ui/layout';
import { ProgressView } from '../../../ui/ProgressView';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { recordBackupTime } from '../backupStatus';
import type { DeliveryResult, FileDestination } from '../deliverFile';
import { exportBackup } from '../exportBackup';
import { RestoreSheet } from './RestoreSheet';
import { useBackupStatus } from './useBackupStatus';
import { useRestore } from './useRestore';

export function BackupScreen() {
  const { requestConfirmation, showSnackbar } = useFeedback();
  const status = useBackupStatus();
  const context = useAppContext();
  const restore = useRestore(context.session);
  const recordTime = useAction(recordBackupTime);
  const { startWork, cancelWork, isRunning, progress } = useCancellableWork({
    onSuccess: reportDelivery,
  });

  function startExport(destination: FileDestination): void {
    startWork((controls) => exportBackup(context, { destination, ...controls }));
  }

  function reportDelivery(result: DeliveryResult): void {
    if (result === 'saved') showSnackbar('Backup saved');
    if (result !== 'shared') return;
    requestConfirmation({
      title: 'Did the backup go through?',
      message: 'The app cannot see whether the other app kept the file.',
      confirmLabel: 'Yes',
      cancelLabel: 'No',
      onConfirm: () => recordTime.run(),
    });
  }

  if (isRunning) {
    return (
      <Screen title="Backup and restore">
        <ProgressView title="Writing the backup" fraction={progress ?? 0} onCancel={cancelWork} />
      </Screen>
    );
  }
  return (
    <Screen title="Backup and restore">
      <Block gap="sm">
        <Text variant="heading">{status?.ageText ?? ' '}</Text>
        <Text tone="muted">
          Your data is only on this phone. A backup is one file that holds all of it. The file is
          not encrypted, so keep it somewhere private.
        </Text>
      </Block>
      <Row
        icon="content-save-outline"
        iconTone="accent"
        title="Save a backup"
        subtitle="To a folder that you choose"
        onPress={() => startExport('directory')}
      />
      <Row
        icon="share-variant-outline"
        iconTone="accent"
        title="Share a backup"
        subtitle="To your cloud drive or another device"
        onPress={() => startExport('shareSheet')}
      />
      <Row
        icon="backup-restore"
        title="Restore a backup"
        subtitle="Shows what the file holds, then asks"
        onPress={restore.pickBackup}
      />
      <RestoreSheet restore={restore} />
    </Screen>
  );
}
