import type { CategoryId } from '../../../model/categories';
import type { IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import type { Bill } from '../../../model/records/bill';
import type { BillPeriod } from '../../../model/records/billPeriod';

/** A debit in the ledger, or a biller's receipt for a payment that the ledger lacks. */
export interface Payment {
  /** The id of the transaction, else of the receipt. */
  id: string;
  date: IsoDate;
  /** Null for a foreign spend that has no rupee value yet. */
  amount: Paise | null;
  merchant: string;
  merchantKey: string;
  /** The bank's description and the user's note. */
  text: string;
  category: CategoryId;
  /** Null when only a receipt shows the payment. */
  accountId: string | null;
  /** Present when the biller acknowledged the payment. */
  receipt: { consumerNo: string | null } | null;
}

export interface DatedAmount {
  date: IsoDate;
  amount: Paise;
}

export type RupeePayment = Payment & DatedAmount;

export function hasRupeeAmount(payment: Payment): payment is RupeePayment {
  return payment.amount !== null;
}

/** A biller's bill or receipt, or a bank's notice of a coming autopay. */
export interface BillNotice {
  id: string;
  kind: 'bill' | 'billPaid' | 'mandate';
  receivedOn: IsoDate;
  merchant: string;
  merchantKey: string;
  consumerNo: string | null;
  amount: Paise;
  dueDate: IsoDate | null;
  accountId: string | null;
}

/** All that was seen and decided. The state of every bill derives from it. */
export interface BillFacts {
  bills: readonly Bill[];
  decisions: readonly BillPeriod[];
  payments: readonly Payment[];
  notices: readonly BillNotice[];
}
