import type { Device } from '../device/device';
import type { SqlConnection, Sqlite } from '../device/sqlite';
import { UserError } from '../model/userError';
import { openDatabase, type Database } from './database';
import { generateSecret, readLedgerSecret, storeLedgerSecret } from './ledgerSecret';

export const LEDGER_FILE_NAME = 'ledger.db';
const STAGING_FILE_NAME = 'ledger-staging.db';

async function openConnection(
  device: Device,
  secret: string,
  fileName: string,
): Promise<SqlConnection> {
  return device.sqlite.openFile(fileName, await device.cryptography.computeSha256(secret));
}

/** Rejects when `secret` does not decrypt the ledger. */
export async function verifyLedgerSecret(device: Device, secret: string): Promise<void> {
  const connection = await openConnection(device, secret, LEDGER_FILE_NAME);
  await connection.close();
}

/** Creates the file if it is missing. Rejects when `secret` does not decrypt it. */
export async function openLedgerFile(
  device: Device,
  secret: string,
  fileName = LEDGER_FILE_NAME,
): Promise<Database> {
  const connection = await openConnection(device, secret, fileName);
  try {
    return await openDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

function getArchiveName(index: number): string {
  return `ledger-archive-${index}.db`;
}

async function countArchives(sqlite: Sqlite): Promise<number> {
  let archiveCount = 0;
  while (await sqlite.hasFile(getArchiveName(archiveCount))) archiveCount++;
  return archiveCount;
}

/**
 * Builds a new ledger beside one that cannot be opened, then archives the old file, so that a
 * failure in `fillDatabase` changes nothing. The lock is disabled afterwards.
 */
export async function replaceLedgerFile(
  device: Device,
  fillDatabase?: (database: Database) => Promise<void>,
): Promise<void> {
  const { keychain, sqlite } = device;
  const stored = await readLedgerSecret(keychain);
  if (stored.status === 'denied')
    throw new UserError('Your phone could not confirm that it is you.');
  // Reusing a surviving secret keeps the archived file decryptable.
  const secret = stored.status === 'found' ? stored.secret : generateSecret(device);
  await sqlite.deleteFile(STAGING_FILE_NAME);
  const database = await openLedgerFile(device, secret, STAGING_FILE_NAME);
  try {
    await fillDatabase?.(database);
  } finally {
    await database.close();
  }
  await storeLedgerSecret(keychain, secret, { isGated: false });
  await sqlite.renameFile(LEDGER_FILE_NAME, getArchiveName(await countArchives(sqlite)));
  await sqlite.renameFile(STAGING_FILE_NAME, LEDGER_FILE_NAME);
}

export async function deleteLedgerFiles(sqlite: Sqlite): Promise<void> {
  // Last first, so that a crash leaves no gap that would hide the rest from countArchives.
  for (let index = (await countArchives(sqlite)) - 1; index >= 0; index--) {
    await sqlite.deleteFile(getArchiveName(index));
  }
  await sqlite.deleteFile(STAGING_FILE_NAME);
  await sqlite.deleteFile(LEDGER_FILE_NAME);
}
