import type { ParsedMessage } from '../parseMessage';
import type { IgnoredReason } from '../reading';
import { hasTag, TagSet, type Tag, type Token } from '../tokens/token';
import type { Movement } from './findMovement';
import { hasAdvice, hasBalance } from './details';
import { isFailure } from './isFailure';

const REASONS = new Map<Tag, IgnoredReason>([
  ['not', 'failed'],
  ['future', 'notYetMoved'],
  ['pending', 'notYetMoved'],
  ['due', 'notYetMoved'],
  ['request', 'request'],
  ['hold', 'hold'],
  ['offer', 'offer'],
  ['conversion', 'offer'],
  ['expiry', 'offer'],
  ['code', 'oneTimeCode'],
  ['setup', 'notice'],
  ['statement', 'notice'],
  ['summary', 'notice'],
]);

// The weaker the wording of the movement, the more cues count against it.
const CUES_BEFORE_VERB = new TagSet('offer');
const CUES_AFTER_VERB = new TagSet('future', 'pending', 'conversion');
const CUES_BEFORE_GENERAL_VERB = new TagSet(
  'offer',
  'request',
  'hold',
  'code',
  'statement',
  'pending',
  'summary',
);
const CUES_AFTER_GENERAL_VERB = new TagSet(
  'future',
  'pending',
  'conversion',
  'hold',
  'request',
  'summary',
);
const CUES_AFTER_POSTING = new TagSet('pending', 'hold');
const CUES_AFTER_NOUN = new TagSet('future', 'pending', 'due', 'request', 'hold', 'conversion');
const CLAUSE_ENDS = new TagSet('stop', 'lineBreak', 'comma', 'and', 'figureLabel');

/** In "payment of Rs 500 towards your statement received", the statement is not the subject. */
function isPurpose(cue: Token, { amount }: Movement): boolean {
  return (cue.tag === 'statement' || cue.tag === 'due') && cue.start > amount.token.start;
}

function findVerbCue(movement: Movement, verb: Token): Token | undefined {
  const isGeneral = verb.tag === 'generalVerb';
  const last = verb.start > movement.amount.token.start ? verb : movement.amount.token;
  // In "Rs 500 spent at Acme is eligible for EMI", the last predicate of the clause decides.
  let clauseEnd = last;
  while (!CLAUSE_ENDS.has(clauseEnd.next)) clauseEnd = clauseEnd.next;

  const cuesBefore = isGeneral ? CUES_BEFORE_GENERAL_VERB : CUES_BEFORE_VERB;
  const cuesAfter = isGeneral ? CUES_AFTER_GENERAL_VERB : CUES_AFTER_VERB;
  return movement.keywords.find((cue) => {
    if (cue.sentence < movement.firstSentence || cue.start > clauseEnd.start) return false;
    if (cue.tag === 'summary' && verb.text === 'spent') return true;
    return (cue.start < last.start ? cuesBefore : cuesAfter).has(cue) && !isPurpose(cue, movement);
  });
}

function findNounCue(message: ParsedMessage, movement: Movement): Token | undefined {
  const isSuccess = hasTag(movement.keywords, 'success');
  const isDisputable = hasAdvice(message, 'dispute');
  const laterCues =
    isDisputable || hasBalance(message) || message.reference !== null
      ? CUES_AFTER_POSTING
      : CUES_AFTER_NOUN;
  return message.keywords.find((cue) => {
    if (cue.sentence > movement.lastSentence) return !isSuccess && laterCues.has(cue);
    // "Enjoy your meal! Your payment of…"
    const isGreeting = cue.tag === 'offer' && cue.sentence < movement.firstSentence && isDisputable;
    return REASONS.has(cue.tag) && !isGreeting && !(isSuccess && isPurpose(cue, movement));
  });
}

/** "Refund initiated", or "Your refund is processed. It will be credited in 5 days." */
function isPromisedCredit(message: ParsedMessage, { keywords }: Movement): boolean {
  if (!keywords.some(({ meaning }) => meaning.direction === 'credit') || hasBalance(message))
    return false;
  return (
    hasTag(keywords, 'initiated') ||
    (hasTag(message.keywords, 'future') && hasTag(message.keywords, 'verb'))
  );
}

/** In "Mandate for Rs 500 approved", the mandate was approved and no payment. */
function isMandateRegistration({ keywords, amount }: Movement): boolean {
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

/** Why the movement is not a transaction, or null when nothing in the wording says so. */
export function findObjection(message: ParsedMessage, movement: Movement): IgnoredReason | null {
  if (isFailure(message, movement)) return 'failed';
  if (isMandateRegistration(movement)) return 'notice';
  const verb = movement.verbs[0];
  const cue = verb === undefined ? findNounCue(message, movement) : findVerbCue(movement, verb);
  if (cue !== undefined) return REASONS.get(cue.tag) ?? null;
  if (verb === undefined) return isPromisedCredit(message, movement) ? 'notYetMoved' : null;
  // In "Biller added for Rs 5,000", what was added is not the money.
  const addsOtherThing = verb.text === 'added' && verb.next.end < movement.amount.token.start;
  return addsOtherThing ? 'notice' : null;
}
