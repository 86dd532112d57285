import type { Payment } from './billFacts';
import { isSameConsumerNo } from './payee';
import { isBillerHidden } from './receipts';
import type { Timeline } from './timeline';

/** What ties a payment to a bill, strongest first. */
export const EVIDENCE_ORDER = [
  'consumerNo',
  'provider',
  'linkedMerchant',
  'hiddenBiller',
  'otherConsumerNo',
] as const;
type Evidence = (typeof EVIDENCE_ORDER)[number];

export function findEvidence(
  payment: Payment,
  { bill, payee, linkedPayments }: Timeline,
): Evidence | null {
  const isOwnReceipt =
    payment.receipt && isSameConsumerNo(payment.receipt.consumerNo, bill.consumerNo);
  // One connection can have two numbers, such as a meter number and an account id.
  if (isOwnReceipt === false) return payee.isNamedBy(payment) ? 'otherConsumerNo' : null;
  if (isOwnReceipt ?? payee.hasConsumerNoIn(payment.text)) return 'consumerNo';
  if (payee.isNamedBy(payment)) return 'provider';
  if (isBillerHidden(payment)) return 'hiddenBiller';
  const wasLinkedBefore = linkedPayments.some(
    ({ merchantKey }) => merchantKey === payment.merchantKey,
  );
  return wasLinkedBefore && payment.merchantKey !== '' ? 'linkedMerchant' : null;
}
