import { TagSet, type Token } from './tokens/token';

const CODE_FILLERS = new TagSet('comma', 'lineBreak', 'filler', 'numberLabel');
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
const MAX_CODE_NAME_TOKENS = 8;

function hasCodeShape({ tag, text, next }: Token): boolean {
  if (tag !== 'number' && tag !== 'identifier') return false;
  // "123 456" is one code.
  if (text.length < MIN_CODE_LENGTH) return text.length === 3 && next.tag === 'number';
  return text.length <= MAX_CODE_LENGTH && !/[.,]/.test(text);
}

/** The first code word, warning or completed verb. It shows what the text is about. */
function findTopic(start: Token, maxTokenCount: number): Token {
  let token = start;
  for (let count = 0; count < maxTokenCount && !token.isBoundary; count++) {
    const { tag } = token;
    if (tag === 'code' || tag === 'advice' || tag === 'verb' || tag === 'success') break;
    token = token.next;
  }
  return token;
}

/** "123456 is your Acme Bank OTP" */
function precedesCodeName({ next, sentence }: Token): boolean {
  const name =
    next.text === 'is' || next.text === 'as' ? findTopic(next, MAX_CODE_NAME_TOKENS) : next;
  return name.tag === 'code' && name.sentence === sentence;
}

interface CodeContext {
  isMessageAboutCode: boolean;
  /** The number of the last sentence so far that names a code. */
  codeSentence: number;
}

function isCode(token: Token, { isMessageAboutCode, codeSentence }: CodeContext): boolean {
  const previous = CODE_FILLERS.skipBefore(token);
  const isLabelled = NUMBER_LABELS.has(LABEL_FILLERS.skipBefore(token));
  // In "OTP for your card is 123456", the number is not the card's.
  if (previous.text === 'is' && token.sentence === codeSentence)
    return isMessageAboutCode || !isLabelled;
  if (isLabelled) return false;
  // "CODE:AB1234" is the approval code of a real payment.
  if (previous.tag === 'code') return token.tag === 'number' || previous.text !== 'code';
  if (precedesCodeName(token)) return true;

  // A code need not be called one: "Enter 123456 to pay", "123456 is for your payment".
  const isInstruction = previous.text === 'use' || previous.text === 'enter';
  const opensMessage = previous.isBoundary && ['is', 'use', 'enter'].includes(token.next.text);
  return token.tag === 'number' && (isInstruction || opensMessage || isMessageAboutCode);
}

/** Whether the message carries a one-time code. One that only mentions codes does not. */
export function deliversCode(first: Token): boolean {
  const topic = findTopic(first, Infinity);
  const isMessageAboutCode = topic.tag === 'code' && topic.text !== 'code' && topic.text !== 'pin';
  const context = { isMessageAboutCode, codeSentence: -1 };
  for (let token = first; !token.isBoundary; token = token.next) {
    if (token.tag === 'code') context.codeSentence = token.sentence;
    else if (hasCodeShape(token) && isCode(token, context)) return true;
  }
  return false;
}
