import { isEqual } from 'es-toolkit';

import { addGst } from '../../../../model/gst';
import type { Paise } from '../../../../model/money';
import type { TransactionSource } from '../../../../model/records/transaction';
import { APPROXIMATE_RATES } from '../../data/approximateRates';

/** A fuel surcharge is 1% or ₹10, with or without 18% GST. */
const SURCHARGES = [
  { factor: 1.01, flatAmount: 0, hasGst: false },
  { factor: 1.0118, flatAmount: 0, hasGst: true },
  { factor: 1, flatAmount: 10_00, hasGst: false },
  { factor: 1, flatAmount: 11_80, hasGst: true },
];
/** How far, as a fraction, a posted exchange rate may be from the approximate one. */
const MAX_RATE_DEVIATION = 0.35;
/** How far, as a fraction, a posted amount may be from the rupee value that its alert quoted. */
const MAX_QUOTE_DEVIATION = 0.1;
/** Central and state GST are rounded separately. */
const GST_TOLERANCE_PAISE = 2;

/** The surcharge that turns the `announced` amount into the `posted` one. */
export function findSurcharge(announced: number, posted: number) {
  return SURCHARGES.find(
    ({ factor, flatAmount }) => Math.abs(announced * factor + flatAmount - posted) < 0.999,
  );
}

/** Whether one of two amounts is the other with its GST. */
export function differsByGst(first: Paise, second: Paise): boolean {
  const [net, gross] = first < second ? [first, second] : [second, first];
  return Math.abs(addGst(net) - gross) <= GST_TOLERANCE_PAISE;
}

function measureDeviation(posted: number, expected: number, maxDeviation: number): number | null {
  const deviation = Math.abs(posted / expected - 1);
  return deviation <= maxDeviation ? deviation : null;
}

/** How far `row` is from the value of a foreign `alert`, from 0 to 1. Null when it is implausible. */
export function measureRateDeviation(
  alert: TransactionSource,
  row: TransactionSource,
): number | null {
  if (!alert.foreign || row.amount === null) return null;
  if (row.foreign) return isEqual(row.foreign, alert.foreign) ? 0 : null;
  if (alert.amount !== null) return measureDeviation(row.amount, alert.amount, MAX_QUOTE_DEVIATION);
  const rate = APPROXIMATE_RATES[alert.foreign.currency];
  if (rate === undefined) return MAX_RATE_DEVIATION;
  return measureDeviation(row.amount, alert.foreign.amount * rate, MAX_RATE_DEVIATION);
}

/** The source's amount, and each amount that differs from it by a fuel surcharge. */
export function listMatchingAmounts({
  type,
  amount,
}: Pick<TransactionSource, 'type' | 'amount'>): number[] {
  if (amount === null) return [];
  const amounts: number[] = [amount];
  for (const { factor, flatAmount } of SURCHARGES) {
    const adjusted = type === 'row' ? (amount - flatAmount) / factor : amount * factor + flatAmount;
    // Issuers round the surcharge and its GST in either direction.
    amounts.push(Math.floor(adjusted));
    if (!Number.isInteger(adjusted)) amounts.push(Math.ceil(adjusted));
  }
  return amounts;
}
