import { CURRENCIES } from '../../../data/vocabulary/currencies';
import { NAME_ABBREVIATIONS } from '../../../data/vocabulary/grammarTerms';
import {
  createTagSet,
  getGapBefore,
  getToken,
  isPreposition,
  skipForward,
  type Token,
  type TokenizedText,
} from '../tokens/token';

const MAX_NAME_TOKENS = 9;

/** Tokens that are never part of a name. */
const TERMINATORS = createTagSet(
  ...(['lineBreak', 'comma', 'money', 'date', 'time', 'mask', 'link', 'name'] as const),
  ...(['auxiliary', 'your', 'not', 'prose', 'verb', 'generalVerb', 'initiated'] as const),
  ...(['future', 'failure', 'pending', 'conversion', 'referenceLabel', 'beneficiary'] as const),
);
/** Labels end a name when their value follows: "Bal Rs 10", but not "New Balance on…". */
const LABELS = createTagSet(
  ...(['figureLabel', 'amountLabel', 'numberLabel', 'otherIdLabel', 'consumerLabel'] as const),
  ...(['partyLabel', 'account', 'channel', 'noun', 'bill', 'mandate', 'due'] as const),
);
const LABEL_FILLERS = createTagSet('auxiliary', 'of', 'numberLabel', 'otherIdLabel', 'amountLabel');
const VALUES = createTagSet('money', 'number', 'identifier', 'mask', 'handle', 'referenceLabel');
const CONNECTORS = createTagSet('of', 'and');

export function isCapitalized(text: string, token: Token): boolean {
  return text[token.start] !== token.text[0];
}

function isUpperCase(text: string, token: Token): boolean {
  return !/[a-z]/.test(text.slice(token.start, token.end));
}

/** The full stops of "R.K. Stores", "Pvt. Ltd" and "Amazon.in". */
function isStopWithinName({ tokens }: TokenizedText, index: number): boolean {
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (getToken(tokens, index).text !== '.') return false;
  if (next.start === previous.end + 1) return next.tag === 'word' || next.text === 'in';
  return (
    next.tag === 'word' && (previous.text.length === 1 || NAME_ABBREVIATIONS.has(previous.text))
  );
}

function isNameToken(message: TokenizedText, index: number): boolean {
  const { text, tokens } = message;
  const token = getToken(tokens, index);
  if (token.tag === 'word' || token.tag === 'identifier' || token.tag === 'issuer') return true;
  if (TERMINATORS.has(token.tag)) return false;
  if (token.tag === 'stop') return isStopWithinName(message, index);

  const next = getToken(tokens, index + 1);
  if (token.tag === 'number') return /^\d{1,5}$/.test(token.text) && !CURRENCIES.has(next.text);
  const precedesName = next.tag === 'word' || next.text === 'the';
  if (CONNECTORS.has(token.tag)) return precedesName && isCapitalized(text, next);
  if (isPreposition(token.tag))
    return precedesName && token.text !== '@' && isUpperCase(text, token);
  if (token.tag === 'success' || token.tag === 'narrationLabel') {
    return precedesName && isCapitalized(text, token) && text[token.end] === ' ';
  }
  const hasValue =
    LABELS.has(token.tag) &&
    VALUES.has(getToken(tokens, skipForward(tokens, index, LABEL_FILLERS)).tag);
  // Banks write their own wording in lower case, so a capitalized keyword belongs to the name.
  return !hasValue && (isCapitalized(text, token) || text[token.start - 1] === '.');
}

/** The index after the last token of the name at `start`. It equals `start` when there is none. */
export function findNameEnd(message: TokenizedText, start: number, fieldSeparator: RegExp): number {
  const { tokens } = message;
  const { tag, text } = getToken(tokens, start);
  if (tag === 'handle' || (tag === 'link' && !text.startsWith('http'))) return start + 1;
  let end = start;
  while (isNameToken(message, end)) {
    if (++end - start > MAX_NAME_TOKENS) return start;
    const gap = getGapBefore(message, end);
    if (gap === ' ') continue;
    const isSignature = gap.includes('-') && getToken(tokens, end).tag === 'issuer';
    if (isSignature || fieldSeparator.test(gap)) break;
  }
  return end;
}
