import { NAME_ABBREVIATIONS } from '../../../data/vocabulary/grammarTerms';
import { getGapBefore, PREPOSITIONS, TagSet, type Token } from '../tokens/token';

const MAX_NAME_TOKENS = 9;
const MAX_NAME_NUMBER_DIGITS = 5;

/** Tokens that are never part of a name. */
const NAME_TERMINATORS = new TagSet(
  'lineBreak',
  'comma',
  'money',
  'date',
  'time',
  'mask',
  'name',
  'auxiliary',
  'your',
  'not',
  'verb',
  'generalVerb',
  'initiated',
  'failure',
  'pending',
  'conversion',
  'referenceLabel',
  'beneficiary',
);
/** Labels end a name when their value follows: "Bal Rs 10", but not "New Balance on…". */
const LABELS = new TagSet(
  'figureLabel',
  'amountLabel',
  'numberLabel',
  'otherIdLabel',
  'consumerLabel',
  'partyLabel',
  'account',
  'channel',
  'noun',
  'bill',
  'mandate',
  'due',
);
const LABEL_FILLERS = new TagSet('auxiliary', 'of', 'numberLabel', 'otherIdLabel', 'amountLabel');
const VALUES = new TagSet('money', 'number', 'identifier', 'mask', 'handle', 'referenceLabel');
/** These belong to a name only when more of it follows: "Success Books", "Will Power Gym". */
const LEADING_KEYWORDS = new TagSet('success', 'narrationLabel', 'future', 'prose');

export function isCapitalized(text: string, token: Token): boolean {
  return text.charCodeAt(token.start) !== token.text.charCodeAt(0);
}

function isUpperCase(text: string, token: Token): boolean {
  return isCapitalized(text, token) && !/[a-z]/.test(text.slice(token.start, token.end));
}

/** The full stops of "R.K. Stores", "Pvt. Ltd" and "Amazon.in". */
function isStopWithinName({ text, previous, next }: Token): boolean {
  if (text !== '.') return false;
  if (next.start === previous.end + 1) return next.tag === 'word' || next.text === 'in';
  return (
    next.tag === 'word' && (previous.text.length === 1 || NAME_ABBREVIATIONS.has(previous.text))
  );
}

function isNameToken(text: string, token: Token): boolean {
  const { tag, next } = token;
  if (tag === 'word' || tag === 'identifier' || tag === 'issuer') return true;
  if (tag === 'stop') return isStopWithinName(token);
  if (tag === 'number') {
    return (
      token.text.length <= MAX_NAME_NUMBER_DIGITS &&
      !/[.,]/.test(token.text) &&
      next.word.currency === null
    );
  }
  if (tag === 'link' || NAME_TERMINATORS.has(token)) return false;

  const precedesName = next.tag === 'word' || next.text === 'the';
  if (tag === 'of' || tag === 'and') return precedesName && isCapitalized(text, next);
  if (PREPOSITIONS.has(token))
    return text[token.start - 1] === '.' || (precedesName && isUpperCase(text, token));
  // Banks write their own wording in lower case, so only a capitalized keyword can be a name's.
  if (!isCapitalized(text, token)) return false;
  if (tag === 'prose' && isUpperCase(text, token)) return text[token.end] !== ':';
  if (LEADING_KEYWORDS.has(token)) return precedesName && text[token.end] === ' ';
  return !LABELS.has(token) || !VALUES.has(LABEL_FILLERS.skipAfter(token));
}

/** The tokens of the name that begins at `first`. Empty when none does. */
export function listNameTokens(text: string, first: Token, fieldSeparator: RegExp): Token[] {
  if (first.tag === 'handle' || (first.tag === 'link' && !first.text.startsWith('http')))
    return [first];
  const tokens: Token[] = [];
  for (let token = first; isNameToken(text, token); token = token.next) {
    if (tokens.push(token) > MAX_NAME_TOKENS) return [];
    const gap = getGapBefore(text, token.next);
    if (gap === ' ') continue;
    const precedesSignature = token.next.tag === 'issuer' && gap.includes('-');
    if (precedesSignature || fieldSeparator.test(gap)) break;
  }
  return tokens;
}
