import { getMonth } from '../../../model/dates';
import { BILL_TYPES } from '../data/billTypes';
import type { Payment } from './billFacts';
import { EVIDENCE_ORDER, findEvidence } from './evidence';
import { isPlausibleAmount, isWithinTolerance } from './expectedAmount';
import { findCurrentPeriod } from './findCurrentPeriod';
import { getPaidDate, type Period } from './period';
import { listReferenceAmounts, listTrendAmounts } from './referenceAmounts';
import { countDaysApart, getIntervalDays } from './schedule';
import type { Timeline } from './timeline';

export interface Match {
  period: Period;
  needsConfirmation: boolean;
  /** Compared element by element. The lower rank is the better match. */
  rank: number[];
}

/** Whether `period` is due in a later month than `payment`, with no notice that it was billed. */
function isAdvancePayment(payment: Payment, period: Period, { bill }: Timeline): boolean {
  return (
    bill.schedule.unit === 'month' &&
    period.isTracked &&
    period.notice === null &&
    getMonth(period.dueDate) > getMonth(payment.date)
  );
}

/** A second payment within half an interval may be a duplicate, or for another meter. */
function followsRecentPayment(
  payment: Payment,
  period: Period,
  { bill, periods }: Timeline,
): boolean {
  const previous = periods[periods.indexOf(period) - 1];
  const paidDate = previous ? getPaidDate(previous) : null;
  return (
    paidDate !== null && countDaysApart(paidDate, payment.date) < getIntervalDays(bill.schedule) / 2
  );
}

/** Null when `payment` cannot be for the bill of `timeline`. */
export function proposeMatch(payment: Payment, timeline: Timeline): Match | null {
  const { bill } = timeline;
  const evidence = payment.date >= timeline.historyStart ? findEvidence(payment, timeline) : null;
  if (evidence === null || bill.rejectedPaymentIds.includes(payment.id)) return null;
  const period = findCurrentPeriod(timeline, payment.date);
  if (!period || period.decision) return null;

  const references = listReferenceAmounts(timeline, period, payment);
  // A foreign spend without a rupee value matches on its payee alone.
  const amount = payment.amount ?? references[0] ?? bill.expectedAmount;
  const isExpectedAmount = references.some((reference) =>
    isWithinTolerance(bill, amount, reference),
  );
  const isNamed = evidence === 'consumerNo' || evidence === 'provider';
  if (!isNamed && !isExpectedAmount) return null;

  // A receipt that differs from the biller's own notice may be for a part payment.
  const isAcknowledged = evidence === 'consumerNo' && payment.receipt !== null && !period.notice;
  const isPlausibleHistory = !period.isTracked && isPlausibleAmount(bill, amount);
  const isAdvance = isAdvancePayment(payment, period, timeline);
  const isWeakEvidence =
    evidence === 'hiddenBiller' ||
    evidence === 'otherConsumerNo' ||
    (isAdvance && followsRecentPayment(payment, period, timeline));
  const needsConfirmation =
    isWeakEvidence || !(isExpectedAmount || isAcknowledged || isPlausibleHistory);
  if (needsConfirmation && !period.isTracked) return null;

  const isOwnMeter =
    (period.isTracked && isExpectedAmount) || timeline.meterPaymentIds.includes(payment.id);
  const comparedAmounts = isExpectedAmount
    ? references
    : [...references, ...listTrendAmounts(timeline, period)];
  const rank = [
    Number(evidence !== 'consumerNo'),
    Number(!bill.active),
    Number(needsConfirmation),
    EVIDENCE_ORDER.indexOf(evidence),
    Number(!isOwnMeter),
    // A metered amount varies too much to outweigh another meter's open period.
    Number(isAdvance && BILL_TYPES[bill.type].pricing === 'metered'),
    Math.min(...comparedAmounts.map((other) => Math.abs(amount - other))),
    countDaysApart(payment.date, period.dueDate),
    Number(payment.accountId !== bill.accountId),
  ];
  return { period, needsConfirmation, rank };
}
