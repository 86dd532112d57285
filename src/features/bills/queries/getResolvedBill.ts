import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { UserError } from '../../../model/userError';
import type { ResolvedBill } from '../rules/resolveBill';
import { getBillsState } from './getBillsState';

export async function getResolvedBill(
  reader: Reader,
  billId: string,
  today: IsoDate,
): Promise<ResolvedBill> {
  const { bills } = await getBillsState(reader, today);
  const resolvedBill = bills.find(({ bill }) => bill.id === billId);
  if (!resolvedBill) throw new UserError('This bill has been deleted.');
  return resolvedBill;
}
