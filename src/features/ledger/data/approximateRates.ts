/**
 * Rough rupees per unit of a currency. They only decide which statement row can belong to a
 * foreign alert, and never value a transaction.
 */
export const APPROXIMATE_RATES: Readonly<Record<string, number>> = {
  AED: 24,
  AUD: 58,
  CAD: 64,
  CHF: 105,
  CNY: 12,
  EUR: 100,
  GBP: 116,
  HKD: 11,
  IDR: 0.0054,
  JPY: 0.58,
  LKR: 0.29,
  MYR: 21,
  NZD: 52,
  QAR: 24,
  SAR: 23,
  SGD: 68,
  THB: 2.7,
  USD: 88,
  VND: 0.0034,
};
