import type { Payment } from './billFacts';
import { EVIDENCE_ORDER, findEvidence } from './evidence';
import { isPlausibleAmount, isWithinTolerance } from './expectedAmount';
import { findCurrentPeriod } from './findCurrentPeriod';
import type { Period } from './period';
import { listReferenceAmounts, listTrendAmounts } from './referenceAmounts';
import { countDaysApart } from './schedule';
import type { Timeline } from './timeline';

export interface Match {
  period: Period;
  needsConfirmation: boolean;
  /** Compared element by element. The lower rank is the better match. */
  rank: number[];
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
  const isAdopted = !period.isTracked && isPlausibleAmount(bill, amount);
  const isWeakEvidence = evidence === 'hiddenBiller' || evidence === 'otherConsumerNo';
  const needsConfirmation = isWeakEvidence || !(isExpectedAmount || isAcknowledged || isAdopted);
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
    Math.min(...comparedAmounts.map((other) => Math.abs(amount - other))),
    countDaysApart(payment.date, period.dueDate),
    Number(payment.accountId !== bill.accountId),
  ];
  return { period, needsConfirmation, rank };
}
