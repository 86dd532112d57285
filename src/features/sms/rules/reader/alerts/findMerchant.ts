import type { Direction } from '../../../../../model/records/transaction';
import type { ParsedMessage } from '../parseMessage';
import type { PartyRole } from '../spans/bareNames';
import { isCapitalized } from '../spans/names';
import type { Party } from '../spans/parties';
import { getToken, type TokenRange } from '../tokens/token';

/** The roles that can name the other party, the most reliable first. */
const ROLES_BY_DIRECTION: Record<Direction, readonly PartyRole[]> = {
  debit: ['at', 'to', 'label', 'narration', 'on', 'for', 'line', 'bare', 'by', 'from'],
  credit: ['from', 'label', 'by', 'narration', 'at', 'for', 'on', 'line', 'bare'],
};

/** The other party as written. `range` is the part of the message that states the payment. */
export function findMerchant(
  message: ParsedMessage,
  direction: Direction,
  range: TokenRange,
): string | null {
  const { text, tokens, parties } = message;
  const offerIndex = tokens.findIndex(({ tag }, index) => tag === 'offer' && index >= range.end);
  const isWithinRange = ({ start }: Party) => start >= range.start && start < range.end;
  // Other sentences hold slogans and offers, so a name there needs a clear introduction.
  const isClearlyIntroduced = ({ role, start, name }: Party) =>
    (offerIndex < 0 || start < offerIndex) &&
    !['line', 'bare', 'for', 'on'].includes(role) &&
    (role === 'narration' || name.includes('@') || isCapitalized(text, getToken(tokens, start)));

  const candidates = parties.filter((party) => isWithinRange(party) || isClearlyIntroduced(party));
  for (const role of ROLES_BY_DIRECTION[direction]) {
    const party = candidates.find((candidate) => candidate.role === role);
    if (party !== undefined) return party.name.replace(/\s{2,}/g, ' ');
  }
  return null;
}
