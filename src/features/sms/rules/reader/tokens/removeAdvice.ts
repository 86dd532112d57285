import { BREAKS, createTagSet, getToken, skipForward, type Token } from './token';

const CONTACT_FILLERS = createTagSet('on', 'at', 'to', 'numberLabel', 'issuer');
const LABEL_FILLERS = createTagSet('auxiliary', 'of', 'filler');
const VALUES = createTagSet('money', 'number', 'identifier');

function opensAdvice(tokens: readonly Token[], index: number): boolean {
  const previousTag = getToken(tokens, index - 1).tag;
  if (getToken(tokens, index).tag === 'advice') return previousTag !== 'at';
  const nextTag = getToken(tokens, skipForward(tokens, index, CONTACT_FILLERS)).tag;
  if (nextTag === 'number' || nextTag === 'link' || previousTag === 'prose') return true;
  // A line of its own may be a payee.
  return BREAKS.has(previousTag) && (previousTag !== 'lineBreak' || nextTag !== 'word');
}

function isLabelWithValue(tokens: readonly Token[], index: number): boolean {
  const { tag } = getToken(tokens, index);
  return (
    (tag === 'figureLabel' || tag === 'referenceLabel') &&
    VALUES.has(getToken(tokens, skipForward(tokens, index, LABEL_FILLERS)).tag)
  );
}

/**
 * Removes warnings, conditions and instructions ("If not done by you, call…"). Each runs to the
 * end of its sentence or line, or to a labelled figure or reference.
 */
export function removeAdvice(tokens: readonly Token[]): Token[] {
  let isAdvice = false;
  return tokens.filter(({ tag }, index) => {
    if (isAdvice) {
      isAdvice = tag !== 'stop' && tag !== 'lineBreak' && !isLabelWithValue(tokens, index);
    } else if (tag === 'advice' || tag === 'contact') {
      isAdvice = opensAdvice(tokens, index);
    }
    return !isAdvice;
  });
}
