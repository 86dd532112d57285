import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  encodeSecret,
  formatRecoveryCode,
  parseRecoveryCode,
  SECRET_BYTE_COUNT,
} from './recoveryCode';

it('parses every formatted code back to its secret', () => {
  const bytes = fc.uint8Array({ minLength: SECRET_BYTE_COUNT, maxLength: SECRET_BYTE_COUNT });
  fc.assert(
    fc.property(bytes.map(encodeSecret), (secret) => {
      expect(parseRecoveryCode(formatRecoveryCode(secret))).toBe(secret);
    }),
  );
});

it('accepts a code as a person copies it from paper', () => {
  expect(parseRecoveryCode(' abcd efgh–Oil2\n3456 7890 wxyz')).toBe('ABCDEFGH011234567890WXYZ');
});

it('rejects a code with a missing character', () => {
  expect(parseRecoveryCode('ABCD-EFGH-0112-3456-7890-WXY')).toBeNull();
});
