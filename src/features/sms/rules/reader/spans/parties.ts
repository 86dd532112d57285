import {
  getGapBefore,
  getToken,
  type Tag,
  type Token,
  type TokenizedText,
  type TokenRange,
} from '../tokens/token';
import { BARE_NAME_PRECEDERS, findBareNameRole, type PartyRole } from './bareNames';
import { findNameEnd, isCapitalized } from './names';
import { isNarrationStart, skipNarrationCodes } from './narrations';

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
  ['beneficiary', 'label'],
  ['from', 'from'],
  ['remitter', 'from'],
  ['by', 'by'],
  ['for', 'for'],
  ['towards', 'for'],
  ['on', 'on'],
  ['partyLabel', 'label'],
  ['narrationLabel', 'narration'],
]);

function findIntroducedRole(message: TokenizedText, index: number): PartyRole | null {
  const previous = getToken(message.tokens, index - 1);
  const role = ROLES_BY_INTRODUCER.get(previous.tag);
  if (role === undefined) {
    if (isNarrationStart(message, index)) return 'narration';
    if (previous.tag === 'filler' && getToken(message.tokens, index).tag === 'handle') return 'for';
    return BARE_NAME_PRECEDERS.has(previous.tag) ? 'bare' : null;
  }
  // A sentence that begins with "To" or "For" states a purpose.
  const isPurpose =
    (previous.tag === 'to' || previous.tag === 'for') &&
    getToken(message.tokens, index - 2).text === '.' &&
    !getGapBefore(message, index).includes(':');
  const isOwnHandle =
    previous.tag === 'partyLabel' && getToken(message.tokens, index - 2).tag === 'your';
  return isPurpose || isOwnHandle ? null : role;
}

/** Keywords alone, as in "for NEFT transaction", are not a name. */
function isDistinctive({ tag, text, term }: Token, role: PartyRole): boolean {
  if (tag === 'word') return text.length > 1 || role === 'at' || role === 'to';
  if (tag === 'identifier') return /[a-z]{5}|^\D*\d{1,3}\D*$/.test(text);
  if (term?.issuerId !== undefined) return role !== 'bare' && role !== 'by';
  if (tag === 'link') return role === 'at' || role === 'on';
  return tag === 'handle' || (role === 'at' && tag !== 'channel' && tag !== 'number');
}

/** "on Acme Bank Card 1234" names an account, not a party. */
function describesAccount(tokens: readonly Token[], { start, end }: TokenRange): boolean {
  const words = tokens.slice(start, end + 1);
  const account = words.find(({ tag }) => tag === 'account' || tag === 'mask');
  if (account === undefined || account.term?.instrument === 'external') return false;
  const isCardOrWallet = account.tag === 'account' && account.term?.instrument !== 'account';
  const isOwnerNamedNext = getToken(tokens, end + 2).tag === 'of';
  if (account === tokens[end] && (isCardOrWallet || isOwnerNamedNext)) return true;
  return words.some(({ tag }) => tag === 'issuer');
}

function readParty(message: TokenizedText, index: number, introducedRole: PartyRole): Party | null {
  const { text, tokens } = message;
  const start = skipNarrationCodes(message, index);
  const first = getToken(tokens, start);
  if (ROLES_BY_INTRODUCER.has(first.tag) || BARE_NAME_PRECEDERS.has(first.tag)) return null;

  const isNarration = start > index;
  const mayBeProse = !isNarration && first.tag === 'word' && !isCapitalized(text, first);
  if (mayBeProse && (introducedRole === 'for' || introducedRole === 'by')) return null;

  const end = findNameEnd(message, start, isNarration ? NARRATION_SEPARATOR : SLASH);
  if (end === start) return null;
  let role: PartyRole | null =
    isNarration && introducedRole !== 'at' ? 'narration' : introducedRole;
  if (role === 'bare') role = findBareNameRole(message, { start, end });
  if (role === null) return null;

  const party = { role, name: text.slice(first.start, getToken(tokens, end - 1).end), start, end };
  const isName =
    party.name.length <= MAX_NAME_LENGTH &&
    tokens.slice(start, end).some((token) => isDistinctive(token, party.role)) &&
    (role === 'at' || !describesAccount(tokens, party));
  return isName ? party : null;
}

/**
 * Finds the names in a message and retags their tokens as `name`, so that no later step takes the
 * words of "Request Foods" for the bank's own.
 */
export function markParties(message: TokenizedText): Party[] {
  const parties: Party[] = [];
  for (let index = 0; index < message.tokens.length; index++) {
    const role = findIntroducedRole(message, index);
    const party = role === null ? null : readParty(message, index, role);
    if (party === null) continue;
    parties.push(party);
    // These two roles are only a guess, so their keywords keep their meaning.
    if (party.role === 'bare' || party.role === 'line') continue;
    for (const token of message.tokens.slice(party.start, party.end)) token.tag = 'name';
    index = party.end - 1;
  }
  return parties;
}
