// A narration is the bank's packed description of a payment: "UPI/P2M/512345678901/ACME/Pune".
import { createTagSet, getGapBefore, getToken, type TokenizedText } from '../tokens/token';

const SEPARATOR = /[/*:_-]/;
const CODES = createTagSet('channel', 'narrationCode');
const KEYWORDS = createTagSet('noun', 'topic', 'mandate');
const MAX_CODE_COUNT = 8;

export function isNarrationStart(message: TokenizedText, index: number): boolean {
  return (
    CODES.has(getToken(message.tokens, index).tag) && skipNarrationCodes(message, index) > index
  );
}

function isCodeField(message: TokenizedText, index: number): boolean {
  const { tag, text } = getToken(message.tokens, index);
  if (CODES.has(tag) || tag === 'number' || tag === 'mask') return true;
  if (tag === 'identifier') return /\d{4}/.test(text);
  const next = getToken(message.tokens, index + 1);
  const endsField = SEPARATOR.test(getGapBefore(message, index + 1));
  if (KEYWORDS.has(tag)) return endsField || CODES.has(next.tag);
  // A direction letter ("ACH D- ACME"), or a bank's code before the reference.
  return (
    endsField &&
    (text.length === 1 || (text.length === 4 && next.text.length === 12 && next.tag === 'number'))
  );
}

/** The index of the first field that may be a name. It is `start` when no narration begins there. */
export function skipNarrationCodes(message: TokenizedText, start: number): number {
  const { tag } = getToken(message.tokens, start);
  // A terminal pads some names with full stops: "at ..ACME".
  if (tag === 'stop' && getToken(message.tokens, start - 1).tag === 'at') return start + 1;
  if (!CODES.has(tag) && !KEYWORDS.has(tag)) return start;

  let end = start;
  let hasSeparator = false;
  while (end - start < MAX_CODE_COUNT && isCodeField(message, end)) {
    end++;
    hasSeparator ||= SEPARATOR.test(getGapBefore(message, end));
  }
  return hasSeparator ? end : start;
}
