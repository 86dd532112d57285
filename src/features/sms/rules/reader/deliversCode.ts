import { createTagSet, getToken, skipBackward, type Token } from './tokens/token';

const CODE_SHAPE = /^[a-z\d]{4,8}$/;
const CODE_FILLERS = createTagSet('comma', 'lineBreak', 'filler', 'numberLabel');
const LABEL_FILLERS = createTagSet('auxiliary', 'numberLabel');
/** A number after one of these is an account, a figure, a reference or a phone number. */
const NUMBER_LABELS = createTagSet(
  'account',
  'figureLabel',
  'amountLabel',
  'referenceLabel',
  'otherIdLabel',
  'contact',
  'advice',
);
/** The first of these tells a message about a code from an alert that warns about codes. */
const TOPIC_MARKERS = createTagSet('code', 'advice', 'verb', 'success');
const MAX_CODE_NAME_TOKENS = 8;

function hasCodeShape(tokens: readonly Token[], index: number): boolean {
  const { text } = getToken(tokens, index);
  // "123 456" is one code.
  return (
    CODE_SHAPE.test(text) || (text.length === 3 && getToken(tokens, index + 1).tag === 'number')
  );
}

/** "123456 is your Acme Bank OTP" */
function precedesCodeName(tokens: readonly Token[], index: number): boolean {
  const next = getToken(tokens, index + 1);
  if (next.text !== 'is' && next.text !== 'as') return next.tag === 'code';
  const marker = tokens
    .slice(index + 2, index + 2 + MAX_CODE_NAME_TOKENS)
    .find(({ tag }) => tag === 'stop' || TOPIC_MARKERS.has(tag));
  return marker?.tag === 'code';
}

function isAboutCode(tokens: readonly Token[]): boolean {
  const marker = tokens.find(({ tag }) => TOPIC_MARKERS.has(tag));
  return marker?.tag === 'code' && marker.text !== 'code' && marker.text !== 'pin';
}

interface CodeContext {
  isMessageAboutCode: boolean;
  isCodeNamedInSentence: boolean;
}

function isCode(tokens: readonly Token[], index: number, context: CodeContext): boolean {
  const isNumeric = getToken(tokens, index).tag === 'number';
  const previous = getToken(tokens, skipBackward(tokens, index, CODE_FILLERS));
  const isLabelled = NUMBER_LABELS.has(
    getToken(tokens, skipBackward(tokens, index, LABEL_FILLERS)).tag,
  );
  // In "OTP for your card is 123456", the number is not the card's.
  if (previous.text === 'is' && context.isCodeNamedInSentence)
    return context.isMessageAboutCode || !isLabelled;
  if (isLabelled) return false;
  // "CODE:AB1234" is the approval code of a real payment.
  if (previous.tag === 'code') return isNumeric || previous.text !== 'code';
  if (precedesCodeName(tokens, index)) return true;

  // A code need not be called one: "Enter 123456 to pay", "123456 is for your payment".
  const isInstruction = previous.text === 'use' || previous.text === 'enter';
  const opensMessage = index === 0 && ['is', 'use', 'enter'].includes(getToken(tokens, 1).text);
  return isNumeric && (isInstruction || opensMessage || context.isMessageAboutCode);
}

/** Whether the message carries a one-time code. One that only mentions codes does not. */
export function deliversCode(tokens: readonly Token[]): boolean {
  const context = { isMessageAboutCode: isAboutCode(tokens), isCodeNamedInSentence: false };
  return tokens.some(({ tag }, index) => {
    if (tag === 'code' || tag === 'stop') context.isCodeNamedInSentence = tag === 'code';
    const isCandidate = (tag === 'number' || tag === 'identifier') && hasCodeShape(tokens, index);
    return isCandidate && isCode(tokens, index, context);
  });
}
