export type SecretResult =
  | { status: 'found'; secret: string }
  /** No entry exists, or the system has invalidated it. */
  | { status: 'missing' }
  /** The user cancelled the prompt or failed it. */
  | { status: 'denied' };

export interface KeychainEntry {
  name: string;
  /** Whether access shows the biometric prompt, with the passcode as its fallback. */
  requiresAuthentication: boolean;
}

export interface Keychain {
  /** Whether the phone has a screen lock, which `requiresAuthentication` needs. */
  canAuthenticate: () => Promise<boolean>;
  /** Never prompts. */
  hasSecret: (entry: KeychainEntry) => Promise<boolean>;
  readSecret: (entry: KeychainEntry) => Promise<SecretResult>;
  writeSecret: (entry: KeychainEntry, secret: string) => Promise<'written' | 'denied'>;
  deleteSecret: (entry: KeychainEntry) => Promise<void>;
}
