import type { CategoryId } from '../../../model/categories';
import type { DateRange } from '../../../model/dates';
import type { Transaction, TransactionKind } from '../../../model/records/transaction';

/** An absent field matches every transaction that is not discarded. */
export interface TransactionFilter {
  searchText?: string;
  accountId?: string;
  categories?: CategoryId[];
  dateRange?: DateRange;
  status?: Transaction['status'];
  merchant?: string;
  kinds?: TransactionKind[];
}

export function hasConditions(filter: TransactionFilter): boolean {
  return Object.values(filter).some(Boolean);
}
