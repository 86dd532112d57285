import { addDays, isInRange } from '../../../model/dates';
import { calculateGst } from '../../../model/gst';
import type { AuditRow } from './finding';

/** HDFC posts the GST on a fee with the next statement. */
const MAX_GST_DELAY_DAYS = 35;

/** Issuers round a percentage either way. */
export function isSameAmount(amount: number, otherAmount: number): boolean {
  return Math.abs(amount - otherAmount) <= 1;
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
