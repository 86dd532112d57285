import type { ParsedMessage } from '../parseMessage';
import type { IgnoredReason } from '../reading';
import { BREAKS, createTagSet, getToken, hasTag, type Tag, type Token } from '../tokens/token';
import type { Movement } from './findMovement';

const REASONS = new Map<Tag, IgnoredReason>([
  ['failure', 'failed'],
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
const CUES_BEFORE_VERB = createTagSet('offer');
const CUES_BEFORE_GENERAL_VERB = createTagSet(
  'offer',
  'request',
  'hold',
  'code',
  'statement',
  'pending',
);
const CUES_AFTER_VERB = createTagSet('future', 'pending', 'conversion');
const CUES_AFTER_GENERAL_VERB = createTagSet('future', 'pending', 'conversion', 'hold', 'request');
const CUES_IN_LATER_SENTENCES = createTagSet(
  'future',
  'pending',
  'due',
  'request',
  'hold',
  'conversion',
);

function findCue(
  tokens: readonly Token[],
  cues: Pick<ReadonlySet<Tag>, 'has'>,
): IgnoredReason | null {
  const cue = tokens.find(({ tag }) => cues.has(tag));
  return cue === undefined ? null : (REASONS.get(cue.tag) ?? null);
}

function findClauseEnd(tokens: readonly Token[], index: number): number {
  let end = index;
  for (let { tag } = getToken(tokens, end); !BREAKS.has(tag); { tag } = getToken(tokens, ++end)) {
    if (tag === 'and' || tag === 'figureLabel') break;
  }
  return end;
}

/** A failed payment moves no money, but its refund does, and so does the fee for it. */
function isFailure(tokens: readonly Token[], { verbIndexes, range }: Movement): boolean {
  const failureIndex = tokens.findIndex(({ tag }) => tag === 'failure');
  if (failureIndex < 0) return false;
  const isCharge = tokens.slice(range.start, range.end).some(({ term }) => term?.chargeType);
  return !verbIndexes.some((index) => {
    const { tag, term } = getToken(tokens, index);
    // "The cheque deposited on Monday was returned."
    const isOverruled =
      failureIndex > index && getToken(tokens, failureIndex - 1).tag === 'auxiliary';
    if (term?.kind === 'refund') return true;
    return tag === 'verb' && (term?.direction === 'credit' ? !isOverruled : isCharge);
  });
}

function findVerbObjection(
  { tokens }: ParsedMessage,
  movement: Movement,
  verbIndex: number,
): IgnoredReason | null {
  const verb = getToken(tokens, verbIndex);
  const isGeneral = verb.tag === 'generalVerb';
  const lastIndex = Math.max(verbIndex, movement.amount.index);
  const before = tokens.slice(movement.range.start, lastIndex);
  // In "Rs 500 spent at Acme is eligible for EMI", the last predicate of the clause decides.
  const after = tokens.slice(lastIndex, findClauseEnd(tokens, lastIndex));
  const mayBeTotal = isGeneral || verb.text === 'spent';
  if (mayBeTotal && (hasTag(before, 'summary') || hasTag(after, 'summary'))) return 'notice';
  // "Biller added for Rs 5,000"
  if (verb.text === 'added' && movement.amount.index > verbIndex + 2) return 'notice';
  return (
    findCue(before, isGeneral ? CUES_BEFORE_GENERAL_VERB : CUES_BEFORE_VERB) ??
    findCue(after, isGeneral ? CUES_AFTER_GENERAL_VERB : CUES_AFTER_VERB)
  );
}

function findNounObjection({ tokens }: ParsedMessage, { range }: Movement): IgnoredReason | null {
  const lead = tokens.slice(0, range.end);
  const reason = findCue(lead, REASONS);
  if (reason !== null) return reason;
  const rest = tokens.slice(range.end);
  if (!hasTag(lead, 'success')) return findCue(rest, CUES_IN_LATER_SENTENCES);
  // "Your refund is processed. It will be credited in 5 days."
  const isCreditPromised =
    lead.some(({ term }) => term?.direction === 'credit') &&
    hasTag(rest, 'future') &&
    hasTag(rest, 'verb');
  return isCreditPromised ? 'notYetMoved' : null;
}

/** Why the movement is not a transaction, or null when nothing in the wording says so. */
export function findObjection(message: ParsedMessage, movement: Movement): IgnoredReason | null {
  if (isFailure(message.tokens, movement)) return 'failed';
  const verbIndex = movement.verbIndexes[0];
  return verbIndex === undefined
    ? findNounObjection(message, movement)
    : findVerbObjection(message, movement, verbIndex);
}
