import type { ParsedMessage } from '../parseMessage';
import type { Movement } from './findMovement';
import { isRemark } from './isRemark';

/** A failed payment moves no money, but its refund does, and so does the fee for it. */
export function isFailure(message: ParsedMessage, movement: Movement): boolean {
  const { verbs, keywords } = movement;
  // "Declined charges" names a fee.
  const failure = message.keywords.find(
    ({ tag, next }) => tag === 'failure' && next.meaning.chargeType === undefined,
  );
  if (failure === undefined) return false;
  if (verbs[0]?.tag !== 'verb') return true;
  if (
    verbs.some(({ meaning }) => meaning.kind === 'refund') ||
    isRemark(message, movement, failure)
  )
    return false;

  const credit = verbs.find(({ meaning }) => meaning.direction === 'credit');
  if (credit === undefined) return !keywords.some(({ meaning }) => meaning.chargeType);
  // "The cheque deposited on Monday was returned."
  return failure.start > credit.start && failure.previous.tag === 'auxiliary';
}
