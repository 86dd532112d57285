import type { AccountHint } from '../../../../../model/alert';
import type { Direction } from '../../../../../model/records/transaction';
import type { FigureRole } from '../../../data/vocabulary/term';
import type { ParsedMessage } from '../parseMessage';
import { hasDigits, isTrackable, type AccountMention } from '../spans/accounts';

const CARD_FIGURE_ROLES: readonly FigureRole[] = [
  'limit',
  'availableLimit',
  'outstanding',
  'totalDue',
  'minimumDue',
];

/** The mention of the holder's account that money moves on, in `direction`. */
export function findOwnAccount(
  { accounts }: ParsedMessage,
  direction: Direction,
): AccountMention | undefined {
  const candidates = accounts.filter(isTrackable);
  const stated = candidates.filter((account) => account.direction === direction);
  const numbered = stated.find(hasDigits);
  // In "A/c XX1234 linked to card XX5678 debited", the account identifies it better.
  const linked = candidates.find(
    ({ last }) => last.next.text === 'linked' && last.next.next === numbered?.first,
  );
  if (numbered !== undefined)
    return linked?.instrument === 'account' && hasDigits(linked) ? linked : numbered;

  // In "debited from your account for credit card XX1234", the digits are the payee's.
  const mayNamePayee = direction === 'debit' && stated.length > 0;
  const unstated = candidates.filter(
    (account) => account.direction === null && !(mayNamePayee && account.introducer === 'for'),
  );
  return (
    unstated.find((account) => hasDigits(account) && account.owner === 'holder') ??
    unstated.find(hasDigits) ??
    stated[0] ??
    unstated[0] ??
    candidates.find(({ owner }) => owner === 'holder')
  );
}

/** The type of an account that is only called "card", or not named at all. */
function inferAccountType(
  { keywords, figures, accounts, advice }: ParsedMessage,
  mention?: AccountMention,
): AccountHint['type'] {
  // "SMS BLOCK CC" names the kind of card.
  const blockableCard = advice.find(({ meaning }) => meaning.instrument)?.meaning.instrument;
  if (blockableCard !== undefined) return blockableCard === 'creditCard' ? 'card' : 'bank';
  if (figures.some(({ role }) => CARD_FIGURE_ROLES.includes(role))) return 'card';
  if (
    mention?.instrument === 'card' &&
    accounts.some(({ instrument }) => instrument === 'creditCard')
  )
    return 'card';
  if (figures.some(({ role }) => role === 'balance' || role === 'availableBalance')) return 'bank';
  const isCardlessWithdrawal =
    mention === undefined && keywords.some(({ meaning }) => meaning.channel === 'atm');
  return isCardlessWithdrawal ? 'bank' : null;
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
