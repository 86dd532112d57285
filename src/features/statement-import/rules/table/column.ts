import type { ColumnRole } from '../../../../model/settings/importSettings';
import type { Line, Span } from '../lines/document';

export interface Column extends Span {
  /** Empty when the file gives the column no title. */
  title: string;
  role: ColumnRole;
}

/** The lines under one header. A PDF usually has a table for each page. */
export interface Table {
  columns: Column[];
  lines: Line[];
  /** False when the roles of `columns` were inferred from their content. */
  hasHeader: boolean;
  /** The text of the line above the header. */
  caption?: string;
}

export function isAmountRole(role: ColumnRole): boolean {
  return role === 'amount' || role === 'debit' || role === 'credit';
}

export function isMoneyRole(role: ColumnRole): boolean {
  return isAmountRole(role) || role === 'balance';
}

export function findColumnIndex(columns: readonly Column[], role: ColumnRole): number {
  return columns.findIndex((column) => column.role === role);
}
