import type { ParsedMessage } from '../parseMessage';
import type { Token } from '../tokens/token';
import type { Movement } from './findMovement';

/** The payer's own remark ends a narration: "UPI/Asha/cancelled ticket". */
function isRemark({ parties }: ParsedMessage, token: Token): boolean {
  return (
    token.previous.tag !== 'auxiliary' &&
    parties.some(
      ({ role, last }) =>
        role === 'narration' && last.sentence === token.sentence && last.end < token.start,
    )
  );
}

/** A failed payment moves no money, but its refund does, and so does the fee for it. */
export function isFailure(message: ParsedMessage, { verbs, keywords }: Movement): boolean {
  const failure = message.keywords.find(({ tag }) => tag === 'failure');
  if (failure === undefined) return false;
  if (verbs[0]?.tag !== 'verb') return true;
  if (verbs.some(({ meaning }) => meaning.kind === 'refund') || isRemark(message, failure))
    return false;

  const credit = verbs.find(({ meaning }) => meaning.direction === 'credit');
  if (credit === undefined) return !keywords.some(({ meaning }) => meaning.chargeType);
  // "The cheque deposited on Monday was returned."
  return failure.start > credit.start && failure.previous.tag === 'auxiliary';
}
