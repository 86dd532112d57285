import { toBase32crockford } from '@exodus/bytes/base32.js';

/** 120 bits, which are 24 characters of Crockford's base 32. */
export const SECRET_BYTE_COUNT = 15;

const SECRET_PATTERN = /^[0-9A-HJKMNP-TV-Z]{24}$/;

export function encodeSecret(randomBytes: Uint8Array): string {
  return toBase32crockford(randomBytes);
}

/** The recovery code is the secret in groups of four. */
export function formatRecoveryCode(secret: string): string {
  return secret.replace(/(.{4})(?=.)/g, '$1-');
}

/** Accepts any letter case and grouping, and O, I or L for 0 and 1. Null if `code` is malformed. */
export function parseRecoveryCode(code: string): string | null {
  const secret = code
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SECRET_PATTERN.test(secret) ? secret : null;
}
