import { addDays, isInRange } from '../../../model/dates';
import { calculatePercent, toPaise, type Paise } from '../../../model/money';
import type { AuditRow } from './finding';

export const GST_PERCENT = 18;
/** HDFC posts the GST on a fee with the next statement. */
const MAX_GST_DELAY_DAYS = 35;

/** Issuers round a percentage either way. */
export function isSameAmount(amount: number, otherAmount: number): boolean {
  return Math.abs(amount - otherAmount) <= 1;
}

export function calculateGst(amount: Paise): Paise {
  return calculatePercent(amount, GST_PERCENT);
}

export function addGst(amount: Paise): Paise {
  return toPaise(amount + calculateGst(amount));
}

export function removeGst(total: Paise): Paise {
  return toPaise((total * 100) / (100 + GST_PERCENT));
}

/** The GST row of `charge`, or its central and state halves. Empty when GST is pooled or unseen. */
export function findGstRows(charge: AuditRow, charges: readonly AuditRow[]): AuditRow[] {
  const gst = calculateGst(charge.amount);
  const range = { start: charge.date, end: addDays(charge.date, MAX_GST_DELAY_DAYS) };
  const rows = charges.filter((row) => row.chargeType === 'gst' && isInRange(row.date, range));
  const wholeRow = rows.find(({ amount }) => isSameAmount(amount, gst));
  if (wholeRow) return [wholeRow];
  const halfRows = rows.filter(({ amount }) => isSameAmount(amount, gst / 2));
  return halfRows.length >= 2 ? halfRows.slice(0, 2) : [];
}
