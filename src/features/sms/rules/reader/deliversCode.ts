import { BREAKS, PREPOSITIONS, TagSet, type Token } from './tokens/token';

const CODE_FILLERS = new TagSet('comma', 'lineBreak', 'filler', 'numberLabel');
const CODE_NAME_MODIFIERS = new TagSet(
  'your',
  'filler',
  'word',
  'issuer',
  'account',
  'channel',
  'noun',
  'topic',
);
const LABEL_FILLERS = new TagSet('auxiliary', 'numberLabel');
/** A number after one of these is an account, a figure, a reference or a phone number. */
const NUMBER_LABELS = new TagSet(
  'account',
  'figureLabel',
  'amountLabel',
  'referenceLabel',
  'otherIdLabel',
  'contact',
  'advice',
);
const MIN_CODE_LENGTH = 4;
const MAX_CODE_LENGTH = 8;
export const USUAL_CODE_SHAPE = /^\d{6}$/;
const INSTRUCTIONS = ['use', 'enter', 'share'];

function hasCodeShape({ tag, text, previous, next }: Token): boolean {
  if (tag !== 'number' && tag !== 'identifier') return false;
  // "123 456" is one code, and a dynamic CVV has three digits.
  if (text.length === 3) return next.tag === 'number' || previous.text === 'is';
  return text.length >= MIN_CODE_LENGTH && text.length <= MAX_CODE_LENGTH && !/[.,]/.test(text);
}

/** "123456 is your Acme Bank OTP" */
function precedesCodeName({ next }: Token): boolean {
  const isSubject = next.text === 'is' || next.text === 'as';
  return (isSubject ? CODE_NAME_MODIFIERS.skipAfter(next) : next).tag === 'code';
}

/** "Code" and "PIN" alone may be an approval code or a postal code. */
function isSpecificCodeName({ tag, text, previous }: Token): boolean {
  const isPayee = previous.tag === 'at' || previous.tag === 'to';
  return tag === 'code' && text !== 'code' && text !== 'pin' && !isPayee;
}

/** `codeName` is the latest code word before `token` that is not part of a warning. */
function isCode(token: Token, codeName: Token | null): boolean {
  const previous = CODE_FILLERS.skipBefore(token);
  const isLabelled = NUMBER_LABELS.has(LABEL_FILLERS.skipBefore(token));
  const followsSpecificName = codeName !== null && isSpecificCodeName(codeName);
  // In "OTP for your card is 123456", the number is not the card's.
  if (previous.text === 'is' && token.sentence === codeName?.sentence)
    return followsSpecificName || !isLabelled;
  if (isLabelled) return false;
  // "CODE:AB1234" is the approval code of a real payment.
  if (previous.tag === 'code') return token.tag === 'number' || previous.text !== 'code';
  if (precedesCodeName(token)) return true;

  // A code need not be called one: "Enter 123456 to pay", "123456 is for your payment".
  const isInstruction = INSTRUCTIONS.includes(previous.text);
  const opensClause =
    BREAKS.has(token.previous) && ['is', 'use', 'enter'].includes(token.next.text);
  // A number after a preposition is a phone number: "Keep your OTP safe. SMS STOP to 56767".
  const isFreeNumber = followsSpecificName && !PREPOSITIONS.has(previous);
  return token.tag === 'number' && (isFreeNumber || isInstruction || opensClause);
}

/** After "OTP is", digits in any format are the code: "*123456*", "12 34 56". */
function introducesValue(codeName: Token): boolean {
  const { text, next: value } = codeName.next;
  return (
    isSpecificCodeName(codeName) &&
    text === 'is' &&
    (value.tag === 'number' || value.tag === 'mask')
  );
}

/** "Do not share it" refers to a secret in this message, whatever the message calls it. */
function warnsAboutOwnContent({ text, next }: Token): boolean {
  return (
    text.startsWith('do') && (next.tag === 'stop' || next.text === 'it' || next.text === 'this')
  );
}

/** Whether the message carries a one-time code. One that only mentions codes does not. */
export function deliversCode(first: Token): boolean {
  let codeName: Token | null = null;
  let isWarning = false;
  let hasUsualCodeShape = false;
  for (let token = first; !token.isBoundary; token = token.next) {
    const { tag } = token;
    if (tag === 'advice') {
      if (hasUsualCodeShape && warnsAboutOwnContent(token)) return true;
      isWarning = true;
    } else if (tag === 'stop' || tag === 'lineBreak') {
      isWarning = false;
    } else if (tag === 'code') {
      if (introducesValue(token)) return true;
      // "Never share it, your code is 123456"
      if (!isWarning || token.next.text === 'is') codeName = token;
    } else if (hasCodeShape(token)) {
      if (isCode(token, codeName)) return true;
      hasUsualCodeShape ||= USUAL_CODE_SHAPE.test(token.text);
    }
  }
  return false;
}
