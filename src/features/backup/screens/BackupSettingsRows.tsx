import { useAppNavigation } from '../../../hooks/navigation';
import { Row } from '../../../ui/Row';
import { useBackupStatus } from './useBackupStatus';

export function BackupSettingsRows() {
  const navigation = useAppNavigation();
  const status = useBackupStatus();
  return (
    <>
      <Row
        icon="file-export-outline"
        title="Export ledger as CSV"
        onPress={() => navigation.navigate('LedgerExport')}
      />
      <Row
        icon="content-save-outline"
        title="Backup and restore"
        subtitle={status?.ageText}
        subtitleTone={status?.isBackupDue ? 'dueSoon' : 'muted'}
        onPress={() => navigation.navigate('Backup')}
      />
    </>
  );
}
