import {
  createTagSet,
  getGapBefore,
  getToken,
  skipBackward,
  type TokenizedText,
} from '../tokens/token';

const REFERENCE_SHAPE = /^[a-z\d]{6,35}$/;
const IFSC_SHAPE = /^[a-z]{4}0[a-z\d]{6}$/;
/** The 12 digits of UPI and IMPS, or the UTR of NEFT and RTGS. */
const NETWORK_REFERENCE_SHAPE = /^(?:\d{11,12}|[a-z]{1,6}\d{3}[a-z\d]{7,15})$/;

const LABEL_FILLERS = createTagSet('auxiliary', 'numberLabel', 'lineBreak');
const NARRATION_SEPARATOR = /[/*:-]/;

function hasReferenceLabel({ tokens }: TokenizedText, index: number): boolean {
  const labelIndex = skipBackward(tokens, index, LABEL_FILLERS);
  const label = getToken(tokens, labelIndex);
  if (label.tag === 'referenceLabel') return true;
  // "Txn ID 123456", "transaction number 123456", "txn# 123456"
  const noun = label.text === 'id' ? getToken(tokens, labelIndex - 1) : label;
  return noun.tag === 'noun' && noun.text.startsWith('t');
}

/**
 * Finds the number that identifies this one payment. A wrong one would merge different payments,
 * so it needs a label, or a payment network's format and a position in that network's narration.
 */
export function findReference(message: TokenizedText): string | null {
  const { text, tokens } = message;
  let unlabelled: string | null = null;
  let followsChannel = false;
  for (let index = 0; index < tokens.length; index++) {
    const token = getToken(tokens, index);
    if (token.tag === 'channel' || token.tag === 'narrationCode') followsChannel = true;
    if (token.tag === 'stop') followsChannel = false;
    if (token.tag !== 'number' && token.tag !== 'identifier') continue;
    if (!REFERENCE_SHAPE.test(token.text) || IFSC_SHAPE.test(token.text) || /^0+$/.test(token.text))
      continue;

    const reference = text.slice(token.start, token.end);
    if (hasReferenceLabel(message, index)) return reference;
    const previousTag = getToken(tokens, index - 1).tag;
    const isField =
      previousTag === 'channel' ||
      (!previousTag.endsWith('Label') && NARRATION_SEPARATOR.test(getGapBefore(message, index)));
    const precedesChannel =
      text[token.end] === '/' && getToken(tokens, index + 1).tag === 'channel';
    const isInNarration = precedesChannel || (followsChannel && isField);
    if (isInNarration && NETWORK_REFERENCE_SHAPE.test(token.text)) unlabelled ??= reference;
  }
  return unlabelled;
}
