import { Mutex } from 'async-mutex';

import type { Device } from '../device/device';
import type { KeychainEntry } from '../device/keychain';
import type { SqlConnection } from '../device/sqlite';
import { generateSecret } from './ledgerSecret';
import { configureDurability } from './sqlTransaction';

const FILE_NAME = 'capture.db';
const SECRET_ENTRY: KeychainEntry = { name: 'capture-secret', requiresAuthentication: false };

async function getOrCreateSecret(device: Device): Promise<string> {
  const result = await device.keychain.readSecret(SECRET_ENTRY);
  if (result.status === 'found') return result.secret;
  // Without its key the file is useless. The next inbox scan finds its alerts again.
  await device.sqlite.deleteFile(FILE_NAME);
  const secret = generateSecret(device);
  await device.keychain.writeSecret(SECRET_ENTRY, secret);
  return secret;
}

/** The encrypted file of the capture queue. Its key never needs a prompt. */
export class CaptureFile {
  private readonly mutex = new Mutex();
  private connection: SqlConnection | null = null;

  constructor(private readonly device: Device) {}

  /** Runs `work` with exclusive use of the file. */
  withConnection<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => work(await this.getConnection()));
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

  private async getConnection(): Promise<SqlConnection> {
    if (this.connection) return this.connection;
    const hexKey = await this.device.cryptography.computeSha256(
      await getOrCreateSecret(this.device),
    );
    this.connection = await this.device.sqlite.openFile(FILE_NAME, hexKey);
    await configureDurability(this.connection);
    return this.connection;
  }

  private async closeConnection(): Promise<void> {
    await this.connection?.close();
    this.connection = null;
  }
}
