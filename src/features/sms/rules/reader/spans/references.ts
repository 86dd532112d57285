import { TagSet, type Token, type TokenizedText } from '../tokens/token';
import { followsSeparator } from './narrations';

/** Excludes a branch's IFSC and a placeholder of zeros. */
const REFERENCE_SHAPE = /^(?![a-z]{4}0[a-z\d]{6}$|0+$)[a-z\d]{6,35}$/;
/** The 12 digits of UPI and IMPS, or the UTR of NEFT and RTGS. Excludes a toll-free number. */
const NETWORK_REFERENCE_SHAPE = /^(?!18[06]0\d{7}$)(?:\d{11,12}|[a-z]{1,6}\d{3}[a-z\d]{7,15})$/;
/** Other narrations, such as those of ACH, hold a loan or folio number that every payment repeats. */
const NETWORKS = new Set(['upi', 'bhim', 'imps', 'neft', 'neftinward', 'rtgs', 'p2m', 'p2a']);
/** Every payment repeats a "Loan Ref". A payee's name may end in one of these words too. */
const CONTRACT_WORDS = ['loan', 'policy', 'folio', 'customer', 'bill', 'biller'];

const LABEL_FILLERS = new TagSet('auxiliary', 'numberLabel', 'lineBreak');
const OTHER_NUMBER_LABELS = new TagSet('account', 'numberLabel', 'otherIdLabel', 'consumerLabel');

function hasReferenceLabel(token: Token): boolean {
  const label = LABEL_FILLERS.skipBefore(token);
  if (label.tag === 'referenceLabel')
    return (
      !CONTRACT_WORDS.includes(label.previous.text) || NETWORK_REFERENCE_SHAPE.test(token.text)
    );
  // "Txn ID 123456", "transaction number 123456", "txn# 123456"
  const noun = label.text === 'id' ? label.previous : label;
  return noun.tag === 'noun' && noun.text.startsWith('t');
}

function isNarrationField(text: string, token: Token, followsNetwork: boolean): boolean {
  if (text[token.end] === '/' && NETWORKS.has(token.next.text)) return true;
  const { previous } = token;
  return (
    followsNetwork &&
    (previous.tag === 'channel' ||
      (!OTHER_NUMBER_LABELS.has(previous) && followsSeparator(text, token)))
  );
}

/**
 * Finds the number that identifies this one payment. A wrong one would merge different payments,
 * so it needs a label, or a payment network's format and a position in that network's narration.
 */
export function findReference({ text, first }: TokenizedText): string | null {
  let unlabelled: string | null = null;
  let networkSentence = -1;
  for (let token = first; !token.isBoundary; token = token.next) {
    const { tag } = token;
    if ((tag === 'channel' || tag === 'narrationCode') && NETWORKS.has(token.text))
      networkSentence = token.sentence;
    if ((tag !== 'number' && tag !== 'identifier') || !REFERENCE_SHAPE.test(token.text)) continue;

    if (hasReferenceLabel(token)) return text.slice(token.start, token.end);
    if (
      NETWORK_REFERENCE_SHAPE.test(token.text) &&
      isNarrationField(text, token, token.sentence === networkSentence)
    ) {
      unlabelled ??= text.slice(token.start, token.end);
    }
  }
  return unlabelled;
}
