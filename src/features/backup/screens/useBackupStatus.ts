import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { formatRelativeDate } from '../../../model/dateFormats';
import { getBackupStatus } from '../backupStatus';

/** Undefined while loading. */
export function useBackupStatus(): { ageText: string; isBackupDue: boolean } | undefined {
  const today = useToday();
  const { data: status } = useDatabaseQuery(getBackupStatus, today);
  if (!status) return undefined;
  const { lastBackupDate, isBackupDue } = status;
  const ageText = lastBackupDate
    ? `Last backup ${formatRelativeDate(lastBackupDate, today)}`
    : 'No backup yet';
  return { ageText, isBackupDue };
}
