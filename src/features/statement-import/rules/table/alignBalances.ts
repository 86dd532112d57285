import { measureLineGap } from '../lines/document';
import { MAX_OVERLAPPING_GAP } from './groupRecords';
import type { TableRecord } from './tableRecord';

function hasAmount({ fields }: TableRecord): boolean {
  return [fields.amount, fields.debit, fields.credit].some(Boolean);
}

function isBalanceOf(upper: TableRecord | undefined, lower: TableRecord | undefined): boolean {
  if (!upper?.fields.balance || !lower || lower.fields.balance) return false;
  return (
    !hasAmount(upper) &&
    hasAmount(lower) &&
    measureLineGap(upper.line, lower.line) < MAX_OVERLAPPING_GAP
  );
}

/** A wrapped balance in a centred row starts half a line above its amount. Moves it down. */
export function alignBalances(records: readonly TableRecord[]): TableRecord[] {
  return records.map((record, index) => {
    const above = records[index - 1];
    const withBalance = (balance = '') => ({ ...record, fields: { ...record.fields, balance } });
    if (isBalanceOf(above, record)) return withBalance(above?.fields.balance);
    return isBalanceOf(record, records[index + 1]) ? withBalance('') : record;
  });
}
