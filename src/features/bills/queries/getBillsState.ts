import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { resolveBills, type BillsState } from '../rules/resolveBills';
import { listBillNotices } from './listBillNotices';
import { listCandidatePayments } from './listCandidatePayments';

export async function getBillsState(reader: Reader, today: IsoDate): Promise<BillsState> {
  const facts = {
    bills: await reader.findRecords('bills'),
    decisions: await reader.findRecords('billPeriods'),
    notices: await listBillNotices(reader, today),
  };
  const payments = await listCandidatePayments(reader, facts, today);
  return resolveBills({ ...facts, payments }, today);
}
