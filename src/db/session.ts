import { Mutex } from 'async-mutex';

import type { Device } from '../device/device';
import { CaptureFile } from './captureFile';
import type { Database } from './database';
import {
  deleteLedgerFiles,
  LEDGER_FILE_NAME,
  openLedgerFile,
  replaceLedgerFile,
  verifyLedgerSecret,
} from './ledgerFile';
import {
  deleteLedgerSecret,
  generateSecret,
  isLockEnabled,
  readLedgerSecret,
  storeLedgerSecret,
} from './ledgerSecret';

export type LedgerState =
  | { status: 'closed' }
  | { status: 'locked' }
  | { status: 'keyMissing' }
  | { status: 'unreadable'; error: unknown }
  | { status: 'open'; database: Database };

/** The open files of one JavaScript runtime, shared by the UI and the background tasks. */
export interface Session {
  device: Device;
  getLedgerState: () => LedgerState;
  /** Returns the unsubscribe function. */
  subscribeToLedgerState: (listener: () => void) => () => void;
  /** Opens the ledger without a prompt. Resolves to null when it is locked or needs recovery. */
  getDatabaseIfUnlocked: () => Promise<Database | null>;
  /** Opens the ledger, with the biometric prompt when the lock is enabled. */
  unlockLedger: () => Promise<Database | null>;
  /** Opens the ledger with `secret` and disables the lock. Rejects when `secret` is wrong. */
  recoverLedger: (secret: string) => Promise<void>;
  /** Archives a ledger that cannot be opened, and opens a new one once `fillDatabase` has run. */
  replaceLedger: (fillDatabase?: (database: Database) => Promise<void>) => Promise<void>;
  /** Deletes every file and key, then opens an empty ledger. */
  deleteFilesAndKeys: () => Promise<void>;
  withCaptureFile: CaptureFile['withConnection'];
  close: () => Promise<void>;
}

async function openLedger(
  device: Device,
  { canPrompt }: { canPrompt: boolean },
): Promise<LedgerState> {
  if (!canPrompt && (await isLockEnabled(device.keychain))) return { status: 'locked' };
  const result = await readLedgerSecret(device.keychain);
  if (result.status === 'denied') return { status: 'locked' };
  if (result.status === 'found') {
    return { status: 'open', database: await openLedgerFile(device, result.secret) };
  }
  if (await device.sqlite.hasFile(LEDGER_FILE_NAME)) return { status: 'keyMissing' };
  // The secret is stored first, so that no file ever exists without its key.
  const secret = generateSecret(device);
  await storeLedgerSecret(device.keychain, secret, { isGated: false });
  return { status: 'open', database: await openLedgerFile(device, secret) };
}

export function createSession(device: Device): Session {
  const mutex = new Mutex();
  const captureFile = new CaptureFile(device);
  const listeners = new Set<() => void>();
  let state: LedgerState = { status: 'closed' };

  function setState(newState: LedgerState): void {
    state = newState;
    for (const listener of listeners) listener();
  }

  async function ensureOpen(options: { canPrompt: boolean }): Promise<Database | null> {
    if (state.status !== 'open') {
      const toUnreadable = (error: unknown): LedgerState => ({ status: 'unreadable', error });
      setState(await openLedger(device, options).catch(toUnreadable));
    }
    return state.status === 'open' ? state.database : null;
  }

  async function closeLedger(): Promise<void> {
    const previousState = state;
    setState({ status: 'closed' });
    if (previousState.status === 'open') await previousState.database.close();
  }

  return {
    device,
    getLedgerState: () => state,
    subscribeToLedgerState(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getDatabaseIfUnlocked: () =>
      // Without a prompt a lost key looks like a locked one, which would close the recovery screen.
      mutex.runExclusive(() =>
        state.status === 'keyMissing' ? null : ensureOpen({ canPrompt: false }),
      ),
    unlockLedger: () => mutex.runExclusive(() => ensureOpen({ canPrompt: true })),
    recoverLedger: (secret) =>
      mutex.runExclusive(async () => {
        await verifyLedgerSecret(device, secret);
        await storeLedgerSecret(device.keychain, secret, { isGated: false });
        await closeLedger();
        await ensureOpen({ canPrompt: false });
      }),
    replaceLedger: (fillDatabase) =>
      mutex.runExclusive(async () => {
        if (state.status === 'open') throw new Error('the ledger is open and needs no recovery');
        await replaceLedgerFile(device, fillDatabase);
        await ensureOpen({ canPrompt: false });
      }),
    deleteFilesAndKeys: () =>
      mutex.runExclusive(async () => {
        await closeLedger();
        try {
          await captureFile.deleteFileAndSecret();
          await deleteLedgerFiles(device.sqlite);
          await deleteLedgerSecret(device.keychain);
        } finally {
          await ensureOpen({ canPrompt: false });
        }
      }),
    withCaptureFile: (work) => captureFile.withConnection(work),
    async close() {
      await mutex.runExclusive(closeLedger);
      await captureFile.close();
    },
  };
}
