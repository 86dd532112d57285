import fnv from 'fnv-plus';
import { nanoid } from 'nanoid/non-secure';

/** A record id. Ids are local and never secret, so they need no secure random source. */
export function createId(): string {
  return nanoid(14);
}

/** A 52-bit hash as 13 hex digits: enough to recognise `text` again, too short to recover it. */
export function computeDigest(text: string): string {
  return fnv.fast1a52hexutf(text);
}
