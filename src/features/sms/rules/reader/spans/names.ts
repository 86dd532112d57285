import { NAME_ABBREVIATIONS } from '../../../data/vocabulary/grammarTerms';
import { BREAKS, getGapBefore, PREPOSITIONS, TagSet, type Token } from '../tokens/token';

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
  const precedesWord = next.tag === 'word' || next.text === 'a';
  if (next.start === previous.end + 1)
    return precedesWord || next.tag === 'identifier' || next.text === 'in';
  return precedesWord && (previous.text.length === 1 || NAME_ABBREVIATIONS.has(previous.text));
}

/** "Bank of Goa", "Cards and Payment Services", "A TO Z MART", "Check In Hotels", "Acme.in" */
function isConnectorWithinName(text: string, token: Token): boolean {
  const { tag, next } = token;
  const precedesName = next.tag === 'word' || next.text === 'the';
  if (tag === 'of' || tag === 'and') {
    const precedesNoun = next.tag === 'noun' && next.next.tag === 'word';
    return (precedesName || precedesNoun) && isCapitalized(text, next);
  }
  if (text[token.start - 1] === '.') return true;
  // Card networks end a name with the country code IN.
  if (tag === 'in' && isCapitalized(text, token))
    return precedesName || BREAKS.has(next) || next.tag === 'verb' || next.tag === 'noun';
  return precedesName && isUpperCase(text, token);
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

  if (tag === 'of' || tag === 'and' || PREPOSITIONS.has(token))
    return isConnectorWithinName(text, token);
  // Banks write their own wording in lower case, so only a capitalized keyword can be a name's.
  if (!isCapitalized(text, token)) return false;
  if (tag === 'prose' && isUpperCase(text, token)) return text[token.end] !== ':';
  if (LEADING_KEYWORDS.has(token)) return next.tag === 'word' && text[token.end] === ' ';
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
