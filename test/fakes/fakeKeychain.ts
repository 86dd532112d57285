import { omit, omitBy } from 'es-toolkit';

import type { Keychain } from '../../src/device/keychain';
import type { StateStore } from './stateStore';
import type { BiometricResponse, SystemUi } from './systemUi';

const MAX_BIOMETRIC_FAILURES = 3;

interface StoredSecret {
  secret: string;
  requiresAuthentication: boolean;
}

export function createFakeKeychain(store: StateStore, systemUi: SystemUi) {
  const state = store.createState('keychain', {
    hasScreenLock: true,
    secretsByName: {} as Record<string, StoredSecret | undefined>,
  });
  const queuedResponses: BiometricResponse[] = [];
  let promptCount = 0;

  async function authenticateUser(): Promise<boolean> {
    if (!state.get().hasScreenLock) return false;
    promptCount += 1;
    for (let failureCount = 0; failureCount < MAX_BIOMETRIC_FAILURES; failureCount += 1) {
      const response =
        queuedResponses.shift() ?? (await systemUi.showBiometricPrompt?.(failureCount));
      if (response !== 'fail') return response !== 'cancel';
    }
    return false;
  }

  const keychain: Keychain = {
    canAuthenticate: async () => state.get().hasScreenLock,
    hasSecret: async ({ name }) => name in state.get().secretsByName,
    async readSecret({ name }) {
      const stored = state.get().secretsByName[name];
      if (!stored) return { status: 'missing' };
      if (stored.requiresAuthentication && !(await authenticateUser())) return { status: 'denied' };
      return { status: 'found', secret: stored.secret };
    },
    async writeSecret({ name, requiresAuthentication }, secret) {
      if (requiresAuthentication && !(await authenticateUser())) return 'denied';
      const { secretsByName } = state.get();
      state.update({
        secretsByName: { ...secretsByName, [name]: { secret, requiresAuthentication } },
      });
      return 'written';
    },
    deleteSecret: async ({ name }) =>
      state.update({ secretsByName: omit(state.get().secretsByName, [name]) }),
  };

  const controls = {
    /** Answers the next attempts, in order. The default answer is `approve`. */
    queueBiometricResponses: (...responses: BiometricResponse[]) =>
      void queuedResponses.push(...responses),
    getBiometricPromptCount: () => promptCount,
    hasScreenLock: () => state.get().hasScreenLock,
    addScreenLock: () => state.update({ hasScreenLock: true }),
    /** As on Android, this destroys every entry that requires authentication. */
    removeScreenLock: () =>
      state.update({
        hasScreenLock: false,
        secretsByName: omitBy(state.get().secretsByName, (stored) =>
          Boolean(stored?.requiresAuthentication),
        ),
      }),
    listKeychainNames: () => Object.keys(state.get().secretsByName),
    /** Deletes every entry and keeps the database files. */
    clearKeychain: () => state.update({ secretsByName: {} }),
  };
  return { keychain, controls };
}
