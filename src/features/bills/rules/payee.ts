import type { Bill } from '../../../model/records/bill';
import { identifyMerchant } from '../../merchants/rules/identifyMerchant';
import { isKnownMerchant } from '../../merchants/rules/knownMerchants';
import { listProviders } from '../../merchants/rules/providers';
import { splitWords } from '../../merchants/rules/words';

/** A shorter number turns up in descriptions by chance. */
const MIN_SEARCHABLE_CONSUMER_NO_LENGTH = 5;
/** Some banks keep no more than this many letters of a payee's name. */
export const TRUNCATED_NAME_LENGTH = 7;

/** Recognises one bill's provider and consumer number in payments and notices. */
export interface Payee {
  key: string;
  isNamedBy: (party: { merchantKey: string; merchant: string; text?: string }) => boolean;
  hasConsumerNoIn: (text: string) => boolean;
}

function normalizeConsumerNo(consumerNo: string): string {
  return consumerNo
    .replace(/^\+91|[^a-z\d]/gi, '')
    .replace(/^[0x]+/i, '')
    .toUpperCase();
}

/** Null when either side states no number. A biller may mask all but the last digits. */
export function isSameConsumerNo(first: string | null, second: string | null): boolean | null {
  const [a, b] = [normalizeConsumerNo(first ?? ''), normalizeConsumerNo(second ?? '')];
  return a === '' || b === '' ? null : a.endsWith(b) || b.endsWith(a);
}

export function getSearchableConsumerNo(bill: Bill): string | null {
  const consumerNo = normalizeConsumerNo(bill.consumerNo);
  return consumerNo.length >= MIN_SEARCHABLE_CONSUMER_NO_LENGTH ? consumerNo : null;
}

/** "Tata Power" and "Tata Power Delhi": a bank or the user may omit the last words of a name. */
function listRelatedProviderIds(name: string): string[] {
  return listProviders()
    .filter((other) => other.name.startsWith(`${name} `) || name.startsWith(`${other.name} `))
    .map(({ id }) => id);
}

function isTruncatedKey(merchantKey: string, fullKey: string): boolean {
  return (
    merchantKey.length >= TRUNCATED_NAME_LENGTH &&
    fullKey.startsWith(merchantKey) &&
    !isKnownMerchant(merchantKey)
  );
}

/** In a UPI handle the number must follow the provider: alone it is a person's mobile number. */
function createConsumerNoPattern(bill: Bill, providerKey: string): RegExp | null {
  const consumerNo = getSearchableConsumerNo(bill);
  if (consumerNo === null) return null;
  const textPattern = `(?:^|\\D)0*${consumerNo}(?![\\d@])`;
  const handlePattern = `${providerKey}\\W?0*${consumerNo}@`;
  return new RegExp(`${textPattern}|${handlePattern}`, 'i');
}

export function createPayee(bill: Bill): Payee {
  const { name, key } = identifyMerchant(bill.provider);
  const matchingKeys = key === '' ? [] : [key, ...listRelatedProviderIds(name)];
  const isFreeText = key !== '' && !isKnownMerchant(key);
  const namePattern = new RegExp(`(?:^|[^a-z])${splitWords(name).join('\\W*')}(?![a-z])`, 'i');
  const consumerNoPattern = createConsumerNoPattern(bill, key);

  return {
    key,
    isNamedBy: ({ merchantKey, merchant, text = '' }) =>
      matchingKeys.includes(merchantKey) ||
      isTruncatedKey(merchantKey, key) ||
      (isFreeText && namePattern.test(`${merchant} ${text}`)),
    hasConsumerNoIn: (text) => consumerNoPattern?.test(text) ?? false,
  };
}
