import { expect, it } from 'vitest';

import { classifyKeychainError } from './keychainErrors';

it.each([
  ['E_CRYPTO_FAILED', 'code: 10, msg: Cancelled', 'denied'],
  ['E_CRYPTO_FAILED', 'code: 7, msg: Too many attempts', 'denied'],
  ['-128', 'User canceled the operation.', 'denied'],
  ['E_CRYPTO_FAILED', 'Wrapped error: Key permanently invalidated', 'missing'],
  ['E_CRYPTO_FAILED', 'Decryption failed: Authentication tag verification failed.', 'missing'],
  ['E_KEYSTORE_ACCESS_ERROR', 'Could not access Keystore', null],
])('classifies %s "%s" as %s', (code, message, expected) => {
  expect(classifyKeychainError(Object.assign(new Error(message), { code }))).toBe(expected);
});
