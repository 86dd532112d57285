import { parseDirection } from '../values/amountText';
import { MONEY_ROLES, type TableRecord } from './tableRecord';

const WHOLE_AMOUNT = /^[^.]*\.\d\d\D*$/;

/**
 * Moves the end of an amount up to its start: a Cr on the next line, or digits that did not fit
 * a narrow cell. The rest of that next line can be anything, even a heading.
 */
export function unwrapAmounts(lineRecords: readonly TableRecord[]): TableRecord[] {
  const records = lineRecords.map((record) => ({ ...record, fields: { ...record.fields } }));
  for (const [index, { fields }] of records.entries()) {
    const fieldsAbove = records[index - 1]?.fields ?? {};
    for (const role of MONEY_ROLES) {
      const [start, end] = [fieldsAbove[role], fields[role]];
      if (!start || !end) continue;
      const isCut = /[.,]/.test(start) && !WHOLE_AMOUNT.test(start) && /^\d?\.?\d{1,2}$/.test(end);
      if (parseDirection(end) ?? (isCut && WHOLE_AMOUNT.test(start + end))) {
        fieldsAbove[role] = start + end;
        fields[role] = '';
      }
    }
  }
  return records;
}
