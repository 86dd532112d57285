// Wordings that resemble a completed payment, though no money has moved.
import { USUAL_CODE_SHAPE } from '../deliversCode';
import type { ParsedMessage } from '../parseMessage';
import { isCapitalized } from '../spans/names';
import { hasTag, listSentenceTokens, TagSet, type Token } from '../tokens/token';
import { hasAlertOnlyDetail, hasBalance } from './details';
import type { Movement } from './findMovement';

const DESTINATION_FILLERS = new TagSet('to', 'your', 'filler', 'issuer', 'account');
const OBJECT_WORDS = new TagSet(
  'filler',
  'your',
  'number',
  'word',
  'noun',
  'points',
  'figureLabel',
);
const NUMBER_LABELS = new TagSet(
  'account',
  'numberLabel',
  'otherIdLabel',
  'consumerLabel',
  'figureLabel',
);
const CHEQUE_WORDS = ['cheque', 'chq'];

/** "Refund initiated", or "Your refund is processed. It will be credited in 5 days." */
export function isPromisedCredit(message: ParsedMessage, { keywords }: Movement): boolean {
  if (!keywords.some(({ meaning }) => meaning.direction === 'credit') || hasBalance(message))
    return false;
  return (
    hasTag(keywords, 'initiated') ||
    (hasTag(message.keywords, 'future') && hasTag(message.keywords, 'verb'))
  );
}

/** In "Mandate for Rs 500 approved", the mandate was approved and no payment. */
export function isMandateRegistration({ keywords, amount }: Movement): boolean {
  return (
    keywords.some(
      ({ tag, text, start }) =>
        tag === 'mandate' && start < amount.token.start && !text.startsWith('auto'),
    ) &&
    keywords.some(
      ({ text }) => text === 'approved' || text === 'received' || text === 'confirmed',
    ) &&
    !keywords.some(({ tag }) => tag === 'noun' || tag === 'verb')
  );
}

/** "Cheque for Rs 500 deposited. Funds will be available after clearing." */
export function isUnclearedCheque(message: ParsedMessage, verb: Token): boolean {
  return (
    verb.text === 'deposited' &&
    hasTag(message.keywords, 'future') &&
    !hasBalance(message) &&
    listSentenceTokens(verb).some(({ text }) => CHEQUE_WORDS.includes(text))
  );
}

/** "We sent the receipt for Rs 500", "You received 50 points for your txn of Rs 500" */
export function hasOtherObject(
  { text }: ParsedMessage,
  { amount }: Movement,
  verb: Token,
): boolean {
  if (verb.tag !== 'generalVerb') return false;
  const { tag, start, previous: object } = OBJECT_WORDS.skipAfter(verb);
  const introducesAmount = start < amount.token.start && (tag === 'for' || tag === 'generalVerb');
  const isThing =
    object.tag === 'points' ||
    object.meaning.role === 'other' ||
    (object.tag === 'word' && !isCapitalized(text, object));
  return introducesAmount && isThing && verb.text !== 'paid';
}

/** "Biller added for Rs 500", "Perks worth Rs 500 credited", "Rs 500 added to your limit" */
export function isNonCashCredit({ amount, keywords }: Movement, verb: Token): boolean {
  if (verb.meaning.direction !== 'credit') return false;
  const { previous, start } = amount.token;
  if (previous.text === 'worth') return previous.previous.tag === 'word';
  if (verb.text !== 'added') return false;
  const { tag, meaning } = DESTINATION_FILLERS.skipAfter(verb);
  // A fee that is added to a bill is a charge.
  if (tag === 'bill') return !hasTag(keywords, 'noun');
  return verb.next.end < start || meaning.role === 'limit' || meaning.role === 'other';
}

/** A payment that nothing reports as done, then an unexplained six-digit number, awaits that code. */
export function mayAwaitCode(message: ParsedMessage, { amount, keywords }: Movement): boolean {
  if (hasTag(keywords, 'success') || hasAlertOnlyDetail(message)) return false;
  for (let token = amount.token; !token.isBoundary; token = token.next) {
    const isUnexplained =
      token.sentence > amount.token.sentence && !NUMBER_LABELS.has(token.previous);
    if (isUnexplained && USUAL_CODE_SHAPE.test(token.text)) return true;
  }
  return false;
}
