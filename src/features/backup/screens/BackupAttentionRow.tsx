import { useAppNavigation } from '../../../hooks/navigation';
import { Row } from '../../../ui/Row';
import { useBackupStatus } from './useBackupStatus';

export function BackupAttentionRow() {
  const navigation = useAppNavigation();
  const status = useBackupStatus();
  if (!status?.isBackupDue) return null;
  return (
    <Row
      icon="content-save-outline"
      iconTone="dueSoon"
      title="Back up your data"
      subtitle={status.ageText}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
