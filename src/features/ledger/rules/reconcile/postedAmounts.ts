import { isEqual } from 'es-toolkit';

import type { ForeignMoney } from '../../../../model/money';
import type { TransactionSource } from '../../../../model/records/transaction';
import { APPROXIMATE_RATES } from '../../data/approximateRates';
import type { AmountKey } from './transactionIndex';

/** A fuel surcharge is 1% or ₹10, with or without 18% GST. */
const SURCHARGES = [
  { factor: 1.01, flatAmount: 0, hasGst: false },
  { factor: 1.0118, flatAmount: 0, hasGst: true },
  { factor: 1, flatAmount: 10_00, hasGst: false },
  { factor: 1, flatAmount: 11_80, hasGst: true },
];
/** How far, as a fraction, a posted exchange rate may be from the approximate one. */
const MAX_RATE_DEVIATION = 0.35;

/** The surcharge that turns the `announced` amount into the `posted` one. */
export function findSurcharge(announced: number, posted: number) {
  return SURCHARGES.find(
    ({ factor, flatAmount }) => Math.abs(announced * factor + flatAmount - posted) < 0.999,
  );
}

/** How far `row` is from the usual value of `foreign`, from 0 to 1. Null when it is implausible. */
export function measureRateDeviation(foreign: ForeignMoney, row: TransactionSource): number | null {
  if (row.foreign) return isEqual(row.foreign, foreign) ? 0 : null;
  const rate = APPROXIMATE_RATES[foreign.currency];
  if (rate === undefined) return MAX_RATE_DEVIATION;
  const deviation = Math.abs((row.amount ?? 0) / (foreign.amount * rate) - 1);
  return deviation <= MAX_RATE_DEVIATION ? deviation : null;
}

/** Every amount under which another source may have recorded the same payment. */
export function listMatchingAmounts({
  type,
  amount,
  foreign,
}: Pick<TransactionSource, 'type' | 'amount' | 'foreign'>): AmountKey[] {
  if (amount === null) return ['foreign'];
  const amounts: AmountKey[] = type === 'row' || foreign ? [amount, 'foreign'] : [amount];
  for (const { factor, flatAmount } of SURCHARGES) {
    const adjusted = type === 'row' ? (amount - flatAmount) / factor : amount * factor + flatAmount;
    // Issuers round the surcharge and its GST in either direction.
    amounts.push(Math.floor(adjusted));
    if (!Number.isInteger(adjusted)) amounts.push(Math.ceil(adjusted));
  }
  return amounts;
}
