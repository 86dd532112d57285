import type { Alert } from '../../../../../model/alert';
import type { ParsedMessage } from '../parseMessage';
import { isTrackable } from '../spans/accounts';
import {
  createTagSet,
  getSentence,
  getToken,
  hasTag,
  skipBackward,
  skipForward,
  type Token,
} from '../tokens/token';
import { createAccountHint } from './accountHint';
import { findDueDate } from './findDueDate';

const PROGRAM_WORDS = createTagSet('word', 'issuer');
const COUNT_FILLERS = createTagSet(
  'verb',
  'figureLabel',
  'auxiliary',
  'of',
  'word',
  'on',
  'date',
  'filler',
);
const COUNT_SHAPE = /^[\d,]{1,9}(?:\.\d+)?$/;

/** "250 reward points", "Points credited: 250" or "points balance on card XX1234 is 250". */
function findCount(tokens: readonly Token[], pointsIndex: number): number | null {
  const count = [
    getToken(tokens, skipBackward(tokens, pointsIndex, PROGRAM_WORDS)),
    getToken(tokens, skipForward(tokens, pointsIndex, COUNT_FILLERS)),
    tokens.find(
      ({ tag }, index) =>
        index > pointsIndex && tag === 'number' && getToken(tokens, index - 1).tag === 'auxiliary',
    ),
  ].find((token) => token?.tag === 'number' && COUNT_SHAPE.test(token.text));
  return count === undefined ? null : Math.floor(Number(count.text.replaceAll(',', '')));
}

function findEvent(lead: readonly Token[]): 'earned' | 'balance' | 'expiry' | null {
  if (lead.some(({ text }) => text === 'redeemed' || text === 'debited' || text === 'expired'))
    return null;
  if (hasTag(lead, 'expiry')) return 'expiry';
  if (hasTag(lead, 'offer') || hasTag(lead, 'future')) return null;
  if (lead.some(({ text, term }) => text === 'earned' || term?.direction === 'credit'))
    return 'earned';
  const isBalance = lead.some(
    ({ text, term }) =>
      text === 'you' || text === 'has' || (term?.role !== undefined && term.role !== 'other'),
  );
  return isBalance ? 'balance' : null;
}

/** Reads a notice of reward points that were earned, are held or will expire. */
export function readPoints(message: ParsedMessage): Alert | null {
  const { tokens, accounts } = message;
  const pointsIndex = tokens.findIndex(({ tag }) => tag === 'points');
  if (pointsIndex < 0) return null;
  const points = findCount(tokens, pointsIndex);
  const { start, end } = getSentence(tokens, pointsIndex);
  const event = findEvent(tokens.slice(start, end));
  if (points === null || event === null) return null;

  const mention = accounts.find(({ digits }) => digits !== null) ?? accounts.find(isTrackable);
  return {
    kind: 'points',
    account: createAccountHint(message, mention),
    event,
    points,
    expiresOn: event === 'expiry' ? findDueDate(message) : null,
  };
}
