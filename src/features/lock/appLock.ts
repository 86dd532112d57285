import type { AppContext } from '../../db/appContext';
import { isLockEnabled, readLedgerSecret, storeLedgerSecret } from '../../db/ledgerSecret';
import type { Session } from '../../db/session';
import type { Keychain } from '../../device/keychain';
import { formatRecoveryCode, parseRecoveryCode } from '../../model/recoveryCode';
import { UserError } from '../../model/userError';

const DENIED_MESSAGE = 'Your phone could not confirm that it is you, so nothing was changed.';

async function requireSecret(keychain: Keychain): Promise<string> {
  const result = await readLedgerSecret(keychain);
  if (result.status === 'denied') throw new UserError(DENIED_MESSAGE);
  if (result.status === 'missing') {
    throw new UserError('This phone has lost the key to your ledger. Save a backup now.');
  }
  return result.secret;
}

export async function getRecoveryCode({ device }: AppContext): Promise<string> {
  return formatRecoveryCode(await requireSecret(device.keychain));
}

export async function setLockEnabled(
  { device: { keychain } }: AppContext,
  { isEnabled }: { isEnabled: boolean },
): Promise<void> {
  if (isEnabled === (await isLockEnabled(keychain))) return;
  if (isEnabled && !(await keychain.canAuthenticate())) {
    throw new UserError('Set a screen lock in your phone’s settings first.');
  }
  const result = await storeLedgerSecret(keychain, await requireSecret(keychain), {
    isGated: isEnabled,
  });
  if (result === 'denied') throw new UserError(DENIED_MESSAGE);
}

/** Prompts while the ledger is open. Resolves to whether the app may be shown again. */
export async function reauthenticate(session: Session): Promise<boolean> {
  const { status } = await readLedgerSecret(session.device.keychain);
  if (status === 'missing') {
    // The screen lock was removed meanwhile. Opening again leads to the recovery screen.
    await session.close();
    await session.unlockLedger();
  }
  return status === 'found';
}

export async function recoverWithCode(session: Session, code: string): Promise<void> {
  const secret = parseRecoveryCode(code);
  if (secret === null) throw new UserError('A recovery code has 24 letters and digits.');
  try {
    await session.recoverLedger(secret);
  } catch (error) {
    if (error instanceof UserError) throw error;
    throw new UserError('This code does not open your ledger. Check each character.', {
      cause: error,
    });
  }
}
