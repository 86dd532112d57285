import { sortBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { toBillPurchase, type BillPurchase } from '../rules/billPurchase';
import { getBillsState } from './getBillsState';

/** The next payment of each active bill, by name. */
export async function listBillPurchases(reader: Reader, today: IsoDate): Promise<BillPurchase[]> {
  const { bills } = await getBillsState(reader, today);
  return sortBy(bills.filter(({ bill }) => bill.active).map(toBillPurchase), ['name']);
}
