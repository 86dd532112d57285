import { chunk, sumBy } from 'es-toolkit';

import type { AppContext } from '../../db/appContext';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '../../db/collections';
import { updateSettings } from '../../db/settings';
import { yieldToEventLoop, type WorkOptions } from '../../model/progress';
import type { Backup } from './readBackup';
import { DEVICE_SETTINGS_IDS } from './rules/backupFormat';

const RECORDS_PER_CHUNK = 500;

/** Replaces all data with the backup's in one commit. */
export async function restoreBackup(
  { database }: Pick<AppContext, 'database'>,
  backup: Backup,
  options: WorkOptions = {},
): Promise<void> {
  const deviceSettings = await database.read((reader) =>
    reader.getByIds('settings', DEVICE_SETTINGS_IDS),
  );
  const userSettings = backup.collections.settings.filter(
    ({ id }) => !DEVICE_SETTINGS_IDS.includes(id),
  );
  const collections = { ...backup.collections, settings: [...userSettings, ...deviceSettings] };
  const totalCount = sumBy(COLLECTION_NAMES, (name) => collections[name].length);

  await database.overwrite(async (writer) => {
    let writtenCount = 0;
    for (const name of COLLECTION_NAMES) {
      for (const records of chunk<RecordOf<CollectionName>>(collections[name], RECORDS_PER_CHUNK)) {
        await writer.insertRecords(name, records);
        writtenCount += records.length;
        await yieldToEventLoop(options, writtenCount / totalCount);
      }
    }
    await updateSettings(writer, 'backup', { lastBackupAt: backup.exportedAt });
  });
}
