import { BREAKS, linkTokens, TagSet, type Token, type TokenizedText } from './token';

const CONTACT_FILLERS = new TagSet('on', 'at', 'to', 'numberLabel', 'issuer');
const LABEL_FILLERS = new TagSet('auxiliary', 'of', 'filler');
const VALUES = new TagSet('money', 'number', 'identifier');

function opensAdvice(token: Token): boolean {
  const { previous } = token;
  // The "T C" of "K S R T C" is not "T&C".
  const followsInitial =
    token.text === 't' && previous.tag === 'word' && previous.text.length === 1;
  if (token.tag === 'advice') return previous.tag !== 'at' && !followsInitial;
  if (token.tag !== 'contact') return false;
  const next = CONTACT_FILLERS.skipAfter(token);
  if (next.tag === 'number' || next.tag === 'link' || previous.tag === 'prose') return true;
  // A message, a line or a clause may begin with a payee: "; SMS Medicals credited".
  const followsSentence = previous.tag === 'stop' && !previous.isBoundary;
  return followsSentence || (BREAKS.has(previous) && next.tag !== 'word');
}

function closesAdvice(token: Token): boolean {
  if (token.tag === 'stop' || token.tag === 'lineBreak') return true;
  const isLabel = token.tag === 'figureLabel' || token.tag === 'referenceLabel';
  return isLabel && VALUES.has(LABEL_FILLERS.skipAfter(token));
}

/**
 * Unlinks warnings, conditions and instructions ("If not done by you, call…"), and returns the
 * `advice` tokens among them. Each runs to the end of its sentence or line, or to a labelled figure
 * or reference.
 */
export function removeAdvice(message: TokenizedText): Token[] {
  const advice: Token[] = [];
  for (let token = message.first; !token.isBoundary; token = token.next) {
    if (!opensAdvice(token)) continue;
    const { previous } = token;
    for (; !closesAdvice(token); token = token.next) {
      if (token.tag === 'advice') advice.push(token);
    }
    linkTokens(previous, token);
    if (previous.isBoundary) message.first = token;
  }
  return advice;
}
