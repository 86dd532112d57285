// A narration is the bank's packed description of a payment: "UPI/P2M/512345678901/ACME/Pune".
import { getGapBefore, type Token } from '../tokens/token';

const SEPARATOR = /[/*:_-]/;
const MAX_CODE_COUNT = 8;

export function isNarrationCode({ tag }: Token): boolean {
  return tag === 'channel' || tag === 'narrationCode';
}

function isKeyword({ tag }: Token): boolean {
  return tag === 'noun' || tag === 'topic' || tag === 'mandate';
}

export function followsSeparator(text: string, token: Token): boolean {
  const gap = getGapBefore(text, token);
  return gap !== ' ' && SEPARATOR.test(gap);
}

function isCodeField(text: string, token: Token): boolean {
  if (isNarrationCode(token) || token.tag === 'mask') return true;
  if (token.tag === 'number') return token.text.length > 3 || followsSeparator(text, token.next);
  if (token.tag === 'identifier') return /\d{4}/.test(token.text);
  const { next } = token;
  if (isKeyword(token)) return isNarrationCode(next) || followsSeparator(text, next);
  // A direction letter ("ACH D- ACME"), or a bank's code before the reference.
  const isBankCode = token.text.length === 4 && next.tag === 'number' && next.text.length === 12;
  return (
    (token.text.length === 1 || isBankCode) && token.tag !== 'stop' && followsSeparator(text, next)
  );
}

/** The first field that may be a name. It is `start` when no narration begins there. */
export function skipNarrationCodes(text: string, start: Token): Token {
  // A terminal may put full stops or its own number before a name: "at ..ACME".
  const isPadding = start.tag === 'stop' || (start.tag === 'number' && start.text.length > 5);
  if (isPadding && start.previous.tag === 'at') return start.next;
  if (!isNarrationCode(start) && !isKeyword(start)) return start;

  let token = start;
  let hasSeparator = false;
  for (let count = 0; count < MAX_CODE_COUNT && isCodeField(text, token); count++) {
    token = token.next;
    hasSeparator ||= followsSeparator(text, token);
  }
  return hasSeparator ? token : start;
}
