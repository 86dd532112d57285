import type { ParsedMessage } from '../parseMessage';
import type { IgnoredReason } from '../reading';
import { TagSet, type Tag, type Token } from '../tokens/token';
import type { Movement } from './findMovement';
import { hasAdvice, hasBalance } from './details';
import { isFailure } from './isFailure';
import { isRemark } from './isRemark';
import {
  hasOtherObject,
  isMandateRegistration,
  isNonCashCredit,
  isPromisedCredit,
  isUnclearedCheque,
  mayAwaitCode,
} from './nonPayments';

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
const CUES_AFTER_NOUN = new TagSet(
  'future',
  'pending',
  'due',
  'request',
  'hold',
  'conversion',
  'code',
);
const CLAUSE_ENDS = new TagSet('stop', 'lineBreak', 'comma', 'and', 'figureLabel');

/** In "payment of Rs 500 towards your statement received", the statement is not the subject. */
function isPurpose(cue: Token, { amount }: Movement): boolean {
  return (cue.tag === 'statement' || cue.tag === 'due') && cue.start > amount.token.start;
}

function findVerbCue(movement: Movement, verb: Token): Token | undefined {
  if (!movement.keywords.some(({ tag }) => REASONS.has(tag))) return undefined;
  const isGeneral = verb.tag === 'generalVerb';
  const last = verb.start > movement.amount.token.start ? verb : movement.amount.token;
  // In "Rs 500 spent at Acme is eligible for EMI", the last predicate of the clause decides.
  let clauseEnd = last;
  while (!CLAUSE_ENDS.has(clauseEnd.next)) clauseEnd = clauseEnd.next;

  const cuesBefore = isGeneral ? CUES_BEFORE_GENERAL_VERB : CUES_BEFORE_VERB;
  const cuesAfter = isGeneral ? CUES_AFTER_GENERAL_VERB : CUES_AFTER_VERB;
  return movement.keywords.find((cue) => {
    if (cue.sentence < movement.firstSentence || cue.start > clauseEnd.start) return false;
    // "Cashback of Rs 500 for the Acme offer has been credited"
    if (cue.text === 'offer' && !isGeneral && cue.next === verb.previous) return false;
    if (cue.tag === 'summary' && verb.text === 'spent') return true;
    return (cue.start < last.start ? cuesBefore : cuesAfter).has(cue) && !isPurpose(cue, movement);
  });
}

function findNounCue(message: ParsedMessage, movement: Movement): Token | undefined {
  const success = movement.keywords.find(({ tag }) => tag === 'success');
  const isSuccess = success !== undefined;
  const isDisputable = hasAdvice(message, 'dispute');
  const laterCues =
    isDisputable || hasBalance(message) || message.reference !== null
      ? CUES_AFTER_POSTING
      : CUES_AFTER_NOUN;
  return message.keywords.find((cue) => {
    if (cue.sentence > movement.lastSentence) return !isSuccess && laterCues.has(cue);
    // "…has been processed and will reflect in your statement"
    if (isSuccess && cue.start > success.start && cue.next.text === 'reflect') return false;
    // "Enjoy your meal! Your payment of…"
    const isGreeting = cue.tag === 'offer' && cue.sentence < movement.firstSentence && isDisputable;
    return REASONS.has(cue.tag) && !isGreeting && !(isSuccess && isPurpose(cue, movement));
  });
}

/** Why the movement is not a transaction, or null when nothing in the wording says so. */
export function findIgnoredReason(
  message: ParsedMessage,
  movement: Movement,
): IgnoredReason | null {
  if (isFailure(message, movement)) return 'failed';
  if (isMandateRegistration(movement)) return 'notice';
  const verb = movement.verbs[0];
  const cue = verb === undefined ? findNounCue(message, movement) : findVerbCue(movement, verb);
  if (cue !== undefined) {
    const isInNarration = verb?.tag === 'verb' && isRemark(message, movement, cue);
    return isInNarration ? null : (REASONS.get(cue.tag) ?? null);
  }
  if (verb === undefined && mayAwaitCode(message, movement)) return 'oneTimeCode';
  if (verb === undefined) return isPromisedCredit(message, movement) ? 'notYetMoved' : null;
  if (isUnclearedCheque(message, verb)) return 'notYetMoved';
  return isNonCashCredit(movement, verb) || hasOtherObject(message, movement, verb)
    ? 'notice'
    : null;
}
