import type { AppContext } from '../../db/appContext';
import type { Reader } from '../../db/reader';
import { getSettings, updateSettings } from '../../db/settings';
import { countDaysBetween, toLedgerDate, type IsoDate } from '../../model/dates';

const MAX_BACKUP_AGE_DAYS = 30;

interface BackupStatus {
  lastBackupDate: IsoDate | null;
  isBackupDue: boolean;
}

export async function getBackupStatus(reader: Reader, today: IsoDate): Promise<BackupStatus> {
  const { lastBackupAt } = await getSettings(reader, 'backup');
  // With no backup yet, the age counts from the day the ledger began.
  const unsavedSince = lastBackupAt ?? (await getSettings(reader, 'sms')).catchUp?.startedAt;
  const isOld =
    unsavedSince !== undefined &&
    countDaysBetween(toLedgerDate(unsavedSince), today) > MAX_BACKUP_AGE_DAYS;
  return {
    lastBackupDate: lastBackupAt === null ? null : toLedgerDate(lastBackupAt),
    isBackupDue: isOld && (await reader.findRecords('accounts')).length > 0,
  };
}

export function recordBackupTime({ database, device }: AppContext): Promise<void> {
  const lastBackupAt = device.clock.getNow();
  return database.write((writer) => updateSettings(writer, 'backup', { lastBackupAt }));
}
