import type { CategoryId } from '../../../model/categories';
import type { Paise } from '../../../model/money';
import { identifyMerchant } from '../../merchants/rules/identifyMerchant';
import { BILL_TYPES } from '../data/billTypes';
import { formatBillName } from './labels';
import { isUnpaid, type ResolvedBill } from './resolveBill';

/** A bill's next payment, as a purchase to rank cards for. */
export interface BillPurchase {
  billId: string;
  name: string;
  /** The clean merchant name. */
  provider: string;
  category: CategoryId;
  amount: Paise;
}

export function toBillPurchase({ bill, periods, expectedAmount }: ResolvedBill): BillPurchase {
  const merchant = identifyMerchant(bill.provider);
  const typeCategory = BILL_TYPES[bill.type].category;
  const paidCategory = periods.flatMap(({ payment }) => payment?.category ?? []).at(-1);
  const isGenericType = bill.type === 'subscription' || bill.type === 'other';
  return {
    billId: bill.id,
    name: formatBillName(bill),
    provider: merchant.name,
    category: isGenericType ? (paidCategory ?? merchant.category ?? typeCategory) : typeCategory,
    amount: periods.find(isUnpaid)?.amount ?? expectedAmount,
  };
}
