import {
  BREAKS,
  createTagSet,
  getGapBefore,
  getToken,
  skipForward,
  type Tag,
  type Token,
  type TokenizedText,
  type TokenRange,
} from '../tokens/token';
import { findNameEnd, isCapitalized } from './names';
import { isNarrationStart, skipNarrationCodes } from './narrations';

/** How the message introduces a name. A `bare` name has no introduction. */
export type PartyRole = 'at' | 'to' | 'from' | 'by' | 'for' | 'on' | 'label' | 'narration' | 'bare';

export interface Party extends TokenRange {
  role: PartyRole;
  /** As written. */
  name: string;
}

const MAX_NAME_LENGTH = 64;
const SLASH = /\//;
const NARRATION_SEPARATOR = /[/*:-]/;

const ROLES_BY_INTRODUCER = new Map<Tag, PartyRole>([
  ['at', 'at'],
  ['to', 'to'],
  ['beneficiary', 'to'],
  ['from', 'from'],
  ['remitter', 'from'],
  ['by', 'by'],
  ['for', 'for'],
  ['towards', 'for'],
  ['on', 'on'],
  ['partyLabel', 'label'],
  ['narrationLabel', 'narration'],
  ...(
    ['stop', 'lineBreak', 'comma', 'and', 'your', 'of', 'money', 'date', 'time', 'mask'] as const
  ).map((tag) => [tag, 'bare'] as const),
]);
const AUXILIARIES = createTagSet('auxiliary');
const BARE_NAME_FOLLOWERS = createTagSet(
  'stop',
  'lineBreak',
  'comma',
  'figureLabel',
  'referenceLabel',
);

/** A name with no introduction takes its role from what follows it: "ACME credited". */
function findBareRole({ tokens }: TokenizedText, { start, end }: TokenRange): PartyRole | null {
  const previous = getToken(tokens, start - 1);
  const next = getToken(tokens, skipForward(tokens, end - 1, AUXILIARIES));
  if (next.tag === 'bill') return 'for';
  if (previous.tag === 'of') return getToken(tokens, start - 2).tag === 'mask' ? 'label' : null;
  if (previous.tag === 'your') return null;
  const isSubject = previous.tag !== 'money' && getToken(tokens, end - 1).term === null;
  if (isSubject && next.tag === 'generalVerb') return next.text.startsWith('rec') ? 'to' : 'from';
  if (next.text === 'credited' && previous.tag !== 'stop' && previous.tag !== 'money') {
    return tokens.slice(Math.max(0, start - 12), start).some(({ tag }) => tag === 'verb')
      ? 'to'
      : null;
  }
  return previous.tag !== 'stop' && BARE_NAME_FOLLOWERS.has(getToken(tokens, end).tag)
    ? 'bare'
    : null;
}

/** Keywords alone, as in "for NEFT transaction", are not a name. */
function isDistinctive({ tag, text }: Token, role: PartyRole): boolean {
  if (tag === 'word') return text.length > 1 || role === 'at' || role === 'to';
  if (tag === 'identifier') return /[a-z]{5}|^\D*\d{1,3}\D*$/.test(text);
  if (tag === 'issuer') return text !== 'bank' && role !== 'bare' && role !== 'by';
  return tag === 'handle' || (role === 'at' && tag !== 'channel' && tag !== 'number');
}

function readParty(message: TokenizedText, index: number, introducedRole: PartyRole): Party | null {
  const { text, tokens } = message;
  const start = skipNarrationCodes(message, index);
  const first = getToken(tokens, start);
  if (BREAKS.has(first.tag) || ROLES_BY_INTRODUCER.has(first.tag)) return null;

  const isPacked = start > index;
  const mayBeProse = !isPacked && first.tag === 'word' && !isCapitalized(text, first);
  if (mayBeProse && ['for', 'by', 'bare'].includes(introducedRole)) return null;

  const end = findNameEnd(message, start, isPacked ? NARRATION_SEPARATOR : SLASH);
  if (end === start) return null;
  const role = introducedRole === 'bare' ? findBareRole(message, { start, end }) : introducedRole;
  if (role === null || !tokens.slice(start, end).some((token) => isDistinctive(token, role)))
    return null;
  if (role !== 'at' && describesAccount(tokens, { start, end })) return null;

  const name = text.slice(first.start, getToken(tokens, end - 1).end);
  return name.length > MAX_NAME_LENGTH
    ? null
    : { role: isPacked && role !== 'at' ? 'narration' : role, name, start, end };
}

/** "on Acme Bank Card 1234" names the holder's account, not a party. */
function describesAccount(tokens: readonly Token[], { start, end }: TokenRange): boolean {
  const words = tokens.slice(start, end + 1);
  const account = words.find(({ tag }) => tag === 'account' || tag === 'mask');
  if (account === undefined || account.term?.instrument === 'external') return false;
  const isCard = account.tag === 'account' && account.term?.instrument !== 'account';
  const isOwnerNamedNext = getToken(tokens, end + 2).tag === 'of';
  return (
    ((isCard || isOwnerNamedNext) && account === tokens[end]) ||
    words.some(({ tag }) => tag === 'issuer')
  );
}

function findIntroducedRole(message: TokenizedText, index: number): PartyRole | undefined {
  const previous = getToken(message.tokens, index - 1);
  const role = ROLES_BY_INTRODUCER.get(previous.tag);
  if (previous.tag === 'filler' && getToken(message.tokens, index).tag === 'handle') return 'for';
  if ((role === undefined || role === 'bare') && isNarrationStart(message, index))
    return 'narration';
  // A sentence that begins with "To" or "For" states a purpose.
  const isPurpose =
    (previous.tag === 'to' || previous.tag === 'for') &&
    getToken(message.tokens, index - 2).text === '.' &&
    !getGapBefore(message, index).includes(':');
  return isPurpose ? undefined : role;
}

/**
 * Finds the names in a message and retags their tokens as `name`, so that no later step takes the
 * words of "Request Foods" for the bank's own.
 */
export function markParties(message: TokenizedText): Party[] {
  const parties: Party[] = [];
  for (let index = 0; index < message.tokens.length; index++) {
    const role = findIntroducedRole(message, index);
    const party = role === undefined ? null : readParty(message, index, role);
    if (party === null) continue;
    parties.push(party);
    // A bare name is only a guess, so its keywords keep their meaning.
    if (party.role === 'bare') continue;
    for (const token of message.tokens.slice(party.start, party.end)) token.tag = 'name';
    index = party.end - 1;
  }
  return parties;
}
