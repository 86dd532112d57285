import { isEqual, union } from 'es-toolkit';

import type { AppContext } from '../../../db/appContext';
import type { Writer } from '../../../db/writer';
import { createId } from '../../../model/identifiers';
import type { BillPeriod, PeriodDecision } from '../../../model/records/billPeriod';
import type { ResolvedPeriod } from '../rules/resolveBill';
import { isSamePeriod } from '../rules/timeline';
import { changeBills, type BillsSnapshot } from './changeBills';

export async function removeDecisions(
  writer: Writer,
  shouldRemove: (record: BillPeriod) => boolean,
): Promise<void> {
  const records = await writer.findRecords('billPeriods');
  await writer.removeRecords(
    'billPeriods',
    records.filter(shouldRemove).map(({ id }) => id),
  );
}

/** A null `decision` leaves the period to matching. A payment is linked to one period at most. */
async function replaceDecision(
  writer: Writer,
  { billId, scheduledDate }: ResolvedPeriod,
  decision: PeriodDecision | null,
): Promise<void> {
  const bill = await writer.getById('bills', billId);
  if (!bill) return;
  await removeDecisions(
    writer,
    (record) =>
      (record.billId === billId &&
        isSamePeriod(bill.schedule, record.scheduledDate, scheduledDate)) ||
      (decision?.kind === 'linked' && isEqual(record.decision, decision)),
  );
  if (decision)
    await writer.insertRecords('billPeriods', [
      { id: createId(), billId, scheduledDate, decision },
    ]);
}

function toLink({ payment }: ResolvedPeriod): PeriodDecision | null {
  return payment ? { kind: 'linked', paymentId: payment.id } : null;
}

export function decidePeriod(
  context: AppContext,
  period: ResolvedPeriod,
  decision: PeriodDecision | null,
): Promise<BillsSnapshot> {
  return changeBills(context, (writer) => replaceDecision(writer, period, decision));
}

export function linkPayment(
  context: AppContext,
  period: ResolvedPeriod,
  paymentId: string,
): Promise<BillsSnapshot> {
  return decidePeriod(context, period, { kind: 'linked', paymentId });
}

/** The payment never matches this bill again, unless the user links it. */
export function unlinkPayment(context: AppContext, period: ResolvedPeriod): Promise<BillsSnapshot> {
  return changeBills(context, async (writer) => {
    const bill = await writer.getById('bills', period.billId);
    if (!bill || !period.payment) return;
    const rejectedPaymentIds = union(bill.rejectedPaymentIds, [period.payment.id]);
    await writer.upsertRecords('bills', [{ ...bill, rejectedPaymentIds }]);
    await replaceDecision(writer, period, null);
  });
}

export function swapPayments(
  context: AppContext,
  first: ResolvedPeriod,
  second: ResolvedPeriod,
): Promise<BillsSnapshot> {
  return changeBills(context, async (writer) => {
    await replaceDecision(writer, first, toLink(second));
    await replaceDecision(writer, second, toLink(first));
  });
}
