import type { AccountHint } from '../../../../../model/alert';
import type { Direction } from '../../../../../model/records/transaction';
import type { ParsedMessage } from '../parseMessage';
import { isTrackable, type AccountMention } from '../spans/accounts';

/** The mention of the holder's account that money moves on, in `direction`. */
export function findOwnAccount(
  { accounts }: ParsedMessage,
  direction: Direction,
): AccountMention | undefined {
  const candidates = accounts.filter(isTrackable);
  const stated = candidates.filter((account) => account.direction === direction);
  // In "debited from your account for credit card XX1234", the digits are the payee's.
  const unstated = candidates.filter(
    (account) =>
      account.direction === null &&
      !(direction === 'debit' && stated.length > 0 && account.introducer === 'for'),
  );
  const ranked = [...stated, ...unstated];
  return (
    ranked.find(
      ({ digits, owner }) => digits !== null && owner === 'holder' && stated.length === 0,
    ) ??
    ranked.find(({ digits }) => digits !== null) ??
    ranked[0] ??
    candidates.find(({ owner }) => owner === 'holder')
  );
}

/** The type of an account that is only called "card", or not named at all. */
function inferAccountType(
  { tokens, figures, accounts, advice }: ParsedMessage,
  mention?: AccountMention,
): AccountHint['type'] {
  // "SMS BLOCK CC" names the kind of card.
  const blockableCard = advice.find(({ term }) => term?.instrument)?.term?.instrument;
  if (blockableCard !== undefined) return blockableCard === 'creditCard' ? 'card' : 'bank';
  const roles = figures.map(({ role }) => role);
  if (
    roles.some((role) =>
      ['limit', 'availableLimit', 'outstanding', 'totalDue', 'minimumDue'].includes(role),
    )
  )
    return 'card';
  if (
    mention?.instrument === 'card' &&
    accounts.some(({ instrument }) => instrument === 'creditCard')
  )
    return 'card';
  if (roles.includes('balance') || roles.includes('availableBalance')) return 'bank';
  const isCardless = mention === undefined && tokens.some(({ term }) => term?.channel === 'atm');
  return isCardless ? 'bank' : null;
}

function findAccountType(message: ParsedMessage, mention?: AccountMention): AccountHint['type'] {
  if (message.source.accountType !== null) return message.source.accountType;
  switch (mention?.instrument) {
    case 'creditCard':
      return 'card';
    case 'account':
    case 'debitCard':
      return 'bank';
    case 'wallet':
      return 'wallet';
    default:
      return inferAccountType(message, mention);
  }
}

export function createAccountHint(message: ParsedMessage, mention?: AccountMention): AccountHint {
  const type = findAccountType(message, mention);
  return {
    issuerId: message.source.issuerId,
    type,
    digits: mention?.digits ?? null,
    isDebitCard:
      type === 'bank' && (mention?.instrument === 'debitCard' || mention?.instrument === 'card'),
  };
}
