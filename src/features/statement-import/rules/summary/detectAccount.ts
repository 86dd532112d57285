import { minBy } from 'es-toolkit';

import { listIssuers } from '../../../../model/issuers';
import { ISSUER_IDS_BY_IFSC_PREFIX } from '../../data/ifscPrefixes';
import { findValueText, type RawSummary } from './findRawSummary';

/** What a file says about its account. A field that it does not state is null. */
export interface DetectedAccount {
  issuerId: string | null;
  type: 'bank' | 'card' | null;
  digits: string | null;
}

const LABELLED_IFSC = /\bIFS.{0,50}?\b([A-Z]{4})0[A-Z\d]{6}\b/i;
const LABELLED_NUMBER = /\b(?:account|a\/c|card) (?:no|number)\W{0,5}_?([\dx*]{6,}\d\d)\b/i;
const MASKED_NUMBER = /[x*]{4}[x* -]{0,12}(\d{2,5})\b/i;
const MASKED_CARD_NUMBER = /\b\d{4}[ -]?[\dx*]{2}[x*]{2}[ -]?[x*]{4}[ -]?\d{4}\b/i;

function findNamedIssuerId(text: string): string | null {
  const toWords = (name: string) => ` ${name.toLowerCase().replace(/[^a-z]+/g, ' ')} `;
  const words = toWords(text);
  const mentions = listIssuers()
    .map(({ id, name }) => ({ id, index: words.indexOf(toWords(name)) }))
    .filter(({ index }) => index >= 0);
  return minBy(mentions, ({ index }) => index)?.id ?? null;
}

function findDigits({ values }: RawSummary, text: string): string | null {
  const number =
    /^_?[\dx*• -]{6,}\d/i.exec(findValueText(values, 'accountNumber'))?.[0] ??
    LABELLED_NUMBER.exec(text)?.[1] ??
    // A number that starts with zeros is the issuer's own account for fees, and no card.
    MASKED_NUMBER.exec(text.replace(/\b0000[x*]+\d+/gi, ''))?.[1];
  return /\d{2,4}$/.exec(number ?? '')?.[0] ?? null;
}

export function detectAccount(
  rawSummary: RawSummary,
  { hasRunningBalance }: { hasRunningBalance: boolean },
): DetectedAccount {
  const text = rawSummary.lineTexts.join('\n');
  const ifscPrefix = LABELLED_IFSC.exec(text)?.[1]?.toUpperCase();

  function detectType(): DetectedAccount['type'] {
    if (rawSummary.values.some(({ field }) => field === 'totalDue' || field === 'minimumDue'))
      return 'card';
    if (ifscPrefix ?? /\b(?:savings|current) (?:account|a\/c)/i.test(text)) return 'bank';
    if (/credit card (?:statement|no|number)/i.test(text)) return 'card';
    if (hasRunningBalance) return 'bank';
    return /credit card/i.test(text) || MASKED_CARD_NUMBER.test(text) ? 'card' : null;
  }

  return {
    issuerId: ISSUER_IDS_BY_IFSC_PREFIX[ifscPrefix ?? ''] ?? findNamedIssuerId(text),
    type: detectType(),
    digits: findDigits(rawSummary, text),
  };
}
