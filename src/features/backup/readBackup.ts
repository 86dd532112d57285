import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { sum } from 'es-toolkit';

import {
  COLLECTION_NAMES,
  getRecordSchema,
  type CollectionName,
  type RecordOf,
} from '../../db/collections';
import { FORMAT_VERSION } from '../../db/formatVersion';
import type { PickedFile } from '../../device/files';
import type { Instant } from '../../model/dates';
import {
  mapInChunks,
  scaleProgress,
  yieldToEventLoop,
  type WorkOptions,
} from '../../model/progress';
import { UserError } from '../../model/userError';
import { BACKUP_FORMAT_NAME, backupBodySchema, backupHeaderSchema } from './rules/backupFormat';

const MAX_BACKUP_MEGABYTES = 200;

type BackupCollections = { [Name in CollectionName]: RecordOf<Name>[] };

export interface Backup {
  exportedAt: Instant;
  collections: BackupCollections;
}

const FOREIGN_FILE_MESSAGE =
  'This file is not a backup from this app. Choose the .json file that the app saved.';

function createDamageError(reason: string): UserError {
  return new UserError(`This backup is damaged: ${reason}. Try another copy.`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (!text.includes(BACKUP_FORMAT_NAME)) throw new UserError(FOREIGN_FILE_MESSAGE);
    throw createDamageError('it is cut off or garbled');
  }
}

async function checkRecords(
  name: CollectionName,
  records: readonly unknown[],
  options: WorkOptions,
): Promise<void> {
  const schema = getRecordSchema(name, records.length);
  const ids = new Set<string>();
  function checkRecord(record: unknown, index: number): void {
    if (!schema.allows(record))
      throw createDamageError(`entry ${index + 1} of its ${name} is not valid`);
    if (ids.has(record.id)) throw createDamageError(`one of its ${name} is listed twice`);
    ids.add(record.id);
  }
  await mapInChunks(records, checkRecord, options);
}

function checkAccountReferences({ accounts, transactions }: BackupCollections): void {
  const accountIds = new Set(accounts.map(({ id }) => id));
  if (transactions.some(({ accountId }) => !accountIds.has(accountId))) {
    throw createDamageError('a transaction belongs to an account that is missing');
  }
}

/** Validates all of `file` and changes nothing. Rejects with a UserError that names the reason. */
export async function readBackup(file: PickedFile, options: WorkOptions = {}): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    throw new UserError(`This file is over the ${MAX_BACKUP_MEGABYTES} MB limit for a backup.`);
  }
  const json = parseJson(legacyHookDecode(await file.readBytes()));
  if (!backupHeaderSchema.allows(json)) throw new UserError(FOREIGN_FILE_MESSAGE);
  if (json.version > FORMAT_VERSION) {
    throw new UserError('This backup is from a newer version of the app. Update the app first.');
  }
  if (!backupBodySchema.allows(json)) throw createDamageError('a section is missing');
  await yieldToEventLoop(options, 0);

  const totalCount = sum(Object.values(json.counts));
  let checkedCount = 0;
  for (const name of COLLECTION_NAMES) {
    const records = json.collections[name];
    if (!records || records.length !== json.counts[name]) {
      throw createDamageError(`the number of its ${name} is wrong`);
    }
    const startFraction = checkedCount / totalCount;
    checkedCount += records.length;
    await checkRecords(
      name,
      records,
      scaleProgress(options, startFraction, checkedCount / totalCount),
    );
  }
  const collections = json.collections as BackupCollections;
  checkAccountReferences(collections);
  return { exportedAt: json.exportedAt, collections };
}
