import type { ParsedMessage } from '../parseMessage';
import type { IgnoredReason } from '../reading';
import { hasTag, TagSet, type Tag, type Token } from '../tokens/token';
import type { Movement } from './findMovement';
import { hasAdvice } from './hasEvidence';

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
const CUES_IN_LATER_SENTENCES = new TagSet(
  'future',
  'pending',
  'due',
  'request',
  'hold',
  'conversion',
);
const CLAUSE_ENDS = new TagSet('stop', 'lineBreak', 'comma', 'and', 'figureLabel');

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
function isFailure(message: ParsedMessage, { verbs, keywords }: Movement): boolean {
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
  return message.keywords.find((cue) => {
    if (cue.sentence > movement.lastSentence) return !isSuccess && CUES_IN_LATER_SENTENCES.has(cue);
    // "Enjoy your meal! Your payment of…"
    const isGreeting = cue.tag === 'offer' && cue.sentence < movement.firstSentence && isDisputable;
    return REASONS.has(cue.tag) && !isGreeting && !(isSuccess && isPurpose(cue, movement));
  });
}

/** "Refund initiated", or "Your refund is processed. It will be credited in 5 days." */
function isPromisedCredit({ keywords }: ParsedMessage, movement: Movement): boolean {
  return (
    movement.keywords.some(({ meaning }) => meaning.direction === 'credit') &&
    (hasTag(movement.keywords, 'initiated') ||
      (hasTag(keywords, 'future') && hasTag(keywords, 'verb')))
  );
}

/** Why the movement is not a transaction, or null when nothing in the wording says so. */
export function findObjection(message: ParsedMessage, movement: Movement): IgnoredReason | null {
  if (isFailure(message, movement)) return 'failed';
  const verb = movement.verbs[0];
  const cue = verb === undefined ? findNounCue(message, movement) : findVerbCue(movement, verb);
  if (cue !== undefined) return REASONS.get(cue.tag) ?? null;
  if (verb === undefined) return isPromisedCredit(message, movement) ? 'notYetMoved' : null;
  // In "Biller added for Rs 5,000", what was added is not the money.
  const addsOtherThing = verb.text === 'added' && verb.next.end < movement.amount.token.start;
  return addsOtherThing ? 'notice' : null;
}
