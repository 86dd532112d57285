import type { Device } from '../device/device';
import type { Keychain, KeychainEntry, SecretResult } from '../device/keychain';
import { encodeSecret, SECRET_BYTE_COUNT } from '../model/recoveryCode';

// The ledger's secret is in one of two keychain entries. Moving it writes the new entry and reads
// it back before deleting the old one, so a crash at any point leaves a usable copy.
const UNGATED_ENTRY: KeychainEntry = { name: 'ledger-secret', requiresAuthentication: false };
const GATED_ENTRY: KeychainEntry = { name: 'ledger-secret-gated', requiresAuthentication: true };

export function generateSecret({ cryptography }: Device): string {
  return encodeSecret(cryptography.generateRandomBytes(SECRET_BYTE_COUNT));
}

export async function isLockEnabled(keychain: Keychain): Promise<boolean> {
  return !(await keychain.hasSecret(UNGATED_ENTRY)) && keychain.hasSecret(GATED_ENTRY);
}

/** Shows the biometric prompt when the lock is enabled. */
export async function readLedgerSecret(keychain: Keychain): Promise<SecretResult> {
  return keychain.readSecret((await isLockEnabled(keychain)) ? GATED_ENTRY : UNGATED_ENTRY);
}

/** Stores `secret`, which enables the lock when `isGated` is true and disables it otherwise. */
export async function storeLedgerSecret(
  keychain: Keychain,
  secret: string,
  { isGated }: { isGated: boolean },
): Promise<'stored' | 'denied'> {
  const [target, previous] = isGated ? [GATED_ENTRY, UNGATED_ENTRY] : [UNGATED_ENTRY, GATED_ENTRY];
  if ((await keychain.writeSecret(target, secret)) === 'denied') return 'denied';
  const readBack = await keychain.readSecret(target);
  if (readBack.status !== 'found' || readBack.secret !== secret) {
    await keychain.deleteSecret(target);
    if (readBack.status === 'denied') return 'denied';
    throw new Error(`keychain entry "${target.name}" did not return the secret written to it`);
  }
  await keychain.deleteSecret(previous);
  return 'stored';
}

export async function deleteLedgerSecret(keychain: Keychain): Promise<void> {
  await keychain.deleteSecret(GATED_ENTRY);
  await keychain.deleteSecret(UNGATED_ENTRY);
}
