import { minBy } from 'es-toolkit';

import type { Direction } from '../../../../../model/records/transaction';
import type { Movement } from '../movement/findMovement';
import type { ParsedMessage } from '../parseMessage';
import { isCapitalized } from '../spans/names';
import type { Party, PartyRole } from '../spans/party';
import { TagSet } from '../tokens/token';

/** The roles that can name the other party, the most reliable first. */
const ROLES_BY_DIRECTION: Record<Direction, readonly PartyRole[]> = {
  debit: ['at', 'to', 'label', 'narration', 'on', 'for', 'line', 'bare', 'by', 'from'],
  credit: ['from', 'label', 'by', 'narration', 'at', 'for', 'on', 'line', 'bare'],
};
const CONSUMER_NUMBER_PREFIXES = new TagSet('comma', 'bill', 'for', 'consumerLabel');
const WEAK_ROLES: readonly PartyRole[] = ['for', 'on', 'line', 'bare'];

/** Other sentences hold slogans and offers, so a name there needs a clear introduction. */
function isClearlyIntroduced(text: string, { role, first, name }: Party): boolean {
  return (
    !WEAK_ROLES.includes(role) &&
    (role === 'narration' || name.includes('@') || isCapitalized(text, first))
  );
}

/** "debited at Acme Bank UPI" names the sender. */
function isSender({ source }: ParsedMessage, { first, last }: Party): boolean {
  return (
    first.meaning.issuerId === source.issuerId && (last === first || last.meaning.channel === 'upi')
  );
}

/** The other party as written. */
export function findMerchant(
  message: ParsedMessage,
  movement: Movement,
  direction: Direction,
): string | null {
  const roles = ROLES_BY_DIRECTION[direction];
  const offer = message.keywords.find(
    ({ tag, sentence }) => tag === 'offer' && sentence > movement.lastSentence,
  );
  const candidates = message.parties.filter((party) => {
    const { sentence, start } = party.first;
    if (
      !roles.includes(party.role) ||
      isSender(message, party) ||
      start > (offer?.start ?? Infinity)
    )
      return false;
    return (
      (sentence >= movement.firstSentence && sentence <= movement.lastSentence) ||
      isClearlyIntroduced(message.text, party)
    );
  });
  return minBy(candidates, ({ role }) => roles.indexOf(role))?.name ?? null;
}

/**
 * The number in "To ACME POWER 1108442" or "to Acme Power, Consumer No 1108442". Elsewhere in an
 * alert, such a number may be an account number.
 */
export function findNumberAfterMerchant(
  { parties, reference }: ParsedMessage,
  merchant: string | null,
): string | null {
  const party = parties.find(({ name }) => name === merchant);
  if (!party) return null;
  const { text } = CONSUMER_NUMBER_PREFIXES.skipAfter(party.last);
  return /^\d{6,18}$/.test(text) && text !== reference ? text : null;
}
