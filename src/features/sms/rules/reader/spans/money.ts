import { CURRENCIES } from '../../../data/vocabulary/currencies';
import { getGapBefore, getToken, type TokenizedText } from '../tokens/token';

export interface Money {
  /** An ISO 4217 code, or null when the message states none. */
  currency: string | null;
  /** Never negative. NaN when the digits are malformed, as in "12,50". */
  hundredths: number;
  /** A minus sign, or the "Cr" or "Dr" beside the digits. */
  sign: 'minus' | 'cr' | 'dr' | null;
}

const MONEY_PARTS = /^([^\s\d.:=),-]+)(\D*)(.*)$/;
/** "USD .50" is half a dollar, but "Rs.50" is fifty rupees. */
const LEADING_DECIMAL_POINT = /[ .]\.$/;
/** Digits that continue a number in no known format. A date or a time may follow a comma. */
const STRAY_DIGITS = /^[,.]\d+(?![\d/:a-z-])/i;

function parseHundredths(digits: string, followingText: string): number {
  if (STRAY_DIGITS.test(followingText)) return NaN;
  return Math.round(Number(digits.replaceAll(',', '')) * 100);
}

function findSign(prefix: string, nextWord: string): Money['sign'] {
  if (prefix.includes('cr') || nextWord === 'cr') return 'cr';
  if (prefix.includes('dr') || nextWord === 'dr') return 'dr';
  return /[ .]-,?$/.test(prefix) ? 'minus' : null;
}

/** Reads the `money` or `number` token at `index`. */
export function readMoney(message: TokenizedText, index: number): Money {
  const token = getToken(message.tokens, index);
  const nextWord = getToken(message.tokens, index + 1).text;
  const followingText = message.text.slice(token.end, token.end + 8);
  if (token.tag === 'number') {
    return {
      currency: CURRENCIES.get(nextWord) ?? (followingText.startsWith('/-') ? 'INR' : null),
      hundredths: parseHundredths(token.text, followingText),
      sign: findSign(getGapBefore(message, index), nextWord),
    };
  }
  const parts = MONEY_PARTS.exec(token.text);
  const prefix = parts?.[2] ?? '';
  const digits = parts?.[3] ?? '';
  const isFraction = digits.length <= 2 && LEADING_DECIMAL_POINT.test(prefix);
  return {
    currency: CURRENCIES.get(parts?.[1] ?? '') ?? null,
    hundredths: parseHundredths(isFraction ? `.${digits}` : digits, followingText),
    sign: findSign(prefix, nextWord),
  };
}
