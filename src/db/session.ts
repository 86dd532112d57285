import { toHex } from '@exodus/bytes/hex.js';
import { Mutex } from 'async-mutex';

import type { Device } from '../device/device';
import type { SqlConnection } from '../device/sqlite';
import { openDatabase, type Database } from './database';
import { configureDurability } from './sqlTransaction';

/** The open files of one JavaScript runtime, shared by the UI and the background tasks. */
export interface Session {
  device: Device;
  /** Opens the ledger without a prompt. Resolves to null when it is locked or needs recovery. */
  getDatabaseIfUnlocked: () => Promise<Database | null>;
  /** Runs `work` with exclusive use of the capture queue's file, whose key needs no prompt. */
  withCaptureFile: <Result>(
    work: (connection: SqlConnection) => Promise<Result>,
  ) => Promise<Result>;
  close: () => Promise<void>;
}

async function openFile(device: Device, fileName: string): Promise<SqlConnection | null> {
  const entry = { name: fileName, requiresAuthentication: false };
  const result = await device.keychain.readSecret(entry);
  if (result.status === 'found') return device.sqlite.openFile(fileName, result.secret);
  if (await device.sqlite.hasFile(fileName)) return null;
  const secret = toHex(device.cryptography.generateRandomBytes(32));
  await device.keychain.writeSecret(entry, secret);
  return device.sqlite.openFile(fileName, secret);
}

export function createSession(device: Device): Session {
  const ledgerMutex = new Mutex();
  const captureMutex = new Mutex();
  let database: Database | null = null;
  let captureConnection: SqlConnection | null = null;

  return {
    device,
    getDatabaseIfUnlocked: () =>
      ledgerMutex.runExclusive(async () => {
        if (database) return database;
        const connection = await openFile(device, 'ledger.db');
        database = connection && (await openDatabase(connection));
        return database;
      }),
    withCaptureFile: (work) =>
      captureMutex.runExclusive(async () => {
        if (!captureConnection) {
          captureConnection = await openFile(device, 'capture.db');
          if (!captureConnection) throw new Error('the key of capture.db is missing');
          await configureDurability(captureConnection);
        }
        return work(captureConnection);
      }),
    async close() {
      await database?.close();
      await captureConnection?.close();
      database = null;
      captureConnection = null;
    },
  };
}
