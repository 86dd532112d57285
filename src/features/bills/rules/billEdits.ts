import { omit } from 'es-toolkit';

import { getDateInMonth, getMonth, type IsoDate } from '../../../model/dates';
import { createId } from '../../../model/identifiers';
import type { Bill, Schedule } from '../../../model/records/bill';
import type { BillPeriod } from '../../../model/records/billPeriod';
import { BILL_TYPES } from '../data/billTypes';
import type { BillDraft } from './billDraft';
import { formatBillName } from './labels';
import { isUnpaid, type ResolvedBill } from './resolveBill';
import { findDueDateFrom, isMonthly } from './schedule';
import { getPlanEnd } from './timeline';

/** A bill that would look the same as one of `existingBills` gets a numbered nickname. */
export function createBill(draft: BillDraft, existingBills: readonly Bill[]): Bill {
  const bill = {
    ...draft,
    id: createId(),
    active: true,
    amountEditedOn: null,
    earlierAmounts: [],
    rejectedPaymentIds: [],
  };
  const isNameTaken = existingBills.map(formatBillName).includes(formatBillName(bill));
  if (!isNameTaken || bill.nickname !== '') return bill;
  const noun = BILL_TYPES[bill.type].pricing === 'metered' ? 'Meter' : 'Bill';
  const providerBillCount = existingBills.filter(
    ({ provider }) => provider === bill.provider,
  ).length;
  return { ...bill, nickname: `${noun} ${providerBillCount + 1}` };
}

/** The bill as its form shows it: with the calibrated amount and the next due date. */
export function toEditableDraft({ bill, periods, expectedAmount }: ResolvedBill): BillDraft {
  const firstDueDate = periods.find(isUnpaid)?.scheduledDate ?? bill.schedule.firstDueDate;
  return {
    ...omit(bill, ['id', 'active', 'amountEditedOn', 'earlierAmounts', 'rejectedPaymentIds']),
    schedule: { ...bill.schedule, firstDueDate },
    expectedAmount,
  };
}

function mergeSchedule(stored: Schedule, shown: Schedule, edited: Schedule): Schedule {
  if (edited.unit !== stored.unit || edited.interval !== stored.interval) return edited;
  if (edited.unit === 'month' && isMonthly(edited)) {
    return {
      ...edited,
      firstDueDate: getDateInMonth(getMonth(stored.firstDueDate), edited.dueDay),
    };
  }
  return edited.firstDueDate === shown.firstDueDate ? stored : edited;
}

/** A derived value that the user left as it was shown is not stored. */
export function applyEdit(resolvedBill: ResolvedBill, draft: BillDraft, today: IsoDate): Bill {
  const { bill } = resolvedBill;
  const shown = toEditableDraft(resolvedBill);
  const schedule = mergeSchedule(bill.schedule, shown.schedule, draft.schedule);
  const amountFields =
    draft.expectedAmount === shown.expectedAmount
      ? { expectedAmount: bill.expectedAmount }
      : { amountEditedOn: today, earlierAmounts: [...bill.earlierAmounts, bill.expectedAmount] };
  return { ...bill, ...draft, schedule, ...amountFields };
}

function findResumeDate({ bill: { schedule }, periods }: ResolvedBill, today: IsoDate): IsoDate {
  if (schedule.firstDueDate >= today) return schedule.firstDueDate;
  if (schedule.unit === 'month') return findDueDateFrom(schedule, today);
  const lastRecharge = periods.at(-1);
  const planEnd = lastRecharge ? getPlanEnd(schedule, lastRecharge) : today;
  return planEnd > today ? planEnd : today;
}

/** Tracking starts again from the next due date, so that the pause leaves nothing overdue. */
export function applyResume(resolvedBill: ResolvedBill, today: IsoDate): Bill {
  const { bill } = resolvedBill;
  const firstDueDate = findResumeDate(resolvedBill, today);
  return { ...bill, active: true, schedule: { ...bill.schedule, firstDueDate } };
}

/** A decision is orphaned when a new schedule has no period in its month. */
export function isOrphaned({ scheduledDate }: BillPeriod, schedule: Schedule): boolean {
  const month = getMonth(scheduledDate);
  return schedule.unit === 'month' && getMonth(findDueDateFrom(schedule, `${month}-01`)) !== month;
}
