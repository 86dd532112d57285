import type { Device } from '../device/device';
import type { SqlConnection, Sqlite } from '../device/sqlite';
import { openDatabase, type Database } from './database';

export const LEDGER_FILE_NAME = 'ledger.db';

async function openConnection(device: Device, secret: string): Promise<SqlConnection> {
  return device.sqlite.openFile(LEDGER_FILE_NAME, await device.cryptography.computeSha256(secret));
}

/** Rejects when `secret` does not decrypt the ledger. */
export async function verifyLedgerSecret(device: Device, secret: string): Promise<void> {
  const connection = await openConnection(device, secret);
  await connection.close();
}

/** Creates the file if it is missing. Rejects when `secret` does not decrypt it. */
export async function openLedgerFile(device: Device, secret: string): Promise<Database> {
  const connection = await openConnection(device, secret);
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

/** Renames a ledger that cannot be opened, so that a new one never overwrites it. */
export async function archiveLedgerFile(sqlite: Sqlite): Promise<void> {
  await sqlite.renameFile(LEDGER_FILE_NAME, getArchiveName(await countArchives(sqlite)));
}

export async function deleteLedgerFiles(sqlite: Sqlite): Promise<void> {
  // Last first, so that a crash leaves no gap that would hide the rest from countArchives.
  for (let index = (await countArchives(sqlite)) - 1; index >= 0; index--) {
    await sqlite.deleteFile(getArchiveName(index));
  }
  await sqlite.deleteFile(LEDGER_FILE_NAME);
}
