import { Mutex } from 'async-mutex';

import type { Device } from '../device/device';
import type { KeychainEntry } from '../device/keychain';
import type { SqlConnection } from '../device/sqlite';
import { generateSecret } from './ledgerSecret';
import { configureDurability } from './sqlTransaction';

const FILE_NAME = 'capture.db';
const SECRET_ENTRY: KeychainEntry = { name: 'capture-secret', requiresAuthentication: false };
/** SQLITE_NOTADB, SQLITE_CORRUPT, and the SQLITE_ERROR of a page that SQLCipher cannot decrypt. */
const CORRUPTION_ERROR = /not a database|malformed|SQL logic error/;

async function getOrCreateSecret(device: Device): Promise<string> {
  const result = await device.keychain.readSecret(SECRET_ENTRY);
  if (result.status === 'found') return result.secret;
  if (result.status === 'denied') throw new Error(`access to "${SECRET_ENTRY.name}" was denied`);
  // Without its key the file is useless. The next inbox scan finds its alerts again.
  await device.sqlite.deleteFile(FILE_NAME);
  const secret = generateSecret(device);
  await device.keychain.writeSecret(SECRET_ENTRY, secret);
  return secret;
}

async function openCheckedConnection(device: Device): Promise<SqlConnection> {
  const hexKey = await device.cryptography.computeSha256(await getOrCreateSecret(device));
  const connection = await device.sqlite.openFile(FILE_NAME, hexKey);
  try {
    const [result] = await connection.all<{ quick_check: string }>('PRAGMA quick_check');
    if (result?.quick_check !== 'ok') throw new Error(`${FILE_NAME} is malformed`);
    await configureDurability(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** A corrupt file would block all capture. The next inbox scan finds its alerts again. */
async function openOrReplaceFile(device: Device): Promise<SqlConnection> {
  try {
    return await openCheckedConnection(device);
  } catch (error) {
    if (!CORRUPTION_ERROR.test(String(error))) throw error;
    await device.sqlite.deleteFile(FILE_NAME);
    return openCheckedConnection(device);
  }
}

/** The encrypted file of the capture queue. Its key never needs a prompt. */
export class CaptureFile {
  private readonly mutex = new Mutex();
  private connection: SqlConnection | null = null;

  constructor(private readonly device: Device) {}

  /** Runs `work` with exclusive use of the file. */
  withConnection<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.connection ??= await openOrReplaceFile(this.device);
      return work(this.connection);
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeConnection());
  }

  deleteFileAndSecret(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.closeConnection();
      await this.device.sqlite.deleteFile(FILE_NAME);
      await this.device.keychain.deleteSecret(SECRET_ENTRY);
    });
  }

  private async closeConnection(): Promise<void> {
    await this.connection?.close();
    this.connection = null;
  }
}
