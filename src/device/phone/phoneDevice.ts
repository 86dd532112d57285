import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { nativeSmsModule } from '../../../modules/sms';
import type { Device } from '../device';
import { phoneBilling } from './phoneBilling';
import { phoneFiles } from './phoneFiles';
import { phoneKeychain } from './phoneKeychain';
import { phoneLifecycle } from './phoneLifecycle';
import { phoneNotifications } from './phoneNotifications';
import { phonePermissions } from './phonePermissions';
import { phoneSms } from './phoneSms';
import { phoneSqlite } from './phoneSqlite';

export const phoneDevice: Device = {
  billing: phoneBilling,
  clipboard: {
    async copyText(text) {
      await setStringAsync(text);
    },
    readText: () => getStringAsync(),
  },
  clock: {
    // eslint-disable-next-line no-restricted-properties -- This is device.clock itself.
    getNow: () => Date.now(),
    getMonotonicTime: () => nativeSmsModule?.getElapsedRealtime() ?? performance.now(),
  },
  cryptography: {
    // getRandomBytes falls back to Math.random under a debugger; getRandomValues never does.
    generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  },
  files: phoneFiles,
  keychain: phoneKeychain,
  lifecycle: phoneLifecycle,
  mail: {
    async openComposer(email) {
      if (!(await isAvailableAsync())) return 'unavailable';
      await composeAsync({ ...email, isHtml: false });
      return 'opened';
    },
  },
  notifications: phoneNotifications,
  permissions: phonePermissions,
  sms: phoneSms,
  sqlite: phoneSqlite,
};
