import { CURRENCY_CODES } from '../../../../model/data/currencyCodes';
import {
  convertRupeesToPaise,
  parseRupees,
  type ForeignMoney,
  type Paise,
} from '../../../../model/money';
import type { Direction } from '../../../../model/records/transaction';

export interface ParsedAmount {
  magnitude: Paise;
  sign: '+' | '-' | null;
  /** The Dr or Cr beside the figure. */
  marker: Direction | null;
}

// SBI Card marks an instalment M and a temporary credit T.
const DEBIT_MARKER =
  /^\(?(?:dr?|db|m|debit(?:ed)?|withdraw(?:al)?|paid|sent|spend|expense|sale|purchase|fee|(?:monthly )?instal+ments?)\.?\)?$/i;
const CREDIT_MARKER =
  /^\(?(?:cr?|t|credit(?:ed)?|deposit|received|refund|return|reversal|repayment|cashback|income)\.?\)?$/i;

export function parseDirection(text: string): Direction | null {
  if (DEBIT_MARKER.test(text)) return 'debit';
  return CREDIT_MARKER.test(text) ? 'credit' : null;
}

// PDF fonts map ₹ to a backtick, C or r. A legacy encoding turns it into ? or â‚¹.
const CURRENCY = '(?:₹|rs\\.?|inr|[`cr?\\ufffd]|â‚1)';
const AMOUNT = new RegExp(
  String.raw`^(?:([dc]r)\.? ?)?([-+(])? ?${CURRENCY}? ?([-+(])? ?(\.?\d[\d.,' ]{0,24}?) ?(?:₹|inr|rs\.?|/-)?([-+)])? ?(\(?[a-z]{1,6}\.?\)?)?$`,
  'i',
);

/** Most amounts are written like this, and skip the slower patterns. */
export const PLAIN_AMOUNT = /^(?:0|[1-9]\d{0,8}|\d{1,3}(?:,\d{2,3}){0,3},\d{3})(?:\.\d\d?)?$/;

function parseMagnitude(figure: string): Paise | null {
  // Rupees have two decimals at most, so a comma before the last one or two digits is a point.
  const hasDecimalComma = /^(?:\d+|\d{1,3}(?:[.' ]\d{2,3})*[.' ]\d{3}),\d\d?$/.test(figure);
  const decimal = hasDecimalComma ? figure.replaceAll('.', '').replace(',', '.') : figure;
  // "1.234" may be a thousand, so it stays unread. A longer fraction is floating-point noise.
  const hasLongFraction = /^\d+\.\d{4,}$|^(?:0|\d{4,})\.\d{3}$/.test(decimal);
  return parseRupees(hasLongFraction ? Number(decimal).toFixed(2) : decimal.replace(/[' ]/g, ','));
}

/** Parses a whole cell such as "1,234.50 Cr", "-₹450" or "(99.00)". */
export function parseAmount(text: string): ParsedAmount | null {
  if (PLAIN_AMOUNT.test(text)) {
    const magnitude = convertRupeesToPaise(Number(text.replaceAll(',', '')));
    return { magnitude, sign: null, marker: null };
  }
  const match = AMOUNT.exec(text);
  if (!match) return null;
  const [, markerBefore, outerSign, innerSign, figure = '', trailingSign, markerAfter] = match;
  const magnitude = parseMagnitude(figure);
  const markerText = markerBefore ?? markerAfter;
  const marker = markerText ? parseDirection(markerText) : null;
  if (magnitude === null || (markerText && !marker)) return null;
  const signText = outerSign ?? innerSign ?? trailingSign;
  if (!signText) return { magnitude, sign: null, marker };
  return { magnitude, sign: signText === '+' ? '+' : '-', marker };
}

/** False for digits that look like a reference: zero-padded, or too many for rupees. */
export function isAmountText(text: string): boolean {
  return !/^(?:0\d+|\d{10,})$/.test(text) && parseAmount(text) !== null;
}

const FOREIGN_CURRENCY = `(${CURRENCY_CODES.filter((code) => code !== 'INR').join('|')})`;
const FOREIGN_FIGURE = String.raw`(\d[\d,]{0,14}\.\d\d)`;
const FOREIGN_AMOUNT = new RegExp(
  String.raw`\b(?:${FOREIGN_CURRENCY} ?${FOREIGN_FIGURE}|${FOREIGN_FIGURE} ?${FOREIGN_CURRENCY})\b`,
);

export function findForeignAmount(text: string): ForeignMoney | null {
  const match = /\.\d\d/.test(text) ? FOREIGN_AMOUNT.exec(text) : null;
  if (!match) return null;
  const currency = match[1] ?? match[4];
  const amount = parseRupees(match[2] ?? match[3] ?? '');
  return currency && amount ? { currency, amount } : null;
}
