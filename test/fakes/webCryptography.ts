import { toHex } from '@exodus/bytes/hex.js';

import type { Cryptography } from '../../src/device/cryptography';

/** Uses the Web Crypto API, which Node and browsers share. */
export const webCryptography: Cryptography = {
  generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  async computeSha256(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return toHex(new Uint8Array(digest));
  },
};
