import { cleanName } from './cleanName';
import { identifyMerchant } from './identifyMerchant';
import { isKnownMerchant } from './knownMerchants';
import { parseNarration } from './parseNarration';
import { toMerchantKey } from './words';

const MIN_PREFIX_LENGTH = 4;

function describeParty(description: string) {
  const { name, key } = identifyMerchant(description);
  const { payee, handle } = parseNarration(description);
  return { name, key, handle, payeeKey: toMerchantKey(cleanName(payee)) };
}

function isPrefixOfOther(first: string, second: string): boolean {
  const isLongEnough = Math.min(first.length, second.length) >= MIN_PREFIX_LENGTH;
  return isLongEnough && (first.startsWith(second) || second.startsWith(first));
}

function compareMerchants(firstText: string, secondText: string): 'same' | 'different' | 'unknown' {
  const first = describeParty(firstText);
  const second = describeParty(secondText);
  if (first.key === '' || second.key === '') return 'unknown';
  if (first.key === second.key) return 'same';

  if (isKnownMerchant(first.key) && isKnownMerchant(second.key)) {
    // One bank writes Amazon where another writes Amazon Pay, but CESC is never CESCOM.
    return isPrefixOfOther(`${first.name} `, `${second.name} `) ? 'same' : 'different';
  }
  const isTruncatedCopy =
    isPrefixOfOther(first.key, second.key) ||
    isPrefixOfOther(first.payeeKey, second.payeeKey) ||
    isPrefixOfOther(first.handle ?? '', second.handle ?? '');
  if (isTruncatedCopy) return 'same';

  // A handle need not resemble its owner's name.
  const hasTwoNames = first.payeeKey !== '' && second.payeeKey !== '';
  const hasTwoHandles = first.handle !== null && second.handle !== null;
  return hasTwoNames || hasTwoHandles ? 'different' : 'unknown';
}

/** Whether two descriptions name one party, allowing for aliases, locations and truncation. */
export function isSameMerchant(first: string, second: string): boolean {
  return compareMerchants(first, second) === 'same';
}

/** False too where the descriptions cannot be compared: one is empty, or is only a handle. */
export function isDifferentMerchant(first: string, second: string): boolean {
  return compareMerchants(first, second) === 'different';
}
