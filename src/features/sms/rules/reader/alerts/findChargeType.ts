import type { ChargeType } from '../../../../../model/records/transaction';
import { hasParty, type Movement } from '../movement/findMovement';
import type { ParsedMessage } from '../parseMessage';
import type { Token } from '../tokens/token';

/** Which of the issuer's own charges the amount is, judged by the words in `descriptors`. */
export function findChargeType(
  { figures }: ParsedMessage,
  movement: Movement,
  descriptors: readonly Token[],
): ChargeType | null {
  const charge = descriptors.find(({ meaning }) => meaning.chargeType);
  const chargeType = charge?.meaning.chargeType;
  if (charge === undefined || chargeType === undefined) return null;
  // "School Fee" and "GST Challan" are payees.
  if (charge.tag === 'name' && ['fee', 'fees', 'gst', 'int'].includes(charge.text)) return null;

  const amountStart = movement.amount.token.start;
  const hasPayee = hasParty(movement, 'at', 'to');
  if (charge.start < amountStart) return hasPayee && chargeType === 'other' ? null : chargeType;
  // After the amount, a charge may have its own figure: "sent to Asha, charges Rs 5".
  const isSeparateCharge =
    movement.parties.some(
      ({ role, last }) => (role === 'at' || role === 'to') && last.end < charge.start,
    ) ||
    figures.some(
      ({ token }) =>
        token === charge.next || (token === charge.next.next && charge.next.tag === 'of'),
    );
  return isSeparateCharge ? null : chargeType;
}
