import type { Payment } from './billFacts';
import { isPlausibleAmount, isWithinTolerance } from './expectedAmount';
import { findCurrentPeriod } from './findCurrentPeriod';
import { isSameConsumerNo } from './payee';
import type { Period } from './period';
import { isBillerHidden } from './receipts';
import { listReferenceAmounts, listTrendAmounts } from './referenceAmounts';
import { countDaysApart } from './schedule';
import type { Timeline } from './timeline';

/** What ties a payment to a bill, strongest first. */
const EVIDENCE_ORDER = ['consumerNo', 'provider', 'linkedMerchant', 'hiddenBiller'] as const;
type Evidence = (typeof EVIDENCE_ORDER)[number];

export interface Match {
  period: Period;
  needsConfirmation: boolean;
  /** Compared element by element. The lower rank is the better match. */
  rank: number[];
}

function findEvidence(
  payment: Payment,
  { bill, payee, linkedPayments }: Timeline,
): Evidence | null {
  const isOwnReceipt =
    payment.receipt && isSameConsumerNo(payment.receipt.consumerNo, bill.consumerNo);
  if (isOwnReceipt === false) return null;
  if (isOwnReceipt ?? payee.hasConsumerNoIn(payment.text)) return 'consumerNo';
  if (payee.isNamedBy(payment)) return 'provider';
  if (isBillerHidden(payment)) return 'hiddenBiller';
  const wasLinkedBefore = linkedPayments.some(
    ({ merchantKey }) => merchantKey === payment.merchantKey,
  );
  return wasLinkedBefore && payment.merchantKey !== '' ? 'linkedMerchant' : null;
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

  const isAcknowledged = evidence === 'consumerNo' && payment.receipt !== null && !period.notice;
  const isAdopted = !period.isTracked && isPlausibleAmount(bill, amount);
  const needsConfirmation =
    evidence === 'hiddenBiller' || !(isExpectedAmount || isAcknowledged || isAdopted);
  if (needsConfirmation && !period.isTracked) return null;

  const comparedAmounts = isExpectedAmount
    ? references
    : [...references, ...listTrendAmounts(timeline, period)];
  const rank = [
    Number(evidence !== 'consumerNo'),
    Number(!bill.active),
    Number(needsConfirmation),
    EVIDENCE_ORDER.indexOf(evidence),
    Math.min(...comparedAmounts.map((other) => Math.abs(amount - other))),
    countDaysApart(payment.date, period.dueDate),
    Number(payment.accountId !== bill.accountId),
  ];
  return { period, needsConfirmation, rank };
}
