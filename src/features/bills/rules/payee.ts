import type { Bill } from '../../../model/records/bill';
import { identifyMerchant } from '../../merchants/rules/identifyMerchant';
import { isKnownMerchant } from '../../merchants/rules/knownMerchants';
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

export function createPayee(bill: Bill): Payee {
  const { name, key } = identifyMerchant(bill.provider);
  const isFreeText = key !== '' && !isKnownMerchant(key);
  const namePattern = new RegExp(`(?:^|[^a-z])${splitWords(name).join('\\W*')}(?![a-z])`, 'i');
  const consumerNo = getSearchableConsumerNo(bill);
  // A mobile number before "@" is a person's UPI handle, not a recharge of that number.
  const consumerNoPattern =
    consumerNo === null ? null : new RegExp(`(?:^|\\D)0*${consumerNo}(?![\\d@])`, 'i');

  return {
    key,
    isNamedBy({ merchantKey, merchant, text = '' }) {
      if (!isFreeText) return key !== '' && merchantKey === key;
      const isTruncated =
        merchantKey.length >= TRUNCATED_NAME_LENGTH && key.startsWith(merchantKey);
      return merchantKey === key || isTruncated || namePattern.test(`${merchant} ${text}`);
    },
    hasConsumerNoIn: (text) => consumerNoPattern?.test(text) ?? false,
  };
}
