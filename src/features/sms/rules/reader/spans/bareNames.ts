// A bare name has no preposition or label before it, so its role comes from where it stands.
import {
  BREAKS,
  createTagSet,
  getGapBefore,
  getToken,
  skipForward,
  type TokenizedText,
  type TokenRange,
} from '../tokens/token';
import { isCapitalized } from './names';

/** How the message introduces a name. A `line` is a name on a line of its own. */
export type PartyRole =
  'at' | 'to' | 'from' | 'by' | 'for' | 'on' | 'label' | 'narration' | 'line' | 'bare';

/** A bare name may begin after one of these. */
export const BARE_NAME_PRECEDERS = createTagSet(
  ...BREAKS,
  'and',
  'your',
  'of',
  'money',
  'date',
  'time',
  'mask',
);
const FOLLOWERS = createTagSet(...BREAKS, 'figureLabel', 'referenceLabel');
const AUXILIARIES = createTagSet('auxiliary');
const MAX_DEBIT_DISTANCE = 12;

/** The role of a name that is the subject of a verb: "Acme credited", "Asha has sent". */
function findSubjectRole({ tokens }: TokenizedText, { start, end }: TokenRange): PartyRole | null {
  const verb = getToken(tokens, skipForward(tokens, end - 1, AUXILIARIES));
  if (verb.text === 'credited') {
    const followsDebit = tokens
      .slice(Math.max(0, start - MAX_DEBIT_DISTANCE), start)
      .some(({ text }) => text === 'debited');
    return followsDebit ? 'to' : null;
  }
  if (!BREAKS.has(getToken(tokens, start - 1).tag)) return null;
  if (verb.text === 'refund') return 'from';
  if (verb.tag !== 'generalVerb' || getToken(tokens, end - 1).term !== null) return null;
  return verb.text === 'received' ? 'to' : 'from';
}

/** Null when the words in `range` are probably not a name. */
export function findBareNameRole(message: TokenizedText, range: TokenRange): PartyRole | null {
  const { text, tokens } = message;
  const previous = getToken(tokens, range.start - 1);
  const first = getToken(tokens, range.start);
  const next = getToken(tokens, range.end);
  if (previous.tag === 'lineBreak' && next.tag === 'lineBreak') {
    const isSignature =
      getGapBefore(message, range.start).includes('-') || range.end === tokens.length - 1;
    return isSignature ? null : 'line';
  }
  if (first.tag !== 'handle' && !isCapitalized(text, first)) {
    return previous.tag === 'comma' && next.text === 'credited'
      ? findSubjectRole(message, range)
      : null;
  }
  if (next.tag === 'bill') return 'for';
  // "A/c XX1234 of Asha Rao"
  if (previous.tag === 'of')
    return getToken(tokens, range.start - 2).tag === 'mask' ? 'label' : null;
  if (previous.tag === 'your') return null;
  return (
    findSubjectRole(message, range) ??
    (previous.tag !== 'stop' && FOLLOWERS.has(next.tag) ? 'bare' : null)
  );
}
