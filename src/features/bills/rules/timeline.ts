import { getMonth, type IsoDate } from '../../../model/dates';
import type { Bill, Schedule } from '../../../model/records/bill';
import type { BillPeriod } from '../../../model/records/billPeriod';
import type { BillNotice, Payment } from './billFacts';
import { findPeriodNotice } from './dueNotices';
import type { Payee } from './payee';
import { getPaidDate, isSettled, type Period } from './period';
import { addIntervals, countDaysApart, findDueDateFrom, getIntervalDays } from './schedule';

/** One bill's periods, oldest first. Matching extends and fills them in date order. */
export interface Timeline {
  bill: Bill;
  payee: Payee;
  decisions: readonly BillPeriod[];
  /** The payments that `decisions` link, unless discarded or reversed. */
  linkedPayments: readonly Payment[];
  /** The payments that history attributes to this bill's meter. */
  meterPaymentIds: readonly string[];
  notices: readonly BillNotice[];
  historyStart: IsoDate;
  trackingStart: IsoDate;
  periods: Period[];
}

/** Tolerates an edited due day, and a recharge that moved a prepaid plan's later dates. */
export function isSamePeriod(schedule: Schedule, first: IsoDate, second: IsoDate): boolean {
  return schedule.unit === 'month'
    ? getMonth(first) === getMonth(second)
    : countDaysApart(first, second) < getIntervalDays(schedule) / 2;
}

function createPeriod(timeline: Timeline, scheduledDate: IsoDate): Period {
  const { bill, decisions, linkedPayments, trackingStart } = timeline;
  const notice = findPeriodNotice(bill, timeline.notices, scheduledDate);
  const decision = decisions.find((record) =>
    isSamePeriod(bill.schedule, record.scheduledDate, scheduledDate),
  )?.decision;
  const payment =
    decision?.kind === 'linked' ? linkedPayments.find(({ id }) => id === decision.paymentId) : null;
  const isLinkBroken = payment === undefined;
  return {
    scheduledDate,
    dueDate: notice?.dueDate ?? scheduledDate,
    isTracked:
      bill.active && scheduledDate >= bill.schedule.firstDueDate && scheduledDate >= trackingStart,
    notice,
    decision: isLinkBroken ? null : (decision ?? null),
    payment: payment ?? null,
    needsConfirmation: false,
  };
}

/** An early recharge is queued behind the running plan. A late one starts when it is paid. */
export function getPlanEnd(schedule: Schedule, period: Period): IsoDate {
  const { scheduledDate } = period;
  const paidDate = getPaidDate(period) ?? scheduledDate;
  return addIntervals(schedule, paidDate > scheduledDate ? paidDate : scheduledDate, 1);
}

/** Null while a prepaid plan awaits its recharge: missed recharges do not pile up. */
function getNextScheduledDate({
  bill: { schedule },
  periods,
  historyStart,
}: Timeline): IsoDate | null {
  const period = periods.at(-1);
  if (!period) return findDueDateFrom(schedule, historyStart);
  const { scheduledDate } = period;
  if (schedule.unit === 'month' || scheduledDate < schedule.firstDueDate) {
    return addIntervals(schedule, scheduledDate, 1);
  }
  return period.isTracked && !isSettled(period) ? null : getPlanEnd(schedule, period);
}

/** Appends periods until `isComplete` accepts the last one. */
export function extendTimeline(timeline: Timeline, isComplete: (last: Period) => boolean): void {
  let lastPeriod = timeline.periods.at(-1);
  while (!lastPeriod || !isComplete(lastPeriod)) {
    const scheduledDate = getNextScheduledDate(timeline);
    if (scheduledDate === null) return;
    lastPeriod = createPeriod(timeline, scheduledDate);
    timeline.periods.push(lastPeriod);
  }
}
