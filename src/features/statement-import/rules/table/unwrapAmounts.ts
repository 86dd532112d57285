import { parseAmount, parseDirection } from '../values/amountText';
import { MONEY_ROLES, type TableRecord } from './tableRecord';

const WHOLE_AMOUNT = /^[^.]*\.\d\d\D*$/;

/** Whether `end` is a Cr, digits that did not fit a narrow cell, or the figure after an INR. */
function isEndOfAmount(start: string, end: string): boolean {
  if (parseDirection(end)) return true;
  if (!/\d/.test(start)) return !parseDirection(start) && parseAmount(start + end) !== null;
  const isCut = /[.,]/.test(start) && !WHOLE_AMOUNT.test(start) && /^\d?\.?\d{1,2}$/.test(end);
  return isCut && WHOLE_AMOUNT.test(start + end);
}

/** Moves the end of a wrapped amount up to its start. The rest of its line may be a heading. */
export function unwrapAmounts(lineRecords: readonly TableRecord[]): TableRecord[] {
  const records = lineRecords.map((record) => ({ ...record, fields: { ...record.fields } }));
  for (const [index, { fields }] of records.entries()) {
    const fieldsAbove = records[index - 1]?.fields ?? {};
    for (const role of MONEY_ROLES) {
      const [start, end] = [fieldsAbove[role], fields[role]];
      if (start && end && isEndOfAmount(start, end)) {
        fieldsAbove[role] = start + end;
        fields[role] = '';
      }
    }
  }
  return records;
}
