import { parseDigits } from '../tokens/digits';
import { matchAt } from '../tokens/patterns';
import { getGapBefore, type Token } from '../tokens/token';

export interface Money {
  /** An ISO 4217 code. */
  currency: string;
  /** Never negative. NaN when the digits are malformed ("12,50") or the symbol is unknown. */
  hundredths: number;
  /** A minus sign, or the "Cr" or "Dr" beside the digits. */
  sign: 'minus' | 'cr' | 'dr' | null;
}

/** Digits that continue a number in no known format. A date or a time may follow a comma. */
const STRAY_DIGITS = /[,.]\d+(?![\d/:a-z-])/iy;
/** Prefixes such as "rs." and "inr " hold no sign and no decimal point. */
const PLAIN_PREFIX = /^[^ .-]*\.? ?$/;
/** A known symbol is part of a `money` token, so one before a `number` is unknown. */
const CURRENCY_SYMBOL = /[\u20a0-\u20cf]/;

function hasStrayDigits(text: string, { end }: Token): boolean {
  return text[end] !== ' ' && matchAt(STRAY_DIGITS, text, end) > 0;
}

function parseHundredths(digits: string): number {
  const pointIndex = digits.indexOf('.');
  const decimalCount = pointIndex < 0 ? 0 : digits.length - pointIndex - 1;
  const value = parseDigits(digits);
  return decimalCount === 2 ? value : Math.round((value * 100) / 10 ** decimalCount);
}

function findPrefixSign(prefix: string): Money['sign'] {
  if (/\bcr/.test(prefix)) return 'cr';
  if (/\bdr/.test(prefix)) return 'dr';
  return /[ .]-,?$/.test(prefix) ? 'minus' : null;
}

/** The currency written after a number: "20.00 USD", "450/-". */
export function findTrailingCurrency(text: string, { next, end }: Token): string | null {
  if (text.startsWith('/-', end)) return 'INR';
  // In "card 1234 Rs INR 500", the currency belongs to the next figure.
  return next.tag === 'money' || next.next.tag === 'money' ? null : next.word.currency;
}

/** Reads a `money` or `number` token. With no stated currency, it is in rupees. */
export function readMoney(text: string, token: Token): Money {
  const isNumber = token.tag === 'number';
  const digitsStart = token.text.search(/\d/);
  const prefix = isNumber ? getGapBefore(text, token) : token.text.slice(0, digitsStart);
  let digits = token.text.slice(digitsStart);
  let sign: Money['sign'] =
    token.next.text === 'cr' || token.next.text === 'dr' ? token.next.text : null;
  if (!PLAIN_PREFIX.test(prefix)) {
    sign ??= findPrefixSign(prefix);
    // "USD .50" is half a dollar, but "Rs.50" is fifty rupees.
    if (digits.length <= 2 && /[ .]\.$/.test(prefix)) digits = `.${digits}`;
  }
  const isUnreadable = hasStrayDigits(text, token) || (isNumber && CURRENCY_SYMBOL.test(prefix));
  return {
    currency: (isNumber ? findTrailingCurrency(text, token) : token.word.currency) ?? 'INR',
    hundredths: isUnreadable ? NaN : parseHundredths(digits),
    sign,
  };
}
