import { sum } from 'es-toolkit';

import type { AppContext } from '../../db/appContext';
import { COLLECTION_NAMES, type CollectionName } from '../../db/collections';
import { FORMAT_VERSION } from '../../db/formatVersion';
import type { Reader } from '../../db/reader';
import { toLedgerDate, type Instant } from '../../model/dates';
import { yieldToEventLoop, type WorkOptions } from '../../model/progress';
import { recordBackupTime } from './backupStatus';
import { deliverFile, type DeliveryResult, type FileDestination } from './deliverFile';
import { BACKUP_FORMAT_NAME, DEVICE_SETTINGS_IDS } from './rules/backupFormat';

const RECORDS_PER_CHUNK = 1000;

interface StoredRow {
  rowid: number;
  id: string;
  data: string;
}

async function countRecords(reader: Reader): Promise<number> {
  const rows = await reader.selectRows<{ count: number }>(
    COLLECTION_NAMES.map((name) => `SELECT count(*) AS count FROM ${name}`).join(' UNION ALL '),
  );
  return sum(rows.map(({ count }) => count));
}

/** Yields the stored JSON of each record as it is, a chunk at a time. */
async function* readRecordTexts(reader: Reader, name: CollectionName): AsyncIterable<string[]> {
  const selectRowsAfter = (rowid: number) =>
    reader.selectRows<StoredRow>(
      `SELECT rowid, id, data FROM ${name} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [rowid, RECORDS_PER_CHUNK],
    );
  let rows = await selectRowsAfter(0);
  for (let lastRow = rows.at(-1); lastRow; lastRow = rows.at(-1)) {
    const exportedRows = rows.filter(
      ({ id }) => name !== 'settings' || !DEVICE_SETTINGS_IDS.includes(id),
    );
    if (exportedRows.length > 0) yield exportedRows.map(({ data }) => data);
    rows = await selectRowsAfter(lastRow.rowid);
  }
}

async function* generateBackupText(
  reader: Reader,
  exportedAt: Instant,
  options: WorkOptions,
): AsyncIterable<string> {
  const totalCount = await countRecords(reader);
  const counts: Record<string, number> = {};
  yield `{"format":"${BACKUP_FORMAT_NAME}","version":${FORMAT_VERSION},"exportedAt":${exportedAt},"collections":{`;
  for (const [index, name] of COLLECTION_NAMES.entries()) {
    yield `${index > 0 ? ',' : ''}\n"${name}":[`;
    let recordCount = 0;
    for await (const texts of readRecordTexts(reader, name)) {
      yield `${recordCount > 0 ? ',' : ''}\n${texts.join(',\n')}`;
      recordCount += texts.length;
      await yieldToEventLoop(options, (sum(Object.values(counts)) + recordCount) / totalCount);
    }
    counts[name] = recordCount;
    yield ']';
  }
  yield `},\n"counts":${JSON.stringify(counts)}}\n`;
}

export async function exportBackup(
  context: AppContext,
  { destination, ...options }: WorkOptions & { destination: FileDestination },
): Promise<DeliveryResult> {
  const { database, device } = context;
  const now = device.clock.getNow();
  const file = {
    name: `card-expenses-backup-${toLedgerDate(now)}.json`,
    mimeType: 'application/json',
    textChunks: database.readChunks((reader) => generateBackupText(reader, now, options)),
  };
  const result = await deliverFile(device.files, file, destination);
  if (result === 'saved') await recordBackupTime(context);
  return result;
}
