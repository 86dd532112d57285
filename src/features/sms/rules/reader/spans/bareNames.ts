// A bare name has no preposition or label before it, so its role comes from where it stands.
import { BREAKS, getGapBefore, TagSet, type Token } from '../tokens/token';
import { isCapitalized } from './names';
import type { PartyRole } from './party';

const FOLLOWERS = new TagSet('stop', 'lineBreak', 'comma', 'figureLabel', 'referenceLabel');
const AUXILIARIES = new TagSet('auxiliary');
const MAX_DEBIT_DISTANCE = 12;

function followsDebit(first: Token): boolean {
  let token = first;
  for (let count = 0; count < MAX_DEBIT_DISTANCE && token.text !== 'debited'; count++)
    token = token.previous;
  return token.text === 'debited';
}

/** The role of a name that is the subject of a verb: "Acme credited", "Asha has sent". */
function findSubjectRole(first: Token, last: Token): PartyRole | null {
  const verb = AUXILIARIES.skipAfter(last);
  if (verb.text === 'credited') return followsDebit(first) ? 'to' : null;
  if (!BREAKS.has(first.previous)) return null;
  if (verb.text === 'refund') return 'from';
  if (verb.tag !== 'generalVerb' || (last.tag !== 'word' && last.tag !== 'handle')) return null;
  return verb.text === 'received' ? 'to' : 'from';
}

/** On the line after a time, punctuation may cut the name short: "Acme, Inc". */
function isOwnLine({ previous }: Token, { next }: Token): boolean {
  if (previous.tag !== 'lineBreak') return false;
  return previous.previous.tag === 'time' ? BREAKS.has(next) : next.tag === 'lineBreak';
}

/** Null when the tokens from `first` to `last` are probably not a name. */
export function findBareNameRole(text: string, first: Token, last: Token): PartyRole | null {
  const { previous } = first;
  const { next } = last;
  const endsMessage = next.isBoundary || (BREAKS.has(next) && next.next.isBoundary);
  const isSignature =
    endsMessage && (BREAKS.has(previous) || getGapBefore(text, first).includes('-'));
  if (isSignature) return null;
  if (isOwnLine(first, last)) return 'line';

  if (first.tag !== 'handle' && !isCapitalized(text, first)) {
    return previous.tag === 'comma' && next.text === 'credited'
      ? findSubjectRole(first, last)
      : null;
  }
  if (next.tag === 'bill') return 'for';
  // "A/c XX1234 of Asha Rao"
  if (previous.tag === 'of')
    return ['mask', 'account'].includes(previous.previous.tag) ? 'label' : null;
  if (previous.tag === 'your') return null;
  return (
    findSubjectRole(first, last) ?? (!BREAKS.has(previous) && FOLLOWERS.has(next) ? 'bare' : null)
  );
}
