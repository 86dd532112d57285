import { GATEWAY_PREFIXES } from '../data/narrationWords';
import { splitWords } from './words';

/** A phone number, a mandate id, or a shop's QR code, which names only the app that issued it. */
const ANONYMOUS_HANDLE =
  /^(?:[a-z]?\d{6}|[\da-f]{20}|paytmqr|paytm[.-][a-z]?\d|bharatpe|gpay-\d|phonepemerchant|ibkpos|mab\.|pinelabs\.|vyapar\.)/;

/** "asha.rao12@ybl" gives "asha rao". Empty when `handle` names nobody. */
export function getHandleName(handle: string | null): string {
  if (handle === null || ANONYMOUS_HANDLE.test(handle)) return '';
  return splitWords(handle.slice(0, handle.indexOf('@')))
    .filter((word, index) => index === 0 || !(GATEWAY_PREFIXES.has(word) || /^\d/.test(word)))
    .join(' ');
}
