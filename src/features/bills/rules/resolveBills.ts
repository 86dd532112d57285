import { groupBy, partition } from 'es-toolkit';

import type { IsoDate } from '../../../model/dates';
import type { BillPeriod } from '../../../model/records/billPeriod';
import type { BillFacts, BillNotice, Payment } from './billFacts';
import { findNoticeBill, listPendingNotices } from './dueNotices';
import { getHistoryStart, getTrackingStart } from './lookback';
import { matchPayments } from './matchPayments';
import { listMeterPaymentIds } from './meters';
import { createPayee } from './payee';
import { applyReceipts } from './receipts';
import { resolveBill, type ResolvedBill } from './resolveBill';
import type { Timeline } from './timeline';

const NO_BILL_ID = '';

export interface BillsState {
  bills: ResolvedBill[];
  /** Oldest first. */
  unmatchedPayments: Payment[];
  /** The coming autopays and billers' bills that belong to no bill. */
  pendingNotices: BillNotice[];
}

export function listLinkedPaymentIds(decisions: readonly BillPeriod[]): string[] {
  return decisions.flatMap(({ decision }) =>
    decision.kind === 'linked' ? decision.paymentId : [],
  );
}

export function resolveBills(facts: BillFacts, today: IsoDate): BillsState {
  const [receipts, dueNotices] = partition(facts.notices, ({ kind }) => kind === 'billPaid');
  const payments = applyReceipts(facts.payments, receipts);
  const paymentsById = new Map(payments.map((payment) => [payment.id, payment]));
  const payees = facts.bills.map((bill) => ({ bill, payee: createPayee(bill) }));
  const noticesByBillId = groupBy(
    dueNotices,
    (notice) => findNoticeBill(notice, payees)?.id ?? NO_BILL_ID,
  );

  const timelines = payees.map(({ bill, payee }): Timeline => {
    const decisions = facts.decisions.filter(({ billId }) => billId === bill.id);
    return {
      bill,
      payee,
      decisions,
      linkedPayments: listLinkedPaymentIds(decisions).flatMap((id) => paymentsById.get(id) ?? []),
      meterPaymentIds: listMeterPaymentIds(bill, payee, payments),
      notices: noticesByBillId[bill.id] ?? [],
      historyStart: getHistoryStart(bill, today),
      trackingStart: getTrackingStart(today),
      periods: [],
    };
  });

  const linkedIds = new Set(listLinkedPaymentIds(facts.decisions));
  const unmatchedPayments = matchPayments(
    payments.filter(({ id }) => !linkedIds.has(id)),
    timelines,
  );
  return {
    bills: timelines.map((timeline) => resolveBill(timeline, today)),
    unmatchedPayments,
    pendingNotices: listPendingNotices(noticesByBillId[NO_BILL_ID] ?? [], payments, today),
  };
}
