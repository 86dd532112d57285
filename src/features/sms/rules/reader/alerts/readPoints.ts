import type { Alert } from '../../../../../model/alert';
import type { ParsedMessage } from '../parseMessage';
import { hasDigits, isTrackable } from '../spans/accounts';
import { hasTag, listSentenceTokens, TagSet, type Token } from '../tokens/token';
import { createAccountHint } from './accountHint';
import { findDueDate } from './findDueDate';

const PROGRAM_WORDS = new TagSet('word', 'issuer');
const COUNT_FILLERS = new TagSet(
  'verb',
  'figureLabel',
  'auxiliary',
  'of',
  'word',
  'topic',
  'on',
  'date',
  'filler',
);
const COUNT_SHAPE = /^[\d,]{1,9}(?:\.\d+)?$/;

/** "250 reward points", "Points credited: 250" or "points balance on card XX1234 is 250". */
function findCount(points: Token, sentence: readonly Token[]): number | null {
  const count = [
    PROGRAM_WORDS.skipBefore(points),
    COUNT_FILLERS.skipAfter(points),
    sentence.find(({ tag, previous }) => tag === 'number' && previous.tag === 'auxiliary'),
  ].find(
    (token) =>
      token?.tag === 'number' && token.previous.tag !== 'account' && COUNT_SHAPE.test(token.text),
  );
  return count === undefined ? null : Math.floor(Number(count.text.replaceAll(',', '')));
}

function findEvent(sentence: readonly Token[]): 'earned' | 'balance' | 'expiry' | null {
  if (sentence.some(({ text }) => ['redeemed', 'debited', 'expired', 'reversed'].includes(text)))
    return null;
  if (hasTag(sentence, 'expiry')) return 'expiry';
  if (hasTag(sentence, 'offer') || hasTag(sentence, 'future')) return null;
  if (sentence.some(({ text, meaning }) => text === 'earned' || meaning.direction === 'credit'))
    return 'earned';
  const isBalance = sentence.some(
    ({ text, meaning }) =>
      text === 'you' || text === 'has' || (meaning.role ?? 'other') !== 'other',
  );
  return isBalance ? 'balance' : null;
}

/** Reads a notice of reward points that were earned, are held or will expire. */
export function readPoints(message: ParsedMessage): Alert | null {
  const token = message.keywords.find(({ tag }) => tag === 'points');
  if (token === undefined) return null;
  const sentence = listSentenceTokens(token);
  const points = findCount(token, sentence);
  const event = findEvent(sentence);
  if (points === null || event === null) return null;

  const mention = message.accounts.find(hasDigits) ?? message.accounts.find(isTrackable);
  return {
    kind: 'points',
    account: createAccountHint(message, mention),
    event,
    points,
    expiresOn: event === 'expiry' ? findDueDate(message) : null,
  };
}
