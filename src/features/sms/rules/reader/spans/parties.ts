import { getGapBefore, hasTag, TagSet, type Token, type TokenizedText } from '../tokens/token';
import { findBareNameRole } from './bareNames';
import { isCapitalized, listNameTokens } from './names';
import { isNarrationCode, skipNarrationCodes } from './narrations';
import type { Party, PartyRole } from './party';

const MAX_NAME_LENGTH = 64;
const SLASH = /\//;
const NARRATION_SEPARATOR = /[/*:-]/;
const NAME_STARTS = new TagSet('word', 'handle', 'issuer');

/** The role of a name that follows `token`. A name may begin only after these. */
function getRoleAfter({ tag }: Token): PartyRole | undefined {
  switch (tag) {
    case 'at':
    case 'to':
    case 'from':
    case 'by':
    case 'for':
    case 'on':
      return tag;
    case 'remitter':
      return 'from';
    case 'towards':
      return 'for';
    case 'beneficiary':
    case 'partyLabel':
      return 'label';
    case 'narrationLabel':
      return 'narration';
    case 'stop':
    case 'lineBreak':
    case 'comma':
    case 'and':
    case 'your':
    case 'of':
    case 'money':
    case 'date':
    case 'time':
    case 'mask':
      return 'bare';
    default:
      return undefined;
  }
}

function canBeginName(text: string, first: Token, role: PartyRole): boolean {
  if (getRoleAfter(first) !== undefined) return false;
  const introducer = first.previous;
  // A sentence that begins with a keyword is the bank's own wording, except in "Get Fit refund of".
  if (role === 'bare' && introducer.tag === 'stop') {
    return (
      NAME_STARTS.has(first) ||
      (introducer.isBoundary && NAME_STARTS.skipAfter(first).text === 'refund')
    );
  }
  // "Your VPA asha@bank" is the holder's own.
  if (introducer.tag === 'partyLabel') return introducer.previous.tag !== 'your';
  // A sentence that begins with "To" or "For" states a purpose.
  if ((role === 'to' || role === 'for') && introducer.previous.text === '.')
    return getGapBefore(text, first).includes(':');
  return (role !== 'for' && role !== 'by') || first.tag !== 'word' || isCapitalized(text, first);
}

/** Keywords alone, as in "for NEFT transaction", are not a name. */
function isDistinctive({ tag, text, meaning }: Token, role: PartyRole): boolean {
  if (tag === 'word') return text.length > 1 || role === 'at' || role === 'to' || role === 'line';
  if (tag === 'identifier') return /[a-z]{5}|^\D*\d{1,3}\D*$/.test(text);
  if (tag === 'link') return role === 'at' || role === 'on' || role === 'line';
  if (role === 'at') return tag !== 'channel' && tag !== 'number';
  if (meaning.issuerId === undefined) return tag === 'handle' || tag === 'contact';
  return tag === 'issuer'
    ? role !== 'bare' && role !== 'by'
    : role === 'to' || role === 'narration';
}

/** "on Acme Bank Card 1234" names an account, not a party. */
function describesAccount(tokens: readonly Token[], { next }: Token): boolean {
  if (next.tag === 'account') {
    const { instrument } = next.meaning;
    const isCardOrWallet = instrument !== 'account' && instrument !== 'external';
    const isOwnerNamedNext = next.next.next.tag === 'of';
    if (isCardOrWallet || isOwnerNamedNext) return true;
  }
  const hasAccount = next.tag === 'account' || next.tag === 'mask' || hasTag(tokens, 'account');
  return hasAccount && hasTag(tokens, 'issuer');
}

function readParty(text: string, start: Token, introducedRole: PartyRole): Party | null {
  const first = skipNarrationCodes(text, start);
  const isNarration = first !== start && introducedRole !== 'at';
  const statedRole = isNarration ? 'narration' : introducedRole;
  if (!canBeginName(text, first, statedRole)) return null;

  const tokens = listNameTokens(text, first, first === start ? SLASH : NARRATION_SEPARATOR);
  const last = tokens.at(-1);
  if (last === undefined || last.end - first.start > MAX_NAME_LENGTH) return null;
  const role = statedRole === 'bare' ? findBareNameRole(text, first, last) : statedRole;
  if (role === null || !tokens.some((token) => isDistinctive(token, role))) return null;
  if (role !== 'at' && describesAccount(tokens, last)) return null;
  return { role, name: text.slice(first.start, last.end), first, last };
}

function findIntroducedRole(text: string, token: Token): PartyRole | undefined {
  const role = getRoleAfter(token.previous);
  if (role !== undefined) return role;
  if (isNarrationCode(token) && skipNarrationCodes(text, token) !== token) return 'narration';
  return token.tag === 'handle' && token.previous.tag === 'filler' ? 'for' : undefined;
}

/**
 * Finds the names in a message and retags their tokens as `name`, so that no later step takes the
 * words of "Request Foods" for the bank's own.
 */
export function markParties({ text, first }: TokenizedText): Party[] {
  const parties: Party[] = [];
  for (let token = first; !token.isBoundary; token = token.next) {
    const role = findIntroducedRole(text, token);
    const party = role === undefined ? null : readParty(text, token, role);
    if (party === null) continue;
    parties.push(party);
    // A tentative name keeps its keywords' meaning. One before a balance is certain.
    const isTentative =
      party.role === 'line' ||
      (party.role === 'bare' && (party.last.next.meaning.role ?? 'other') === 'other');
    if (isTentative) continue;
    for (token = party.first; token !== party.last; token = token.next) token.tag = 'name';
    token.tag = 'name';
  }
  return parties;
}
