import { BRANDS_BY_BILLING_PARENT } from '../data/billingParents';
import { TRANSFER_WORDS } from '../data/narrationWords';
import { cleanName } from './cleanName';
import { identifyMerchant } from './identifyMerchant';
import { isKnownMerchant } from './knownMerchants';
import { parseNarration } from './parseNarration';
import { toMerchantKey } from './words';

const MIN_PREFIX_LENGTH = 4;
const MIN_SUBSTRING_LENGTH = 6;

function describeParty(description: string) {
  const { name, key } = identifyMerchant(description);
  const { payee, handle } = parseNarration(description);
  const isUnnamed = payee.split(' ').every((word) => TRANSFER_WORDS.has(word.toLowerCase()));
  const payeeKey = isUnnamed ? '' : toMerchantKey(cleanName(payee).replace(/^the /i, ''));
  return { name, key, handle, payeeKey };
}

function isPrefixOfOther(first: string, second: string): boolean {
  const isLongEnough = Math.min(first.length, second.length) >= MIN_PREFIX_LENGTH;
  return isLongEnough && (first.startsWith(second) || second.startsWith(first));
}

function isSubstringOfOther(first: string, second: string): boolean {
  const isLongEnough = Math.min(first.length, second.length) >= MIN_SUBSTRING_LENGTH;
  return isLongEnough && (first.includes(second) || second.includes(first));
}

function isBillingParent(parentKey: string, brandKey: string): boolean {
  return BRANDS_BY_BILLING_PARENT.get(parentKey)?.includes(brandKey) ?? false;
}

function compareMerchants(firstText: string, secondText: string): 'same' | 'different' | 'unknown' {
  const first = describeParty(firstText);
  const second = describeParty(secondText);
  if (first.key === '' || second.key === '') return 'unknown';
  if (first.key === second.key) return 'same';
  if (isBillingParent(first.key, second.key) || isBillingParent(second.key, first.key))
    return 'unknown';

  if (isKnownMerchant(first.key) && isKnownMerchant(second.key)) {
    // One bank writes Amazon where another writes Amazon Pay, but CESC is never CESCOM.
    return isPrefixOfOther(`${first.name} `, `${second.name} `) ? 'same' : 'different';
  }
  const isTruncatedCopy =
    isPrefixOfOther(first.key, second.key) ||
    isPrefixOfOther(first.payeeKey, second.payeeKey) ||
    isPrefixOfOther(first.handle ?? '', second.handle ?? '');
  if (isTruncatedCopy) return 'same';
  if (isSubstringOfOther(first.payeeKey, second.payeeKey)) return 'unknown';

  // A handle need not resemble its owner's name.
  const hasTwoNames = first.payeeKey !== '' && second.payeeKey !== '';
  const hasTwoHandles = first.handle !== null && second.handle !== null;
  return hasTwoNames || hasTwoHandles ? 'different' : 'unknown';
}

/** Whether two descriptions name one party, allowing for aliases, locations and truncation. */
export function isSameMerchant(first: string, second: string): boolean {
  return compareMerchants(first, second) === 'same';
}

/** False too where one description names no party, only a handle, or the other's billing parent. */
export function isDifferentMerchant(first: string, second: string): boolean {
  return compareMerchants(first, second) === 'different';
}
