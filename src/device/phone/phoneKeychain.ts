import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type SetOptions,
} from 'react-native-keychain';

import type { Keychain, KeychainEntry } from '../keychain';
import { classifyKeychainError } from './keychainErrors';

const PROMPT_TITLE = 'Unlock your ledger';

// Before Android 11, BiometricPrompt rejects the combination of strong biometrics and passcode
// that the keychain asks for. A separate prompt then unlocks the key for the next five seconds.
const NEEDS_SEPARATE_PROMPT = Platform.OS === 'android' && Platform.Version < 30;

function getOptions({ name, requiresAuthentication }: KeychainEntry): SetOptions {
  if (!requiresAuthentication) {
    return {
      service: name,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    };
  }
  return {
    service: name,
    storage: STORAGE_TYPE.AES_GCM,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    accessControl: NEEDS_SEPARATE_PROMPT
      ? ACCESS_CONTROL.BIOMETRY_ANY
      : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title: PROMPT_TITLE },
  };
}

/** The keychain's own isPasscodeAuthAvailable is always false before Android 11. */
async function hasScreenLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function passSeparatePrompt(entry: KeychainEntry): Promise<boolean> {
  if (!entry.requiresAuthentication || !NEEDS_SEPARATE_PROMPT) return true;
  return (await authenticateAsync({ promptMessage: PROMPT_TITLE })).success;
}

export const phoneKeychain: Keychain = {
  canAuthenticate: hasScreenLock,
  hasSecret: ({ name }) => hasGenericPassword({ service: name }),
  async readSecret(entry) {
    // Removing the screen lock deletes the key, and the keychain then fails to generate a new one.
    if (entry.requiresAuthentication && !(await hasScreenLock())) return { status: 'missing' };
    if (!(await passSeparatePrompt(entry))) return { status: 'denied' };
    try {
      const credentials = await getGenericPassword(getOptions(entry));
      return credentials
        ? { status: 'found', secret: credentials.password }
        : { status: 'missing' };
    } catch (error) {
      const status = classifyKeychainError(error);
      if (!status) throw error;
      return { status };
    }
  },
  async writeSecret(entry, secret) {
    if (!(await passSeparatePrompt(entry))) return 'denied';
    try {
      const result = await setGenericPassword(entry.name, secret, getOptions(entry));
      if (!result) throw new Error(`the keychain did not store entry "${entry.name}"`);
      return 'written';
    } catch (error) {
      if (classifyKeychainError(error) !== 'denied') throw error;
      return 'denied';
    }
  },
  async deleteSecret({ name }) {
    await resetGenericPassword({ service: name });
  },
};
