import { type } from 'arktype';

export const paiseSchema = type('number.integer').brand('Paise');

/** A whole number of paise. It is negative only for net figures such as balances. */
export type Paise = typeof paiseSchema.infer;

export const ZERO_PAISE = 0 as Paise;

/** ₹1 crore, the largest amount of one transaction. */
export const MAX_AMOUNT = 1_00_00_000_00 as Paise;

/** The amount of one transaction, whose direction is a separate field. */
export const amountSchema = type('number.integer > 0').atMost(MAX_AMOUNT).brand('Paise');

export const nonNegativePaiseSchema = type('number.integer >= 0').brand('Paise');

/** Brands the result of paise arithmetic, rounding a fraction half away from zero. */
export function toPaise(value: number): Paise {
  if (!Number.isFinite(value)) throw new RangeError(`value must be finite, received ${value}`);
  // Subtracting from 0 avoids negative zero.
  return (value < 0 ? 0 - Math.round(-value) : Math.round(value) + 0) as Paise;
}

export function convertRupeesToPaise(rupees: number): Paise {
  return toPaise(rupees * 100);
}

export function sumPaise(amounts: readonly Paise[]): Paise {
  return toPaise(amounts.reduce<number>((total, amount) => total + amount, 0));
}

export function calculatePercent(amount: Paise, percent: number): Paise {
  // Scaling to an integer first keeps a rate such as 1.15 from rounding a half paisa down.
  return toPaise((amount * Math.round(percent * 10_000)) / 1_000_000);
}

const CURRENCY_AFFIXES = /^(?:₹|rs\.?|inr)\s*|\s*\/-$/gi;
// Commas must group digits in the Indian or the Western way, so that "12,50" is not ₹1,250.
const DECIMAL_AMOUNT = /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/;

/** Parses a typed amount such as "1,23,456.50" or "₹ 450". Returns null for any other text. */
export function parseRupees(text: string): Paise | null {
  const [, rupees = '', fraction = ''] =
    DECIMAL_AMOUNT.exec(text.trim().replace(CURRENCY_AFFIXES, '')) ?? [];
  if (rupees === '' && fraction === '') return null;
  const paise = Number(rupees.replaceAll(',', '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(paise) ? toPaise(paise) : null;
}

/** Groups the digits of a non-negative integer in the Indian way: 1,23,456. */
export function formatCount(count: number | bigint): string {
  return String(count).replace(/\B(?=(?:\d{2})*\d{3}$)/g, ',');
}

/** "123456.50": for form fields and exported files. */
export function formatDecimal(hundredths: number): string {
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return `${hundredths < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

function formatMagnitude(hundredths: number): string {
  const magnitude = Math.abs(hundredths);
  return formatCount(Math.floor(magnitude / 100)) + formatDecimal(magnitude).slice(-3);
}

/** "₹1,23,456.50", or "₹450" for whole rupees: for rows and claims. */
export function formatRupees(amount: Paise): string {
  return `${amount < 0 ? '−' : ''}₹${formatMagnitude(amount).replace(/\.00$/, '')}`;
}

/** "₹1,23,457": for summaries. */
export function formatWholeRupees(amount: Paise): string {
  return formatRupees(toPaise(toPaise(amount / 100) * 100));
}

/** `amount` is in hundredths of the ISO 4217 `currency`. */
export const foreignMoneySchema = type({ currency: /^[A-Z]{3}$/, amount: 'number.integer > 0' });
export type ForeignMoney = typeof foreignMoneySchema.infer;

const CURRENCY_SYMBOLS: Record<string, string> = { USD: 'US$', EUR: '€', GBP: '£' };

/** "US$20" or "AED 12.50". */
export function formatForeignMoney({ currency, amount }: ForeignMoney): string {
  const symbol = CURRENCY_SYMBOLS[currency] ?? `${currency} `;
  return symbol + formatMagnitude(amount).replace(/\.00$/, '');
}
