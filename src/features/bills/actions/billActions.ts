import type { AppContext } from '../../../db/appContext';
import { getToday } from '../../../device/clock';
import { getResolvedBill } from '../queries/getResolvedBill';
import type { BillDraft } from '../rules/billDraft';
import { applyEdit, applyResume, createBill, isOrphaned } from '../rules/billEdits';
import { changeBills, type BillsSnapshot } from './changeBills';
import { removeDecisions } from './periodActions';

export function addBill(context: AppContext, draft: BillDraft): Promise<BillsSnapshot> {
  return changeBills(context, async (writer) => {
    await writer.insertRecords('bills', [createBill(draft, await writer.findRecords('bills'))]);
  });
}

export function editBill(
  context: AppContext,
  billId: string,
  draft: BillDraft,
): Promise<BillsSnapshot> {
  const today = getToday(context.device.clock);
  return changeBills(context, async (writer) => {
    const bill = applyEdit(await getResolvedBill(writer, billId, today), draft, today);
    await writer.upsertRecords('bills', [bill]);
    await removeDecisions(
      writer,
      (record) => record.billId === billId && isOrphaned(record, bill.schedule),
    );
  });
}

export function pauseBill(context: AppContext, billId: string): Promise<BillsSnapshot> {
  return changeBills(context, async (writer) => {
    const { bill } = await getResolvedBill(writer, billId, getToday(context.device.clock));
    await writer.upsertRecords('bills', [{ ...bill, active: false }]);
  });
}

export function resumeBill(context: AppContext, billId: string): Promise<BillsSnapshot> {
  const today = getToday(context.device.clock);
  return changeBills(context, async (writer) => {
    const resolvedBill = await getResolvedBill(writer, billId, today);
    await writer.upsertRecords('bills', [applyResume(resolvedBill, today)]);
  });
}

export function deleteBill(context: AppContext, billId: string): Promise<BillsSnapshot> {
  return changeBills(context, async (writer) => {
    await writer.removeRecords('bills', [billId]);
    await removeDecisions(writer, (record) => record.billId === billId);
  });
}
